import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type Colors } from '../config/colors';

const LIGHT_THEME = { colors: lightColors, isDark: false };
const DARK_THEME = { colors: darkColors, isDark: true };

export const IsDarkContext = createContext(false);

export function useTheme(): { colors: Colors; isDark: boolean } {
  return useContext(IsDarkContext) ? DARK_THEME : LIGHT_THEME;
}

/** Builds a style sheet once per theme, and returns the hook that picks the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useContext(IsDarkContext) ? darkStyles : lightStyles;
  };
}
