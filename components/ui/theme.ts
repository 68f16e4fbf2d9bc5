import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { type ColorScheme, type Palette, PALETTES } from '@/tokens/colors';
import { LARGE_FONT_SCALE } from '@/tokens/typography';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** The palette entries that text and icons may take. */
export type Tone = keyof Pick<
  Palette,
  | 'text'
  | 'muted'
  | 'accent'
  | 'success'
  | 'warning'
  | 'danger'
  | 'onAccent'
  | 'onInverse'
  | 'accentOnInverse'
>;

export function useScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Palette {
  return PALETTES[useScheme()];
}

/** Builds a style sheet for each colour scheme, and returns the hook that selects one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
