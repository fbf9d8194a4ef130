import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacities, sizes } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, the minimum touch target and pressed feedback. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      // The event is withheld, so that a function with optional parameters can be passed as onPress.
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
});
