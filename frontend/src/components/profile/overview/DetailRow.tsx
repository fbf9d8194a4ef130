import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Text } from '../../ui/Text';

/** A value that does not fit beside its label moves under it. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text color="textMuted">{label}</Text>
      <Text variant="bodyStrong" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
  value: { maxWidth: '100%' },
});
