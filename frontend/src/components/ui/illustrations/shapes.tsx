import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { brandColors, useTheme } from '../../../theme';

interface Position {
  x: number;
  y: number;
}

export function Panel(bounds: Position & { width: number; height: number }): ReactElement {
  const { colors } = useTheme();
  return <Rect {...bounds} rx={10} fill={colors.illustrationFill} stroke={colors.illustrationBorder} />;
}

export function TextLine(bounds: Position & { width: number }): ReactElement {
  return <Rect {...bounds} height={6} rx={3} fill={brandColors.pink} />;
}

export function Star({ x, y, color }: Position & { color: string }): ReactElement {
  const outline = `M${x} ${y - 10}l3 6.4 7 .9-5.1 4.8 1.3 6.9-6.2-3.4-6.2 3.4 1.3-6.9-5.1-4.8 7-.9z`;
  return <Path d={outline} fill={color} stroke={color} strokeWidth={2} strokeLinejoin="round" />;
}

export function Sparkle({ x, y }: Position): ReactElement {
  return <Path d={`M${x} ${y - 9}q1 8 9 9q-8 1-9 9q-1-8-9-9q8-1 9-9z`} fill={brandColors.orange} />;
}
