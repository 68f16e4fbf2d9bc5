import { findBest, getMedian, getShare, listAdjacentPairs, sumValues } from '../collections';
import type { Edge } from '../picture/edges';
import { getCenter, getLength, samplePositions, type Span } from '../span';

const EDGE_TOLERANCE = 2.5;
/** The vote loses this share per pitch of offset, so that half-hour rulings lose a tie. */
const OFFSET_PENALTY = 0.6;
const MIN_RULED_SHARE = 0.7;
/** How far a row may lie from being centered on its label, in pitches. Labels often sit at the top. */
const MAX_SLOT_SHIFT_BEFORE = 0.15;
const MAX_SLOT_SHIFT_AFTER = 0.4;
const MAX_GAP_PITCHES = 1.2;

/** One row of the time axis. Times are minutes since midnight. */
export interface Slot {
  along: Span;
  /** Null where the picture prints no number. */
  number: number | null;
  /** More than 1 for a label such as "1-2". */
  periodCount: number;
  start: number | null;
  end: number | null;
  /** The label was not recognized. */
  isInferred: boolean;
}

export interface TimeAxis {
  /** On a continuous axis, a cell may start anywhere within a slot. */
  kind: 'periods' | 'continuous' | 'unlabeled';
  slots: Slot[];
}

export interface AxisEdges {
  /** Where the weekday headers end. */
  start: number;
  /** The edges that cross the lane of the axis labels. */
  gutter: Edge[];
  /** The edges that cross any day. */
  body: Edge[];
}

export function getPitch(labels: readonly Span[]): number {
  return getMedian(
    listAdjacentPairs(labels).map(([first, next]) => getCenter(next) - getCenter(first)),
  );
}

/** Whether rulings separate the labels from each other. */
export function isRuled(labels: readonly Span[], edges: readonly Edge[]): boolean {
  const hasEdgeBetween = ([first, next]: [Span, Span]) =>
    edges.some((edge) => getCenter(edge) > getCenter(first) && getCenter(edge) <= getCenter(next));
  return getShare(listAdjacentPairs(labels), hasEdgeBetween) >= MIN_RULED_SHARE;
}

/** Finds the offset within `range` that moves the most `positions` onto an edge. */
export function findEdgeOffset(
  positions: readonly number[],
  edges: readonly Edge[],
  range: Span,
): number {
  const votes = positions
    .flatMap((position) => edges.map((edge) => getCenter(edge) - position))
    .filter((offset) => offset >= range.start && offset <= range.end);
  const getScore = (offset: number) =>
    sumValues(votes.map((vote) => Math.max(0, 1 - Math.abs(vote - offset) / EDGE_TOLERANCE))) *
    (1 - (OFFSET_PENALTY * Math.abs(offset)) / getLength(range));
  return findBest([0, ...samplePositions(range, Infinity)], getScore) ?? 0;
}

/** Whether the edge at `position` is a stroke of a short label, such as a "1". */
function isStrokeOf(label: Span, position: number, pitch: number): boolean {
  const margin = Math.min(position - label.start, label.end - position);
  return getLength(label) < pitch / 2 && margin > EDGE_TOLERANCE;
}

/** Gives each label the span of its row: between its rulings, or else between its neighbors. */
export function findSlotSpans(labels: readonly Span[], edges: AxisEdges): Span[] {
  const pitch = getPitch(labels);
  const centers = labels.map(getCenter);
  const hasRulings = isRuled(labels, edges.gutter);
  const offset = findEdgeOffset(
    centers.map((center) => center - pitch / 2),
    edges.body,
    { start: -MAX_SLOT_SHIFT_BEFORE * pitch, end: MAX_SLOT_SHIFT_AFTER * pitch },
  );
  const rulings = (hasRulings ? edges.gutter.map(getCenter) : []).filter(
    (ruling) => !labels.some((label) => isStrokeOf(label, ruling, pitch)),
  );
  return centers.map((center, index) => {
    const [previous, next] = [centers[index - 1], centers[index + 1]];
    const reach = Math.max(pitch, center - (previous ?? center), (next ?? center) - center);
    const rulingBefore = rulings
      .filter((r) => r < center && r > (previous ?? center - reach))
      .at(-1);
    const rulingAfter = rulings.find((r) => r > center && r < (next ?? center + reach));
    // A gap much wider than the pitch holds a break row, which belongs to neither label.
    const getHalfGap = (neighbor = Infinity) =>
      Math.min(Math.abs(neighbor - center), pitch * MAX_GAP_PITCHES) / 2;
    return {
      start: rulingBefore ?? center - getHalfGap(previous) + offset,
      end: rulingAfter ?? center + getHalfGap(next) + offset,
    };
  });
}
