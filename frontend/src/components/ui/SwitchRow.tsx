import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { opacities, spacing } from '../../theme';
import { RowText } from './RowText';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ title, subtitle, value, onValueChange, disabled = false }: SwitchRowProps): ReactElement {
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
      <SwitchIndicator isOn={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disabled: { opacity: opacities.disabled },
});
