import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

// A chip's touch target is taller than the chip, which already separates the lines.
const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } });
