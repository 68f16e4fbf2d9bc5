/** Each weight is a font family of its own. */
export const FONT_FAMILIES = {
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
  mono: 'JetBrainsMono_500Medium',
} as const;

export type FontName = keyof typeof FONT_FAMILIES;

export const TEXT_STYLES = {
  display: {
    fontFamily: FONT_FAMILIES.extrabold,
    fontSize: 32,
    lineHeight: 40,
    letterSpacing: -0.8,
  },
  title: { fontFamily: FONT_FAMILIES.extrabold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 15 },
  micro: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 14 },
  axis: { fontFamily: FONT_FAMILIES.mono, fontSize: 10, lineHeight: 13 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text that is already large grows less, as the system's own titles do. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.45,
  heading: 1.7,
};

/** From this font scale on, side-by-side content stacks. */
export const LARGE_FONT_SCALE = 1.35;
