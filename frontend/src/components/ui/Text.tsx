import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, maxFontScales, typography, useTheme, type ColorRole, type TextVariant } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant] ?? MAX_FONT_SCALE}
      // flexShrink makes long text wrap inside a row instead of overflowing it.
      style={[typography[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
