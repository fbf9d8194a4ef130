import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fontFamilies, iconCodePoints, iconSizes, useTheme, type ColorRole, type IconSize } from '../../theme';

export type IconName = keyof typeof iconCodePoints;

interface IconProps {
  name: IconName;
  size?: IconSize;
  color?: ColorRole;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: iconSizes[size], color: colors[color] }]}
    >
      {String.fromCodePoint(iconCodePoints[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: fontFamilies.icons, userSelect: 'none' } });
