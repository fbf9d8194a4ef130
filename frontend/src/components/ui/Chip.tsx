import type { ReactElement } from 'react';
import { View } from 'react-native';
import { borderWidths, createThemedStyles, opacities, radius, sizes, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'tab';
  icon?: IconName;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  role = 'button',
  icon,
  disabled = false,
  'aria-label': accessibleName = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const isCheckable = role === 'checkbox';
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={isCheckable ? selected : undefined}
      aria-selected={isCheckable ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" color={selected ? 'onProgress' : 'accent'} />}
        <Text variant="captionStrong" color={selected ? 'onProgress' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: spacing.xs },
  disabled: { opacity: opacities.disabled },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.progress, backgroundColor: colors.progress },
}));
