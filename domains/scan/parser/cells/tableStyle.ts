import { getQuantile, groupRuns, listAdjacentPairs, type Run } from '../collections';
import type { Color } from '../picture/sheet';
import { getLength, uniteSpans, type Span } from '../span';
import { isSameColor, isSimilarColor, type Segment } from './segments';

const WHITE: Color = [255, 255, 255];
/** A color that covers this share of a day, in several cells, is not one class. */
const MIN_BACKGROUND_SHARE = 0.8;
const MIN_BACKGROUND_SEGMENT_COUNT = 4;
/** In line heights. A shorter empty run is a gap or a border. */
const MIN_EMPTY_LENGTH = 1.5;
const MIN_PAPER_BRIGHTNESS = 100;
const MAX_PAPER_TINT = 20;

export interface TableStyle {
  isBackground(color: Color): boolean;
  /** The color is neither a background nor paper under uneven light. */
  isBlockFill(color: Color): boolean;
  /** The usual strength of a ruling between two cells without a fill. */
  rulingStrength: number;
}

function isPaperColor(color: Color): boolean {
  const darkest = Math.min(...color);
  return darkest >= MIN_PAPER_BRIGHTNESS && Math.max(...color) - darkest <= MAX_PAPER_TINT;
}

/** Learns from the segments of all days what an empty cell and a ruling look like. */
export function measureTableStyle(
  segmentsByDay: readonly Segment[][],
  extent: Span,
  textHeight: number,
): TableStyle {
  const isBackgroundRun = (run: Run<Segment>) => {
    const span = uniteSpans(run.map(({ along }) => along));
    if (run.every(({ lines }) => lines.length === 0))
      return getLength(span) >= MIN_EMPTY_LENGTH * textHeight;
    const leavesTable =
      span.start < extent.start - textHeight || span.end > extent.end + textHeight;
    const isLong = getLength(span) >= MIN_BACKGROUND_SHARE * getLength(extent);
    return isLong && (leavesTable || run.length >= MIN_BACKGROUND_SEGMENT_COUNT);
  };
  const fills = segmentsByDay
    .flatMap((segments) => groupRuns(segments, (first, next) => isSameColor(first.fill, next.fill)))
    .filter(isBackgroundRun)
    .flatMap((run) => run.map(({ fill }) => fill));
  const backgrounds = [WHITE, ...new Map(fills.map((fill) => [fill.join(), fill])).values()];

  const isBackground = (color: Color) => backgrounds.some((other) => isSameColor(color, other));
  const isBlockFill = (color: Color) =>
    !isBackground(color) &&
    !(isPaperColor(color) && backgrounds.some((other) => isSimilarColor(color, other)));
  const rulingStrengths = segmentsByDay
    .flatMap((segments) => listAdjacentPairs(segments))
    .filter(([first, next]) => isSameColor(first.fill, next.fill) && !isBlockFill(first.fill))
    .map(([first]) => first.endEdge?.strength ?? 0);
  return { isBackground, isBlockFill, rulingStrength: getQuantile(rulingStrengths, 0.6) };
}
