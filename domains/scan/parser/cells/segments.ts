import { listAdjacentPairs } from '../collections';
import type { Edge } from '../picture/edges';
import {
  getColorDistance,
  measureFill,
  type Color,
  type Line,
  type Region,
  type Sheet,
} from '../picture/sheet';
import { containsPosition, getCenter, getLength, getOverlap, type Span } from '../span';

const SAME_COLOR_DISTANCE = 7;
/** Stripes, gradients and shadows change a median color by up to this distance. */
export const SIMILAR_COLOR_DISTANCE = 24;

/** The part of a lane between two neighboring edges. */
export interface Segment extends Region {
  fill: Color;
  lines: Line[];
  /** Null at the border of the picture. */
  startEdge: Edge | null;
  endEdge: Edge | null;
}

export function isSameColor(first: Color, second: Color): boolean {
  return getColorDistance(first, second) <= SAME_COLOR_DISTANCE;
}

export function isSimilarColor(first: Color, second: Color): boolean {
  return getColorDistance(first, second) <= SIMILAR_COLOR_DISTANCE;
}

/** Cuts `lane` at `edges`, and returns the segments that reach into `extent`. */
export function cutSegments(
  sheet: Sheet,
  lane: Span,
  edges: readonly Edge[],
  lines: readonly Line[],
  extent: Span,
): Segment[] {
  return listAdjacentPairs([null, ...edges, null]).flatMap(([startEdge, endEdge]) => {
    const along = {
      start: startEdge ? getCenter(startEdge) : 0,
      end: endEdge ? getCenter(endEdge) : sheet.along.end,
    };
    const interior = {
      start: Math.max(startEdge?.end ?? 0, extent.start),
      end: Math.min(endEdge?.start ?? along.end, extent.end),
    };
    if (getOverlap(along, extent) <= 0 || getLength(interior) <= 0) return [];
    return {
      across: lane,
      along,
      fill: measureFill(sheet, { across: lane, along: interior }),
      lines: lines.filter((line) => containsPosition(along, getCenter(line.along))),
      startEdge,
      endEdge,
    };
  });
}

function joinSegments(first: Segment, second: Segment): Segment {
  return {
    across: first.across,
    along: { start: first.along.start, end: second.along.end },
    fill: getLength(first.along) >= getLength(second.along) ? first.fill : second.fill,
    lines: [...first.lines, ...second.lines],
    startEdge: first.startEdge,
    endEdge: second.endEdge,
  };
}

/** Joins each segment to the one before it where `isJoined` holds. */
export function mergeSegments(
  segments: readonly Segment[],
  isJoined: (merged: Segment, next: Segment) => boolean,
): Segment[] {
  const result: Segment[] = [];
  for (const segment of segments) {
    const last = result.at(-1);
    if (last && isJoined(last, segment)) result[result.length - 1] = joinSegments(last, segment);
    else result.push(segment);
  }
  return result;
}
