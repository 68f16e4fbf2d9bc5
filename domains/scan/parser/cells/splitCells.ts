import type { Slot } from '../axis/slots';
import { findBest, getMedian, groupRuns, sortBy } from '../collections';
import { hasNameLine } from '../fields/rows';
import type { Line } from '../picture/sheet';
import { containsPosition, getCenter, getOverlap, uniteSpans, type Span } from '../span';
import type { Segment } from './segments';

/** In line heights. */
const MIN_PARAGRAPH_GAP = 0.6;
const BORDER_TOLERANCE = 0.5;
/** In border tolerances. */
const MAX_TOP_PADDING = 4;

function getSpan(lines: readonly Line[]): Span {
  return uniteSpans(lines.map(({ along }) => along));
}

export function listParagraphs(segment: Segment): Line[][] {
  return groupRuns(
    sortBy(segment.lines, ({ along }) => along.start),
    (_, line, run) => getOverlap(getSpan(run), line.along) > -MIN_PARAGRAPH_GAP * line.box.height,
  );
}

function findNearestSlot(slots: readonly Slot[], lines: readonly Line[]): Slot | undefined {
  const center = getCenter(getSpan(lines));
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

function findNearestBorder(
  borders: readonly number[],
  position: number,
  tolerance: number,
): number | null {
  const border = findBest(borders, (other) => -Math.abs(other - position));
  return border !== undefined && Math.abs(border - position) <= tolerance ? border : null;
}

/** The borders between `paragraphs`, if all are top-aligned or all are centered in whole slots. */
function findParagraphBorders(
  block: Span,
  paragraphs: readonly Span[],
  borders: readonly number[],
  tolerance: number,
): number[] | null {
  const padding = (paragraphs[0]?.start ?? 0) - block.start;
  const topAligned = paragraphs
    .slice(1)
    .map(({ start }) => findNearestBorder(borders, start - padding, tolerance));
  let position: number | null = block.start;
  const centered = paragraphs.map((paragraph) => {
    position =
      position === null
        ? null
        : findNearestBorder(borders, 2 * getCenter(paragraph) - position, 2 * tolerance);
    return position;
  });
  const endsWithBlock = Math.abs((centered.pop() ?? Infinity) - block.end) <= 2 * tolerance;
  const inner = endsWithBlock
    ? centered
    : padding < MAX_TOP_PADDING * tolerance
      ? topAligned
      : [null];
  return inner.every((border) => border !== null) ? inner : null;
}

/**
 * Splits touching cells of one color. Each of their paragraphs looks like a whole cell of this
 * table, which has `usualLineCount` lines, and lines up with the `borders` of the axis.
 */
export function splitParagraphs(
  segment: Segment,
  borders: readonly number[],
  usualLineCount: number,
): Segment[] {
  const paragraphs = listParagraphs(segment);
  const minLineCount = Math.max(Math.min(usualLineCount, 2), usualLineCount - 1);
  const isWholeCell = (lines: Line[]) => lines.length >= minLineCount && hasNameLine(lines);
  if (paragraphs.length < 2 || !paragraphs.every(isWholeCell)) return [segment];

  const tolerance = getMedian(segment.lines.map(({ box }) => box.height)) * BORDER_TOLERANCE;
  const inner = findParagraphBorders(segment.along, paragraphs.map(getSpan), borders, tolerance);
  if (!inner) return [segment];
  return paragraphs.map((lines, index) => ({
    ...segment,
    along: {
      start: inner[index - 1] ?? segment.along.start,
      end: inner[index] ?? segment.along.end,
    },
    lines,
    startEdge: index === 0 ? segment.startEdge : null,
    endEdge: index === inner.length ? segment.endEdge : null,
  }));
}
