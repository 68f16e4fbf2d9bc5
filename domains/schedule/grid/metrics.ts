import { ICON_SIZES, SPACING } from '@/tokens/layout';
import { TEXT_STYLES } from '@/tokens/typography';

/** The space between neighbouring blocks. */
export const BLOCK_GAP = SPACING.xxs;
/** Tighter than the type scale's, so that the smallest row holds a name, a status and a room. */
export const BLOCK_LINE_HEIGHT = 13;
/** A tap on a narrower block lists its neighbours, because a thumb cannot pick one of them. */
export const MIN_TAPPABLE_WIDTH = 32;

/** Offsets are sums of fractions, so two that should be equal can differ by this much. */
export const ROUNDING_TOLERANCE = 0.01;

const AXIS_WIDTH = 40;
const END_MARGIN = SPACING.xs;
const MAX_AXIS_FONT_SCALE = 1.3;
/** Block text grows until its column is as crowded as one of this width at the normal size. */
const MIN_UNSCALED_COLUMN_WIDTH = 48;
const WIDE_COLUMN_WIDTH = 88;
const WIDE_TEXT_SCALE = TEXT_STYLES.small.fontSize / TEXT_STYLES.micro.fontSize;
const BREAK_LABEL_HEIGHT = 20;

/** The sizes, in points, that follow from the screen's width and the phone's font scale. */
export interface GridMetrics {
  axisWidth: number;
  columnWidth: number;
  /** The font scale of the axis and the day headers. */
  axisFontScale: number;
  /** The size of block text, with the phone's font scale applied. */
  fontSize: number;
  lineHeight: number;
  iconSize: keyof typeof ICON_SIZES;
  minBlockHeight: number;
  minRowHeight: number;
  breakLabelHeight: number;
}

export function computeGridMetrics(
  width: number,
  dayCount: number,
  fontScale: number,
): GridMetrics {
  const axisFontScale = Math.min(fontScale, MAX_AXIS_FONT_SCALE);
  const axisWidth = Math.round(AXIS_WIDTH * Math.max(1, axisFontScale));
  const columnWidth = (width - axisWidth - END_MARGIN) / dayCount;
  const preferredScale = fontScale * (columnWidth >= WIDE_COLUMN_WIDTH ? WIDE_TEXT_SCALE : 1);
  const textScale = Math.min(preferredScale, Math.max(1, columnWidth / MIN_UNSCALED_COLUMN_WIDTH));
  const fontSize = TEXT_STYLES.micro.fontSize * textScale;
  const lineHeight = Math.round(BLOCK_LINE_HEIGHT * textScale);
  const blockChrome = BLOCK_GAP + 2 * SPACING.xxs;

  return {
    axisWidth,
    columnWidth,
    axisFontScale,
    fontSize,
    lineHeight,
    iconSize: fontSize >= ICON_SIZES.small ? 'small' : 'tiny',
    minBlockHeight: 2 * lineHeight + blockChrome,
    minRowHeight: 3 * Math.max(lineHeight, BLOCK_LINE_HEIGHT * axisFontScale) + blockChrome,
    breakLabelHeight: Math.round(BREAK_LABEL_HEIGHT * axisFontScale),
  };
}
