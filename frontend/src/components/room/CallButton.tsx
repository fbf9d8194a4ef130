import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { opacities, radius, roomColors, sizes, spacing, type ColorRole } from '../../theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// Four labels share one row, so they cannot grow as far as other text.
const MAX_LABEL_SCALE = 1.3;

const COLORS_BY_VARIANT = {
  regular: { fill: roomColors.control, icon: 'text' },
  active: { fill: roomColors.controlActive, icon: 'onAction' },
  leave: { fill: roomColors.leave, icon: 'onDestructive' },
} satisfies Record<string, { fill: string; icon: ColorRole }>;

interface CallButtonProps {
  label: string;
  'aria-label'?: string;
  icon: IconName;
  variant?: keyof typeof COLORS_BY_VARIANT;
  disabled?: boolean;
  onPress: () => void;
}

export function CallButton({ label, icon, variant = 'regular', ...touchableProps }: CallButtonProps): ReactElement {
  const colors = COLORS_BY_VARIANT[touchableProps.disabled ? 'regular' : variant];
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, touchableProps.disabled && styles.disabled]}
    >
      <View style={[styles.circle, { backgroundColor: colors.fill }]}>
        <Icon name={icon} size="lg" color={colors.icon} />
      </View>
      <Text variant="tag" numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: spacing.xs },
  disabled: { opacity: opacities.disabled },
  circle: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
