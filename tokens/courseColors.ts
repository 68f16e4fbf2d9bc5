import { type ColorScheme, PALETTES } from './colors';

export interface CourseColors {
  /** The fill of a block or an icon tile. */
  tint: string;
  /** A lighter fill for a class that is over. */
  fadedTint: string;
  /** Icons and secondary text on either fill, at 4.5:1 or more for any course colour. */
  foreground: string;
}

const TINT_SHARES: Record<ColorScheme, number> = { light: 0.2, dark: 0.28 };
const FOREGROUND_SHARE = 0.35;

/** `share` of the `#RRGGBB` colour `top`, over `base`. */
export function mixColors(top: string, base: string, share: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const topValue = parseInt(top.slice(offset, offset + 2), 16);
    const baseValue = parseInt(base.slice(offset, offset + 2), 16);
    const mixed = Math.round(topValue * share + baseValue * (1 - share));
    return mixed.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function getCourseColors(color: string, scheme: ColorScheme): CourseColors {
  const { card, text } = PALETTES[scheme];
  return {
    tint: mixColors(color, card, TINT_SHARES[scheme]),
    fadedTint: mixColors(color, card, TINT_SHARES[scheme] / 2),
    foreground: mixColors(color, text, FOREGROUND_SHARE),
  };
}
