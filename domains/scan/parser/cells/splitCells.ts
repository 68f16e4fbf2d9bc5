import type { Slot } from '../axis/slots';
import { findBest, getShare, groupRuns, listAdjacentPairs, sortBy } from '../collections';
import { hasNameLine } from '../fields/rows';
import type { Line } from '../picture/sheet';
import { containsPosition, getCenter, getLength, getOverlap, uniteSpans } from '../span';
import type { Segment } from './segments';

/** In line heights. */
const MIN_PARAGRAPH_GAP = 0.6;
/** In slot lengths. */
const MAX_OFFSET_DIFFERENCE = 0.2;

function findNearestSlot(slots: readonly Slot[], lines: readonly Line[]): Slot | undefined {
  const center = getCenter(uniteSpans(lines.map(({ along }) => along)));
  return findBest(slots, ({ along }) =>
    containsPosition(along, center) ? 0 : -Math.abs(getCenter(along) - center),
  );
}

/** Splits a table without rulings or blocks: the text in each slot is one cell. */
export function splitBySlot(segment: Segment, slots: readonly Slot[]): Segment[] {
  const lines = sortBy(segment.lines, ({ along }) => getCenter(along));
  return groupRuns(
    lines,
    (previous, line) => findNearestSlot(slots, [previous]) === findNearestSlot(slots, [line]),
  ).map((run) => ({
    ...segment,
    along: findNearestSlot(slots, run)?.along ?? segment.along,
    lines: run,
    startEdge: null,
    endEdge: null,
  }));
}

/**
 * Splits touching cells of one color. Their paragraphs each have a name, and each has the same
 * position within its own slot.
 */
export function splitRepeatedParagraphs(segment: Segment, slots: readonly Slot[]): Segment[] {
  const paragraphs = groupRuns(
    sortBy(segment.lines, ({ along }) => along.start),
    (_, line, run) =>
      getOverlap(uniteSpans(run.map(({ along }) => along)), line.along) >
      -MIN_PARAGRAPH_GAP * line.box.height,
  ).flatMap((lines) => {
    const along = uniteSpans(lines.map((line) => line.along));
    const slot = slots.find((other) => containsPosition(other.along, along.start + 1));
    return slot ? { lines, along, slot: slot.along } : [];
  });
  const isRepeated = getShare(listAdjacentPairs(paragraphs), ([first, next]) => {
    const tolerance = MAX_OFFSET_DIFFERENCE * getLength(first.slot);
    const shift = next.slot.start - first.slot.start;
    const offsets = [
      next.along.start - first.along.start,
      getCenter(next.along) - getCenter(first.along),
    ];
    return (
      shift > 0 &&
      offsets.some((offset) => Math.abs(offset - shift) < tolerance) &&
      Math.abs(first.lines.length - next.lines.length) <= 1 &&
      hasNameLine(first.lines) &&
      hasNameLine(next.lines)
    );
  });
  const [first] = paragraphs;
  if (
    !first ||
    isRepeated < 1 ||
    first.slot.start - segment.along.start > getLength(first.slot) / 2
  ) {
    return [segment];
  }
  return paragraphs.map(({ lines, slot }, index) => {
    const next = paragraphs[index + 1];
    return {
      ...segment,
      along: {
        start: index === 0 ? segment.along.start : slot.start,
        end: next?.slot.start ?? segment.along.end,
      },
      lines,
      startEdge: index === 0 ? segment.startEdge : null,
      endEdge: next ? null : segment.endEdge,
    };
  });
}
