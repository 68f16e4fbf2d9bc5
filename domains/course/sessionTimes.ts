import { parseClockTime, toClockTime } from '@/core/dates';
import { getPeriodEnd, getPeriodStart, type PeriodTimes } from '@/domains/timetable/schema';

import type { Session } from './schema';

export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

export type SessionTiming = Pick<
  Session,
  'startPeriod' | 'periodCount' | 'customStart' | 'customEnd'
>;

/** `periods` are in index order. */
export function getSessionTimes(
  session: SessionTiming,
  periods: readonly PeriodTimes[],
): MinuteRange {
  const { startPeriod, periodCount, customStart, customEnd } = session;
  if (customStart !== null && customEnd !== null) {
    return { startMinute: parseClockTime(customStart), endMinute: parseClockTime(customEnd) };
  }
  const first = periods[startPeriod - 1];
  const last = periods[startPeriod + periodCount - 2];
  if (!first || !last) {
    throw new RangeError(
      `startPeriod ${startPeriod} with periodCount ${periodCount} exceeds ${periods.length} periods`,
    );
  }
  return { startMinute: getPeriodStart(first), endMinute: getPeriodEnd(last) };
}

function findNearestIndex(values: number[], target: number): number {
  const distances = values.map((value) => Math.abs(value - target));
  return distances.indexOf(Math.min(...distances));
}

/** The periods that match `times` exactly, or else the nearest periods with own times. */
export function fitTimesToPeriods(
  times: MinuteRange,
  periods: readonly PeriodTimes[],
): SessionTiming {
  const firstIndex = findNearestIndex(periods.map(getPeriodStart), times.startMinute);
  const lastIndex = Math.max(
    firstIndex,
    findNearestIndex(periods.map(getPeriodEnd), times.endMinute),
  );
  const nearest = {
    startPeriod: firstIndex + 1,
    periodCount: lastIndex - firstIndex + 1,
    customStart: null,
    customEnd: null,
  };
  const { startMinute, endMinute } = getSessionTimes(nearest, periods);
  if (startMinute === times.startMinute && endMinute === times.endMinute) return nearest;
  return {
    ...nearest,
    customStart: toClockTime(times.startMinute),
    customEnd: toClockTime(times.endMinute),
  };
}

/** Ranges that only touch do not overlap. */
export function hasOverlap(first: MinuteRange, second: MinuteRange): boolean {
  return first.startMinute < second.endMinute && second.startMinute < first.endMinute;
}
