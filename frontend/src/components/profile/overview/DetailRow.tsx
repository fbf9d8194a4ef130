import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

/** A value that does not fit beside its label moves under it. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible wrap justify="space-between" gap="lg" style={styles.row}>
      <Text color="textMuted">{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: spacing.none } });
