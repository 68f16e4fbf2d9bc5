import { listIntegers } from '@/core/collections';
import { COURSE_COLORS, PALETTES } from '@/tokens/colors';
import { getCourseColors } from '@/tokens/courseColors';

/** WCAG 2 relative luminance. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const STATE_TONES = ['accent', 'success', 'warning', 'danger'];
const TEXT_PAIRS = [
  ...['text', 'muted', ...STATE_TONES].flatMap((tone) =>
    ['background', 'card', 'inset'].map((surface) => [tone, surface]),
  ),
  ...STATE_TONES.flatMap((state) =>
    [state, 'text', 'accent'].map((tone) => [tone, `${state}Tint`]),
  ),
  ...['accentFill', 'accentFillDeep', 'dangerFill'].map((surface) => ['onAccent', surface]),
  ['onInverse', 'inverse'],
  ['accentOnInverse', 'inverse'],
];

// Every #RGB colour, which includes black, white and yellow.
const ANY_COURSE_COLORS = listIntegers(0, 0xfff)
  .map((value) => `#${value.toString(16).padStart(3, '0').replace(/./g, '$&$&')}`)
  .concat(COURSE_COLORS.map(({ hex }) => hex));

describe.each(['light', 'dark'] as const)('in the %s theme', (scheme) => {
  const palette = PALETTES[scheme];

  test.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5', (tone, surface) => {
    expect(getContrast(palette[tone], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test('text has a contrast of 4.5 on the tints of any course colour', () => {
    const failingColors = ANY_COURSE_COLORS.filter((color) => {
      const { tint, fadedTint, foreground } = getCourseColors(color, scheme);
      return [tint, fadedTint].some(
        (fill) => getContrast(palette.text, fill) < 4.5 || getContrast(foreground, fill) < 4.5,
      );
    });

    expect(failingColors).toEqual([]);
  });
});
