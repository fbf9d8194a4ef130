import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

/** A value that does not fit beside its label moves under it. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible wrap justify="space-between" gap="none" style={styles.row}>
      <Text color="textMuted">{label}</Text>
      <Text variant="bodyStrong" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: spacing.lg }, value: { maxWidth: '100%' } });
