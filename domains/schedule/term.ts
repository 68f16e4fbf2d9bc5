import { memoizeByIdentity } from '@/core/collections';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  DAYS_PER_WEEK,
  type IsoDate,
} from '@/core/dates';
import type { Timetable } from '@/domains/timetable/schema';

import type { ScheduleChange } from './schema';

/** The part of a schedule that decides its week numbers. */
export interface Term {
  timetable: Pick<Timetable, 'termStart' | 'weekCount'>;
  changes: readonly ScheduleChange[];
}

/** Days counted from the term start, which is day 0. */
interface DayInterval {
  firstDay: number;
  dayCount: number;
}

/** The whole weeks that get no week number, ascending and disjoint. */
const listSkippedIntervals = memoizeByIdentity(({ timetable, changes }: Term): DayInterval[] => {
  const breaks = changes
    .filter((change) => change.kind === 'daysOff')
    .filter(({ skipsWeeks }) => skipsWeeks)
    .sort((first, second) => (first.date < second.date ? -1 : 1));

  const intervals: DayInterval[] = [];
  let firstFreeDay = 0;
  for (const { date, endDate } of breaks) {
    const firstDay = Math.max(firstFreeDay, countDaysBetween(timetable.termStart, date));
    const length = countDaysBetween(timetable.termStart, endDate) + 1 - firstDay;
    if (length < DAYS_PER_WEEK) continue;
    const dayCount = length - (length % DAYS_PER_WEEK);
    intervals.push({ firstDay, dayCount });
    firstFreeDay = firstDay + dayCount;
  }
  return intervals;
});

/** The date of the `teachingDay`-th numbered day, counted from 0. */
function getTeachingDate(term: Term, teachingDay: number): IsoDate {
  let day = teachingDay;
  for (const { firstDay, dayCount } of listSkippedIntervals(term)) {
    if (day >= firstDay) day += dayCount;
  }
  return addDays(term.timetable.termStart, day);
}

/** Null before and after the term, and in a week that does not count. */
export function getWeekNumber(term: Term, date: IsoDate): number | null {
  const day = countDaysBetween(term.timetable.termStart, date);
  let teachingDay = day;
  for (const { firstDay, dayCount } of listSkippedIntervals(term)) {
    if (day < firstDay) break;
    if (day < firstDay + dayCount) return null;
    teachingDay -= dayCount;
  }
  const weekNumber = Math.floor(teachingDay / DAYS_PER_WEEK) + 1;
  return weekNumber >= 1 && weekNumber <= term.timetable.weekCount ? weekNumber : null;
}

export function getWeekRange(term: Term, weekNumber: number): DateRange {
  return {
    start: getTeachingDate(term, (weekNumber - 1) * DAYS_PER_WEEK),
    end: getTeachingDate(term, weekNumber * DAYS_PER_WEEK - 1),
  };
}

export function getTermRange(term: Term): DateRange {
  return { start: term.timetable.termStart, end: getWeekRange(term, term.timetable.weekCount).end };
}
