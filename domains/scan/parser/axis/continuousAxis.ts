import { findBest, getMedian, listAdjacentPairs } from '../collections';
import { getCenter, type Span } from '../span';
import {
  findEdgeOffset,
  getPitch,
  isRuled,
  type AxisEdges,
  type Slot,
  type TimeAxis,
} from './slots';

/** How far before and after a label its line may lie, in pitches. */
const MAX_OFFSET_BEFORE = 0.6;
const MAX_OFFSET_AFTER = 0.2;

export interface Tick {
  along: Span;
  minutes: number;
}

/** A label may be centered on its line, hang below it or sit in the middle of the row after it. */
function findTickPositions(labels: readonly Span[], edges: AxisEdges): number[] {
  const pitch = getPitch(labels);
  const centers = labels.map(getCenter);
  const offset = findEdgeOffset(centers, [...edges.gutter, ...edges.body], {
    start: Math.max(
      -MAX_OFFSET_BEFORE * pitch,
      Math.min(edges.start - (centers[0] ?? 0), -MAX_OFFSET_AFTER * pitch),
    ),
    end: MAX_OFFSET_AFTER * pitch,
  });
  const rulings = isRuled(labels, edges.gutter) ? edges.gutter.map(getCenter) : [];
  return centers.map((center, index) => {
    const previous = centers[index - 1] ?? center - pitch;
    const candidates = rulings.filter(
      (ruling) =>
        ruling > previous + pitch * MAX_OFFSET_AFTER && ruling <= center + pitch * MAX_OFFSET_AFTER,
    );
    return findBest(candidates, (ruling) => -Math.abs(ruling - center)) ?? center + offset;
  });
}

/** Builds one slot per interval between ticks, and one more after the last tick. */
export function buildContinuousAxis(ticks: readonly Tick[], edges: AxisEdges): TimeAxis {
  const positions = findTickPositions(
    ticks.map(({ along }) => along),
    edges,
  );
  const points = ticks.map(({ minutes }, index) => ({ minutes, position: positions[index] ?? 0 }));
  const pairs = listAdjacentPairs(points);
  const last = points.at(-1);
  if (last) {
    const step = getMedian(pairs.map(([first, next]) => next.minutes - first.minutes));
    const pitch = getMedian(pairs.map(([first, next]) => next.position - first.position));
    pairs.push([last, { minutes: last.minutes + step, position: last.position + pitch }]);
  }
  const slots = pairs
    .filter(([first, next]) => next.position > first.position)
    .map(([first, next]): Slot => ({
      along: { start: first.position, end: next.position },
      number: null,
      periodCount: 1,
      start: first.minutes,
      end: next.minutes,
      isInferred: false,
    }));
  return { kind: 'continuous', slots };
}
