import type { ReactElement } from 'react';
import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../theme';

/** Forwards every prop, because on Android a ScrollView passes itself to its refresh control as a child. */
export function RefreshControl(props: RefreshControlProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeRefreshControl
      tintColor={colors.progress}
      colors={[colors.progress]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
