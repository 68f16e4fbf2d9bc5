import { MINUTES_PER_DAY } from '@/core/dates';

import { getEndOffset, getStartOffset, type VerticalExtent, type VerticalScale } from './scale';

const TIME_STEP_MINUTES = 30;

/** The part of a day that the student picked for a new class. */
export interface Slot extends VerticalExtent {
  startMinute: number;
  /** Null on the time axis, and outside the periods. */
  periods: { startPeriod: number; periodCount: number } | null;
}

/** The slot between two offsets, in either order. Null when they touch only a break's label. */
export function findSlot(scale: VerticalScale, fromOffset: number, toOffset: number): Slot | null {
  const upper = Math.max(0, Math.min(fromOffset, toOffset));
  const lower = Math.max(0, fromOffset, toOffset);
  const rows = scale.rows.filter(({ top, height }) => top <= lower && upper < top + height);

  const periodRows = rows.filter(({ kind }) => kind === 'period');
  const [first] = periodRows;
  const last = periodRows.at(-1);
  if (first?.periodIndex && last) {
    return {
      top: first.top,
      height: last.top + last.height - first.top,
      startMinute: first.startMinute,
      periods: { startPeriod: first.periodIndex, periodCount: periodRows.length },
    };
  }

  const row = rows.find(({ kind }) => kind !== 'break');
  if (!row) return null;
  if (row.kind === 'offPeriod') {
    return { top: row.top, height: row.height, startMinute: row.startMinute, periods: null };
  }
  const startMinute = row.startMinute + (upper - row.top < row.height / 2 ? 0 : TIME_STEP_MINUTES);
  const top = getStartOffset(scale, startMinute);
  const endMinute = Math.min(MINUTES_PER_DAY, startMinute + 2 * TIME_STEP_MINUTES);
  return { top, height: getEndOffset(scale, endMinute) - top, startMinute, periods: null };
}
