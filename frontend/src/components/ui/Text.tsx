import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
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
      style={[styles.wrapping, styles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

// flexShrink makes long text wrap inside a row instead of overflowing it.
const styles = StyleSheet.create({ ...typography, wrapping: { flexShrink: 1 } });
