import type { Slot } from '../axis/slots';
import { findClockTimes } from '../clockTimes';
import { hasNameLine } from '../fields/rows';
import { getColorDistance } from '../picture/sheet';
import { containsPosition, getCenter, getLength, getOverlap } from '../span';
import { isSameColor, mergeSegments, SIMILAR_COLOR_DISTANCE, type Segment } from './segments';
import type { TableStyle } from './tableStyle';

/** An edge this much weaker than a block's outline or the table's rulings is not a border. */
const MAX_FAINT_RATIO = 0.2;
/** In line heights. */
const MAX_PARAGRAPH_GAP = 0.6;
/** In line heights. */
const MIN_TEXT_OVERHANG = 0.25;
/** In period lengths. */
const MIN_PERIOD_INSET = 0.25;
const MAX_FRAGMENT_LENGTH = 0.6;

function hasTimeRange({ lines }: Segment): boolean {
  return lines.some(({ text }) => findClockTimes(text).length >= 2);
}

/** Whether the edge between two segments runs through a line of text, as a "now" line does. */
function isStruckThrough(first: Segment, next: Segment): boolean {
  const position = first.along.end;
  return [...first.lines, ...next.lines].some(
    ({ along }) =>
      Math.min(position - along.start, along.end - position) > getLength(along) * MIN_TEXT_OVERHANG,
  );
}

function findPeriod(periods: readonly Slot[], position: number): Slot | undefined {
  return periods.find(({ along }) => containsPosition(along, position));
}

function isInsidePeriod(periods: readonly Slot[], position: number): boolean {
  const along = findPeriod(periods, position)?.along;
  if (!along) return false;
  return (
    Math.min(position - along.start, along.end - position) > getLength(along) * MIN_PERIOD_INSET
  );
}

/** Whether `segment` is a badge or a sub-row with only details, in the same period as `other`. */
function isDetailOf(segment: Segment, other: Segment, periods: readonly Slot[]): boolean {
  const period = findPeriod(periods, getCenter(segment.along));
  return (
    period !== undefined &&
    getLength(segment.along) < MAX_FRAGMENT_LENGTH * getLength(period.along) &&
    containsPosition(period.along, getCenter(other.along)) &&
    segment.lines.length > 0 &&
    !hasNameLine(segment.lines)
  );
}

function isOneParagraph(first: Segment, next: Segment): boolean {
  return first.lines.some(({ along, box }) =>
    next.lines.some((line) => getOverlap(along, line.along) > -MAX_PARAGRAPH_GAP * box.height),
  );
}

/** Whether the edge between two segments of similar color is a mark inside a cell. */
function isInnerMark(first: Segment, next: Segment, style: TableStyle, isFilled: boolean): boolean {
  if (!first.endEdge?.reachesSide || isStruckThrough(first, next)) return true;
  return !isFilled && first.endEdge.strength < style.rulingStrength * MAX_FAINT_RATIO;
}

function isSameBlock(
  first: Segment,
  next: Segment,
  style: TableStyle,
  periods: readonly Slot[],
): boolean {
  if (isDetailOf(first, next, periods) || isDetailOf(next, first, periods)) return true;
  const strength = first.endEdge?.strength ?? 0;
  // The fill of a thin segment full of text is unreliable, and a weak edge cannot be a large step.
  const colorDistance = Math.min(getColorDistance(first.fill, next.fill), strength);
  if (colorDistance > SIMILAR_COLOR_DISTANCE) return false;
  const isFilled = style.isBlockFill(first.fill) && style.isBlockFill(next.fill);
  if (isInnerMark(first, next, style, isFilled)) return true;

  // A ruling between two periods is a border, unless it shows through a colored block.
  const isInside = isInsidePeriod(periods, first.along.end);
  if (!isFilled && !isInside) return false;

  const hasOneName = !hasNameLine(first.lines) || !hasNameLine(next.lines);
  const isFaint = strength < (first.startEdge?.strength ?? 0) * MAX_FAINT_RATIO;
  const followsTimes = isFilled && hasTimeRange(first) && !hasTimeRange(next);
  if (isOneParagraph(first, next) && (isFaint || followsTimes)) return true;
  const hasSameFill = isSameColor(first.fill, next.fill);
  return hasOneName ? hasSameFill || followsTimes : hasSameFill && isFaint && isInside;
}

/**
 * Rejoins the segments of a block that a grid line, a divider or a badge has cut apart.
 * `periods` is empty on a continuous axis.
 */
export function mergeBlocks(
  segments: readonly Segment[],
  style: TableStyle,
  periods: readonly Slot[],
): Segment[] {
  return mergeSegments(segments, (first, next) => isSameBlock(first, next, style, periods));
}
