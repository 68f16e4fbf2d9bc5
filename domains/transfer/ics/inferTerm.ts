import { getWeekStart, type IsoDate } from '@/core/dates';
import { MAX_WEEK_COUNT } from '@/core/limits';
import type { Timetable } from '@/domains/timetable/schema';

import {
  getWallDate,
  getWallWeekday,
  MINUTES_PER_WEEK,
  toWallTime,
  type WallTime,
} from './wallTime';

export type InferredTerm = Pick<Timetable, 'termStart' | 'weekCount' | 'firstWeekday'>;

const MONDAY = 1;
const FRIDAY = 5;
const SUNDAY = 7;
/** This many weeks without a class separate two terms. */
const MIN_BREAK_WEEK_COUNT = 2;
/** A term that began longer ago than this would leave too few weeks for what is to come. */
const MAX_PAST_WEEK_COUNT = MAX_WEEK_COUNT / 2;

/** Counts whole weeks from the midnight that begins `firstDate`: negative for an earlier time. */
export function createWeekCounter(firstDate: IsoDate): (time: WallTime) => number {
  const origin = toWallTime(firstDate);
  return (time) => Math.floor((time - origin) / MINUTES_PER_WEEK);
}

/** `weeks` are the ascending weeks that have a class, where 0 is the current week. */
function chooseFirstWeek(weeks: readonly number[]): number {
  const lastWeek = weeks.at(-1) ?? 0;
  const nextWeek = weeks.find((week) => week >= 0) ?? lastWeek;
  const earliestToReachEnd = lastWeek - MAX_WEEK_COUNT + 1;
  const earliestWeek = Math.min(nextWeek - MAX_PAST_WEEK_COUNT, earliestToReachEnd);

  const beginsTerm = (week: number, index: number) =>
    week - (weeks[index - 1] ?? -Infinity) > MIN_BREAK_WEEK_COUNT;
  return (
    weeks.filter(beginsTerm).find((week) => week >= earliestWeek && week <= nextWeek) ??
    weeks.find((week) => week >= Math.min(nextWeek, earliestToReachEnd)) ??
    0
  );
}

/** The weeks that hold all of `starts`, or if they are too many, the current or the next term. */
export function inferTerm(starts: readonly WallTime[], today: WallTime): InferredTerm {
  const weekdays = new Set(starts.map(getWallWeekday));
  const firstWeekday = weekdays.has(SUNDAY) && !weekdays.has(FRIDAY) ? SUNDAY : MONDAY;
  const currentWeekStart = getWeekStart(getWallDate(today), firstWeekday);
  const weeks = [...new Set(starts.map(createWeekCounter(currentWeekStart)))].sort(
    (first, second) => first - second,
  );

  const firstWeek = chooseFirstWeek(weeks);
  const lastWeek = weeks.filter((week) => week < firstWeek + MAX_WEEK_COUNT).at(-1) ?? firstWeek;
  return {
    termStart: getWallDate(toWallTime(currentWeekStart) + firstWeek * MINUTES_PER_WEEK),
    weekCount: lastWeek - firstWeek + 1,
    firstWeekday,
  };
}
