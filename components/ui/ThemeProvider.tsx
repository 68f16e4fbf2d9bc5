import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import {
  DefaultTheme as PaperDefaultTheme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';

import { type ColorScheme, PALETTES } from '@/tokens/colors';

import { ColorSchemeContext } from './theme';

function createLibraryThemes(scheme: ColorScheme) {
  const { accent, background, border, card, text } = PALETTES[scheme];
  const navigation = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    paper: {
      ...PaperDefaultTheme,
      dark: scheme === 'dark',
      colors: {
        ...PaperDefaultTheme.colors,
        outlineVariant: border,
        primary: accent,
        background,
        surface: card,
        onSurface: text,
      },
    },
    navigation: {
      ...navigation,
      colors: { ...navigation.colors, primary: accent, background, border, card, text },
    },
  };
}

const LIBRARY_THEMES = { light: createLibraryThemes('light'), dark: createLibraryThemes('dark') };

/** Applies the tokens of `scheme` to our components, to Paper's, and to the navigator. */
export function ThemeProvider({ scheme, children }: PropsWithChildren<{ scheme: ColorScheme }>) {
  const { paper, navigation } = LIBRARY_THEMES[scheme];
  return (
    <ColorSchemeContext value={scheme}>
      <PaperThemeProvider theme={paper}>
        <NavigationThemeProvider value={navigation}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </NavigationThemeProvider>
      </PaperThemeProvider>
    </ColorSchemeContext>
  );
}
