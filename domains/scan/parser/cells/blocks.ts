import type { Slot } from '../axis/slots';
import { findClockTimes } from '../clockTimes';
import { hasNameLine } from '../fields/rows';
import { getColorDistance, type Sheet } from '../picture/sheet';
import { containsPosition, getCenter, getLength } from '../span';
import { isSameColor, mergeSegments, type Segment } from './segments';
import type { TableStyle } from './tableStyle';

/** An edge this much weaker than the table's rulings is a seam or a spreadsheet's guide. */
const MAX_FAINT_RATIO = 0.2;
/** Stripes and gradients change a block's median color by up to this distance. */
const SIMILAR_COLOR_DISTANCE = 24;
const MIN_TEXT_OVERHANG = 0.25;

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

/** Rejoins the segments of one block that a line drawn over it has cut apart. */
export function mergeBlocks(
  sheet: Sheet,
  segments: readonly Segment[],
  style: TableStyle,
  slots: readonly Slot[],
): Segment[] {
  const findSlot = ({ along }: Segment) =>
    slots.find((slot) => containsPosition(slot.along, getCenter(along)));
  const isFragment = (segment: Segment, other: Segment) =>
    segment.lines.length > 0 &&
    !hasNameLine(segment.lines) &&
    getLength(segment.along) < 0.55 * getLength(findSlot(segment)?.along ?? segment.along) &&
    findSlot(segment) === findSlot(other);

  return mergeSegments(segments, (first, next) => {
    if (isFragment(first, next) || isFragment(next, first)) return true;
    if (getColorDistance(first.fill, next.fill) > SIMILAR_COLOR_DISTANCE) return false;
    if (isStruckThrough(first, next)) return true;
    const isFilled = !style.isBackground(first.fill) && !style.isBackground(next.fill);
    if (isFilled && hasTimeRange(first) && !hasTimeRange(next) && !hasNameLine(first.lines))
      return true;
    if (!isSameColor(first.fill, next.fill)) return false;
    const isFaint = (first.endEdge?.strength ?? 0) < style.rulingStrength * MAX_FAINT_RATIO;
    const isOneEmpty = first.lines.length === 0 || next.lines.length === 0;
    if (!isFilled) return isFaint && isOneEmpty && getLength(next.along) < sheet.textHeight;
    return isOneEmpty || (hasTimeRange(first) && !hasTimeRange(next) && next.lines.length === 1);
  });
}
