import type { MinuteRange } from '@/domains/course/sessionTimes';

import { ROUNDING_TOLERANCE } from './metrics';

export interface VerticalExtent {
  top: number;
  height: number;
}

/** Time runs evenly within a row. The minutes between two rows take no space. */
export interface ScaleRow extends MinuteRange, VerticalExtent {
  /** An `offPeriod` row holds the entries before, between or after the periods. */
  kind: 'period' | 'offPeriod' | 'break' | 'hour';
  /** Set for a `period` row. */
  periodIndex: number | null;
}

export interface ScaleBreak extends VerticalExtent {
  minuteCount: number;
  labelTop: number;
}

/** Maps wall-clock minutes to points from the top of the grid. */
export interface VerticalScale {
  /** In time order, without vertical gaps. */
  rows: ScaleRow[];
  breaks: ScaleBreak[];
  height: number;
}

function interpolateOffset(row: ScaleRow, minute: number): number {
  if (minute <= row.startMinute) return row.top;
  if (minute >= row.endMinute) return row.top + row.height;
  return row.top + (row.height * (minute - row.startMinute)) / (row.endMinute - row.startMinute);
}

/** Where something that starts at `minute` is drawn: below a row that ends at that minute. */
export function getStartOffset({ rows, height }: VerticalScale, minute: number): number {
  const row = rows.find(({ endMinute }) => minute < endMinute);
  return row ? interpolateOffset(row, minute) : height;
}

/** Where something that ends at `minute` stops: above a row that starts at that minute. */
export function getEndOffset({ rows, height }: VerticalScale, minute: number): number {
  const row = rows.find(({ endMinute }) => minute <= endMinute);
  return row ? interpolateOffset(row, minute) : height;
}

/** Null before the first row and after the last. */
export function findNowOffset(scale: VerticalScale, minute: number): number | null {
  const hasStarted = scale.rows.some(({ startMinute }) => startMinute <= minute);
  const hasEnded = scale.rows.every(({ endMinute }) => endMinute <= minute);
  return hasStarted && !hasEnded ? getStartOffset(scale, minute) : null;
}

export function hasVerticalOverlap(first: VerticalExtent, second: VerticalExtent): boolean {
  return (
    first.top + ROUNDING_TOLERANCE < second.top + second.height &&
    second.top + ROUNDING_TOLERANCE < first.top + first.height
  );
}
