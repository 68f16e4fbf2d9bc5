import { indexById } from '@/core/collections';
import { MINUTES_PER_DAY, toClockTime } from '@/core/dates';
import type { Course, Session } from '@/domains/course/schema';
import { fitTimesToPeriods, getSessionTimes } from '@/domains/course/sessionTimes';
import type { Schedule } from '@/domains/schedule/schema';

import {
  getPeriodEnd,
  getPeriodStart,
  MAX_BREAK_DURATION,
  type Period,
  type PeriodTimes,
} from './schema';

const DEFAULT_BREAK_DURATION = 10;

/** Minutes from the end of `period` to the start of `next`. Negative when they overlap. */
export function getGap(period: PeriodTimes, next: PeriodTimes): number {
  return getPeriodStart(next) - getPeriodEnd(period);
}

/** The `breakAfterMin` that stands for the gap, which may be longer than a break can be. */
export function getBreakDuration(period: PeriodTimes, next: PeriodTimes): number {
  return Math.min(Math.max(getGap(period, next), 0), MAX_BREAK_DURATION);
}

/** Derives each `index` and `breakAfterMin` from the order and the times. */
function normalizePeriods(periods: readonly Period[]): Period[] {
  return periods.map((period, offset) => {
    const index = offset + 1;
    const next = periods[index];
    const breakAfterMin = next ? getBreakDuration(period, next) : period.breakAfterMin;
    const isUnchanged = period.index === index && period.breakAfterMin === breakAfterMin;
    return isUnchanged ? period : { ...period, index, breakAfterMin };
  });
}

/** Period rows for `times`, which are in time order. */
export function buildPeriods(
  times: readonly PeriodTimes[],
  timetableId: string,
  generateId: () => string,
): Period[] {
  // The last period has no gap to measure, so it repeats the first break.
  const [first, second] = times;
  const breakAfterMin = first && second ? getBreakDuration(first, second) : DEFAULT_BREAK_DURATION;
  return normalizePeriods(
    times.map(({ start, durationMin }, offset) => ({
      id: generateId(),
      timetableId,
      index: offset + 1,
      start,
      durationMin,
      breakAfterMin,
    })),
  );
}

/** New times under the existing ids, so that each session keeps its period numbers. */
export function regeneratePeriods(
  { timetable, periods }: Schedule,
  times: readonly PeriodTimes[],
  generateId: () => string,
): Period[] {
  return buildPeriods(times, timetable.id, generateId).map((period, offset) => ({
    ...period,
    id: periods[offset]?.id ?? period.id,
  }));
}

/** A period like the last one: after its break if the day has room, or else before the first. */
export function suggestNewPeriod(periods: readonly Period[], id: string): Period {
  const [first] = periods;
  const last = periods.at(-1);
  if (!first || !last) throw new RangeError('periods is empty');
  const startAfterLast = getPeriodEnd(last) + last.breakAfterMin;
  const startBeforeFirst = Math.max(
    0,
    getPeriodStart(first) - last.breakAfterMin - last.durationMin,
  );
  const fitsAfterLast = startAfterLast + last.durationMin <= MINUTES_PER_DAY;
  return { ...last, id, start: toClockTime(fitsAfterLast ? startAfterLast : startBeforeFirst) };
}

/**
 * Replaces the period that has `period.id`, or inserts it by its start time. With
 * `movesLaterPeriods`, all later periods shift so that the next one follows `breakAfterMin`.
 * The result may have conflicts, which `findPeriodIssue` reports.
 */
export function upsertPeriod(
  periods: readonly Period[],
  period: Period,
  { movesLaterPeriods = false } = {},
): Period[] {
  const others = periods.filter(({ id }) => id !== period.id);
  const storedOffset = periods.findIndex(({ id }) => id === period.id);
  const offset =
    storedOffset === -1 ? others.filter(({ start }) => start < period.start).length : storedOffset;

  const later = others.slice(offset);
  const shift = movesLaterPeriods && later[0] ? period.breakAfterMin - getGap(period, later[0]) : 0;
  const shifted = later.map((other) =>
    shift === 0 ? other : { ...other, start: toClockTime(getPeriodStart(other) + shift) },
  );
  return normalizePeriods([...others.slice(0, offset), period, ...shifted]);
}

export function removePeriod(periods: readonly Period[], periodId: string): Period[] {
  return normalizePeriods(periods.filter(({ id }) => id !== periodId));
}

function listUsedPeriods(session: Session, periods: readonly Period[]): Period[] {
  if (session.customStart !== null) return [];
  return periods.slice(session.startPeriod - 1, session.startPeriod - 1 + session.periodCount);
}

/** The courses that use a period that `periods` lack. A session with own times uses none. */
export function listBlockingCourses(schedule: Schedule, periods: readonly Period[]): Course[] {
  const keptIds = new Set(periods.map(({ id }) => id));
  const courseIds = new Set(
    schedule.sessions
      .filter((session) =>
        listUsedPeriods(session, schedule.periods).some(({ id }) => !keptIds.has(id)),
      )
      .map(({ courseId }) => courseId),
  );
  return schedule.courses.filter(({ id }) => courseIds.has(id));
}

/**
 * Each session follows its first and last period, so a period inserted between them joins the
 * session. A session with own times keeps them and gets the periods that are now nearest.
 * `listBlockingCourses` must be empty for `periods`.
 */
export function applyPeriods(schedule: Schedule, periods: readonly Period[]): Schedule {
  const periodsById = indexById(periods);

  function getNewIndex(previousIndex: number): number {
    const period = periodsById.get(schedule.periods[previousIndex - 1]?.id ?? '');
    if (!period) throw new RangeError(`periods lack period ${previousIndex}, which a session uses`);
    return period.index;
  }

  function getPeriodSpan(session: Session): Pick<Session, 'startPeriod' | 'periodCount'> {
    if (session.customStart !== null) {
      return fitTimesToPeriods(getSessionTimes(session, periods), periods);
    }
    const startPeriod = getNewIndex(session.startPeriod);
    const endPeriod = getNewIndex(session.startPeriod + session.periodCount - 1);
    return { startPeriod, periodCount: endPeriod - startPeriod + 1 };
  }

  const sessions = schedule.sessions.map((session) => {
    const { startPeriod, periodCount } = getPeriodSpan(session);
    const isUnchanged = startPeriod === session.startPeriod && periodCount === session.periodCount;
    return isUnchanged ? session : { ...session, startPeriod, periodCount };
  });
  return { ...schedule, periods, sessions };
}
