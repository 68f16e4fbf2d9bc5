import { z } from 'zod';

import {
  DAYS_PER_WEEK,
  listWeekdays,
  MINUTES_PER_DAY,
  parseClockTime,
  toClockTime,
} from '@/core/dates';
import { clockTimeSchema } from '@/core/fieldSchemas';
import type { Schedule } from '@/domains/schedule/schema';
import { getPeriodEnd, getPeriodStart, type PeriodTimes } from '@/domains/timetable/schema';

import type { Session } from './schema';
import {
  fitTimesToPeriods,
  getSessionTimes,
  hasOverlap,
  type MinuteRange,
  type SessionTiming,
} from './sessionTimes';

/** When in the week a session meets. */
export type Slot = SessionTiming & Pick<Session, 'weekday'>;

const DEFAULT_CLASS_DURATION = 60;
const MAX_SUGGESTION_COUNT = 3;

/** As many of `periodCount` periods from `startPeriod` as the day has. */
export function createPeriodTiming(
  startPeriod: number,
  periodCount: number,
  periods: readonly PeriodTimes[],
): SessionTiming {
  return {
    startPeriod,
    periodCount: Math.min(periodCount, periods.length - startPeriod + 1),
    customStart: null,
    customEnd: null,
  };
}

/** Own times, which stay own times even where they match the periods. They end by midnight. */
export function createCustomTiming(
  { startMinute, endMinute }: MinuteRange,
  periods: readonly PeriodTimes[],
): SessionTiming {
  const times = { startMinute, endMinute: Math.min(endMinute, MINUTES_PER_DAY) };
  return {
    ...fitTimesToPeriods(times, periods),
    customStart: toClockTime(times.startMinute),
    customEnd: toClockTime(times.endMinute),
  };
}

/** For each period, the first of `sessions` that meets during it on `weekday`. */
export function listOccupants<Occupant extends Slot>(
  sessions: readonly Occupant[],
  weekday: number,
  periods: readonly PeriodTimes[],
): (Occupant | undefined)[] {
  const timedSessions = sessions
    .filter((session) => session.weekday === weekday)
    .map((session) => ({ session, times: getSessionTimes(session, periods) }));
  return periods.map((period) => {
    const periodTimes = { startMinute: getPeriodStart(period), endMinute: getPeriodEnd(period) };
    return timedSessions.find(({ times }) => hasOverlap(times, periodTimes))?.session;
  });
}

/** The other own times in the timetable that overlap `timing`, each once. */
export function suggestCustomTimes(
  { sessions, periods }: Schedule,
  timing: SessionTiming,
): MinuteRange[] {
  const getKey = ({ customStart, customEnd }: SessionTiming) => [customStart, customEnd].join();
  const times = getSessionTimes(timing, periods);
  const others = sessions.filter(
    (session) => session.customStart !== null && getKey(session) !== getKey(timing),
  );
  return [...new Map(others.map((session) => [getKey(session), session])).values()]
    .map((session) => getSessionTimes(session, periods))
    .filter((other) => hasOverlap(times, other))
    .slice(0, MAX_SUGGESTION_COUNT);
}

function findFreeSlot({ sessions, periods, timetable }: Schedule): Slot {
  for (const weekday of listWeekdays(timetable.firstWeekday)) {
    const offset = listOccupants(sessions, weekday, periods).indexOf(undefined);
    if (offset !== -1) return { weekday, ...createPeriodTiming(offset + 1, 1, periods) };
  }
  return { weekday: timetable.firstWeekday, ...createPeriodTiming(1, 1, periods) };
}

/** The period that contains `startMinute`, or else own times from that minute. */
function createTimingAt(startMinute: number, periods: readonly PeriodTimes[]): SessionTiming {
  const offset = periods.findIndex(
    (period) => getPeriodStart(period) <= startMinute && startMinute < getPeriodEnd(period),
  );
  if (offset !== -1) return createPeriodTiming(offset + 1, 1, periods);
  return createCustomTiming(
    { startMinute, endMinute: startMinute + DEFAULT_CLASS_DURATION },
    periods,
  );
}

function parseInteger(value: unknown, max: number): number | undefined {
  return z.coerce.number().int().min(1).max(max).safeParse(value).data;
}

/** The slot that route parameters name. The first free slot supplies what is missing or invalid. */
export function parseSlot(parameters: Record<string, unknown>, schedule: Schedule): Slot {
  const { periods } = schedule;
  const freeSlot = findFreeSlot(schedule);
  const weekday = parseInteger(parameters.weekday, DAYS_PER_WEEK) ?? freeSlot.weekday;
  const start = clockTimeSchema.safeParse(parameters.start).data;
  if (start) return { weekday, ...createTimingAt(parseClockTime(start), periods) };

  const startPeriod = parseInteger(parameters.startPeriod, periods.length) ?? freeSlot.startPeriod;
  const periodCount = parseInteger(parameters.periodCount, periods.length) ?? 1;
  return { weekday, ...createPeriodTiming(startPeriod, periodCount, periods) };
}
