import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { darkTheme, lightTheme, ThemeContext } from '../../theme';

/** The theme, the safe area and the status bar. */
export function AppearanceProviders({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: theme.colors.background }}>
      {/* The top of every screen is dark in both schemes. */}
      <StatusBar style="light" />
      <ThemeContext value={theme}>{children}</ThemeContext>
    </SafeAreaProvider>
  );
}
