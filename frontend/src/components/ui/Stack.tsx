import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type SpacingName } from '../../theme';

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
}

export function Stack({ gap = 'md', align, justify, flex, style, ...viewProps }: StackProps): ReactElement {
  return <View style={[gapStyles[gap], { alignItems: align, justifyContent: justify, flex }, style]} {...viewProps} />;
}

const gapStyles = StyleSheet.create(Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])));
