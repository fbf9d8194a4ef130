import createIconSet from '@expo/vector-icons/createIconSet';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { fontFamilies, iconSizes, useTheme, type ColorRole, type IconSize } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

// The stock component looks for a family named "ionicons", misses the embedded font and draws nothing at first.
const Glyph = createIconSet(Ionicons.glyphMap, fontFamilies.icons, Ionicons.font.ionicons);

interface IconProps {
  name: IconName;
  size?: IconSize;
  color?: ColorRole;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Glyph aria-hidden name={name} size={iconSizes[size]} color={colors[color]} />;
}
