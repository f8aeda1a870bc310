import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from './theme';

/** Overrides the system's colour scheme for a subtree. */
export const ColorSchemeContext = createContext<Theme['scheme'] | null>(null);

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const scheme = useContext(ColorSchemeContext) ?? systemScheme;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Returns a `useStyles` hook. `buildStyles` runs once per colour scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(LIGHT_THEME)),
    dark: StyleSheet.create(buildStyles(DARK_THEME)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
