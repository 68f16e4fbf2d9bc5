const FIRST_ASCII_CODE = 32;
/** Advance widths of Plus Jakarta Sans SemiBold from space to tilde, in hundredths of an em. */
const ASCII_WIDTHS = [
  18, 34, 46, 87, 65, 102, 77, 29, 35, 35, 52, 64, 33, 57, 35, 48, 72, 39, 60, 61, 65, 62, 60, 55,
  63, 60, 35, 37, 64, 64, 64, 56, 93, 69, 69, 78, 74, 60, 58, 81, 73, 27, 39, 67, 54, 87, 74, 88,
  65, 88, 65, 65, 53, 71, 68, 101, 64, 65, 58, 38, 48, 38, 64, 64, 37, 58, 67, 61, 67, 61, 40, 66,
  59, 25, 25, 57, 25, 92, 59, 65, 67, 67, 36, 51, 41, 59, 55, 86, 54, 57, 47, 37, 36, 37, 64,
];

// Other scripts come from the phone's fallback fonts, so their widths are estimates.
const COMBINING_MARKS = { first: 0x300, last: 0x36f };
const FIRST_FULL_WIDTH_CODE = 0x2e80;
const FIRST_EMOJI_CODE = 0x1f000;
const ESTIMATED_WIDTHS = { letter: 66, capital: 80, fullWidth: 102, emoji: 130 };

function getGlyphWidth(glyph: string): number {
  const code = glyph.codePointAt(0) ?? 0;
  const asciiWidth = ASCII_WIDTHS[code - FIRST_ASCII_CODE];
  if (asciiWidth !== undefined) return asciiWidth;
  if (code >= FIRST_EMOJI_CODE) return ESTIMATED_WIDTHS.emoji;
  if (code >= FIRST_FULL_WIDTH_CODE) return ESTIMATED_WIDTHS.fullWidth;
  if (code >= COMBINING_MARKS.first && code <= COMBINING_MARKS.last) return 0;
  return glyph === glyph.toLowerCase() ? ESTIMATED_WIDTHS.letter : ESTIMATED_WIDTHS.capital;
}

/** The width of one line of semibold text, in ems. */
export function measureText(text: string): number {
  let width = 0;
  for (const glyph of text) width += getGlyphWidth(glyph);
  return width / 100;
}
