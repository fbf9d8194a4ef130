import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes, spacing, useTheme, type ColorRole } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'danger' | 'dangerGhost';

/** A button that another component draws for its caller. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  content: ColorRole;
  fill?: ColorRole;
}

const COLORS_BY_VARIANT: Record<ButtonVariant, ButtonColors> = {
  primary: { content: 'onAction', fill: 'action' },
  secondary: { content: 'accent', fill: 'accentFill' },
  ghost: { content: 'accent' },
  danger: { content: 'onDestructive', fill: 'destructive' },
  dangerGhost: { content: 'danger' },
};

function getButtonColors(variant: ButtonVariant, disabled: boolean): ButtonColors {
  const enabledColors = COLORS_BY_VARIANT[variant];
  if (!disabled) return enabledColors;
  return { content: 'neutral', fill: enabledColors.fill ? 'neutralFill' : undefined };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill } = getButtonColors(variant, disabled);
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], fill ? { backgroundColor: colors[fill] } : styles.unfilled, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon && <Icon name={icon} color={content} />}
      <Text variant={size === 'regular' ? 'button' : 'bodyStrong'} color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  compact: { paddingHorizontal: spacing.md },
  unfilled: { paddingHorizontal: spacing.xs },
});
