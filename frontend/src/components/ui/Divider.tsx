import type { ReactElement } from 'react';
import { View } from 'react-native';
import { borderWidths, useTheme } from '../../theme';

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: borderWidths.regular, backgroundColor: colors.border }} />;
}
