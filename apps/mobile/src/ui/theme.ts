import { COLOR_PALETTES, type ColorPalette, type ColorScheme } from '@potluck/theme/tokens';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export interface Theme {
  colorScheme: ColorScheme;
  colors: ColorPalette;
  isHeadingFontLoaded: boolean;
}

export const ThemeContext = createContext<Theme>({
  colorScheme: 'light',
  colors: COLOR_PALETTES.light,
  isHeadingFontLoaded: false,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per color scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ColorPalette) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLOR_PALETTES.light)),
    dark: StyleSheet.create(buildStyles(COLOR_PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
