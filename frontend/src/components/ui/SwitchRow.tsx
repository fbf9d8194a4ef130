import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { brandColors, opacities, spacing, useTheme } from '../../theme';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control, because the platform's switch is smaller than the minimum touch target. */
export function SwitchRow({ title, subtitle, value, onValueChange, disabled = false }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <RowText title={title} subtitle={subtitle} />
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={brandColors.white}
          trackColor={{ false: colors.inputBorder, true: colors.progress }}
          ios_backgroundColor={colors.inputBorder}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disabled: { opacity: opacities.disabled },
  indicator: { pointerEvents: 'none' },
});
