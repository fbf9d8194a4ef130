import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles, radius, sizes, type ColorRole, type IconSize } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorRole;
  size?: IconSize;
  /** `filled` has the height and shape of a Button, to stand beside one. */
  variant?: 'plain' | 'filled';
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  size = 'lg',
  variant = 'plain',
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, variant === 'filled' && styles.filled, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  filled: {
    width: sizes.control,
    minHeight: sizes.control,
    borderRadius: radius.control,
    backgroundColor: colors.accentFill,
  },
}));
