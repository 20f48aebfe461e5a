import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import type { Colors } from './colors';

import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

export const IsDarkThemeContext = createContext(false);

export function useIsDarkTheme(): boolean {
  return useContext(IsDarkThemeContext);
}

export function useColors(): Colors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Creates a style sheet for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  getStyles: (colors: Colors) => Styles,
): () => Readonly<Styles> {
  const darkStyles = StyleSheet.create(getStyles(DARK_COLORS));
  const lightStyles = StyleSheet.create(getStyles(LIGHT_COLORS));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
