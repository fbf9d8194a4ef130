import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

export const lightTheme: Theme = { scheme: 'light', colors: lightColors };
export const darkTheme: Theme = { scheme: 'dark', colors: darkColors };

/** UiProviders supplies the system's scheme. A subtree that is always dark supplies `darkTheme` itself. */
export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for the current theme's styles. `buildStyles` runs once per scheme, on first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = new Map<Theme['scheme'], Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByScheme.get(theme.scheme) ?? StyleSheet.create(buildStyles(theme));
    stylesByScheme.set(theme.scheme, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
