import { getMedian, groupRuns, listAdjacentPairs } from '../collections';
import type { Color } from '../picture/sheet';
import { getLength, uniteSpans, type Span } from '../span';
import { isSameColor, type Segment } from './segments';

const WHITE: Color = [255, 255, 255];
/** A color that covers this share of a day is the day's background, not a class. */
const MIN_BACKGROUND_SHARE = 0.8;

export interface TableStyle {
  isBackground(color: Color): boolean;
  /** The usual strength of a ruling between two cells of one color. */
  rulingStrength: number;
}

/** Learns from the segments of all days what an empty cell and a ruling look like. */
export function measureTableStyle(
  segmentsByDay: readonly Segment[][],
  extent: Span,
  textHeight: number,
): TableStyle {
  const backgrounds = segmentsByDay
    .flatMap((segments) => groupRuns(segments, (first, next) => isSameColor(first.fill, next.fill)))
    .filter((run) => {
      const length = getLength(uniteSpans(run.map(({ along }) => along)));
      const isEmpty = run.every(({ lines }) => lines.length === 0);
      return length >= (isEmpty ? 1.5 * textHeight : MIN_BACKGROUND_SHARE * getLength(extent));
    })
    .map(([segment]) => segment.fill);
  const rulingStrengths = segmentsByDay
    .flatMap((segments) => listAdjacentPairs(segments))
    .filter(([first, next]) => isSameColor(first.fill, next.fill))
    .filter(([first, next]) => first.lines.length + next.lines.length > 0)
    .map(([first]) => first.endEdge?.strength ?? 0);
  return {
    isBackground: (color) => [WHITE, ...backgrounds].some((other) => isSameColor(color, other)),
    rulingStrength: getMedian(rulingStrengths),
  };
}
