import type { MapTheme } from '@/domains/location/mapMessages';
import type { Palette } from '@/tokens/colors';
import { mixColors } from '@/tokens/courseColors';

/** Larger labels would cover the map. The list of stops takes the full font scale. */
const MAX_MAP_FONT_SCALE = 1.25;

export function createMapTheme(palette: Palette, fontScale: number): MapTheme {
  const { background, card, inset, text, muted, accent, accentFill, warning, warningTint } =
    palette;
  return {
    colors: {
      land: mixColors(text, background, 0.025),
      water: mixColors(accentFill, background, 0.22),
      line: mixColors(text, background, 0.11),
      pressed: inset,
      mutedText: muted,
      card,
      text,
      accent,
      warning,
      warningTint,
    },
    fontScale: Math.min(fontScale, MAX_MAP_FONT_SCALE),
  };
}
