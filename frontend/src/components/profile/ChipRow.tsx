import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Row } from '../ui/Row';

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap gap="none" style={styles.row}>
      {children}
    </Row>
  );
}

// A chip's touch target is taller than the chip, which already separates the lines.
const styles = StyleSheet.create({ row: { columnGap: spacing.sm } });
