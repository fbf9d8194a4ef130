import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. */
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.accentFill }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.progress }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: spacing.sm, borderRadius: radius.pill } });
