import { memoizeByIdentity } from '@/core/collections';
import { getWeekday, type IsoDate } from '@/core/dates';
import type { Session } from '@/domains/course/schema';

import type { DaysOff, MakeUpDay, Schedule } from './schema';
import { getWeekNumber } from './term';

/** Which classes a date has. */
export interface ClassDay {
  date: IsoDate;
  /** On a make-up day, `weekday` and `weekNumber` are those of its source date. */
  weekday: number;
  weekNumber: number | null;
  makeUpDay: MakeUpDay | null;
  /** Null on a make-up day, which is taught even within days off. */
  daysOff: DaysOff | null;
}

const indexDayChanges = memoizeByIdentity((changes: Schedule['changes']) => ({
  allDaysOff: changes.filter((change) => change.kind === 'daysOff'),
  makeUpDaysByDate: new Map(
    changes.filter((change) => change.kind === 'makeUpDay').map((day) => [day.date, day]),
  ),
}));

export function getClassDay(schedule: Schedule, date: IsoDate): ClassDay {
  const { allDaysOff, makeUpDaysByDate } = indexDayChanges(schedule.changes);
  const makeUpDay = makeUpDaysByDate.get(date) ?? null;
  const taughtDate = makeUpDay?.sourceDate ?? date;
  const daysOff = allDaysOff.find((range) => range.date <= date && date <= range.endDate) ?? null;
  return {
    date,
    weekday: getWeekday(taughtDate),
    weekNumber: getWeekNumber(schedule, taughtDate),
    makeUpDay,
    daysOff: makeUpDay ? null : daysOff,
  };
}

/** False for days off, and for a make-up day, which has the classes of another date. */
export function hasOwnClasses(schedule: Schedule, date: IsoDate): boolean {
  const { daysOff, makeUpDay } = getClassDay(schedule, date);
  return daysOff === null && makeUpDay === null;
}

/** Whether the session's pattern falls on the day, days off aside. */
export function isScheduledOn(session: Session, { weekday, weekNumber }: ClassDay): boolean {
  return session.weekday === weekday && weekNumber !== null && session.weeks.includes(weekNumber);
}
