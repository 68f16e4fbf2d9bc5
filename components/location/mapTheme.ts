import type { MapTheme } from '@/domains/location/mapMessages';
import type { Palette } from '@/tokens/colors';
import { mixColors } from '@/tokens/courseColors';

/** Larger labels would cover the map. The list of stops takes the full font scale. */
const MAX_MAP_FONT_SCALE = 1.25;

export function createMapTheme(palette: Palette, fontScale: number): MapTheme {
  const { background, card, text, accent, onAccent, warning, warningTint } = palette;
  return {
    colors: {
      land: mixColors(text, background, 0.025),
      water: mixColors(palette.accentFill, background, 0.2),
      line: mixColors(text, background, 0.11),
      pressed: palette.inset,
      mutedText: palette.muted,
      card,
      text,
      accent,
      onAccent,
      warning,
      warningTint,
    },
    fontScale: Math.min(fontScale, MAX_MAP_FONT_SCALE),
  };
}
