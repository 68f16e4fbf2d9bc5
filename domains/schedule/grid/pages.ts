import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getWeekday,
  getWeekStart,
  isInRange,
  type IsoDate,
  listDates,
} from '@/core/dates';
import type { DayMode } from '@/domains/settings/schema';

import type { Schedule } from '../schema';
import { getTermRange, getWeekNumber, getWeekRange, type Term } from '../term';

const FRIDAY = 5;
const SATURDAY = 6;
const SUNDAY = 7;

export interface GridPage {
  /** Includes the days that 5-day mode hides. */
  range: DateRange;
  /** One for each column. */
  dates: IsoDate[];
}

function listWeekendDays({ timetable, sessions }: Schedule): number[] {
  const hasClassesOn = (weekday: number) => sessions.some((session) => session.weekday === weekday);
  const isSundayToThursday =
    timetable.firstWeekday === SUNDAY && hasClassesOn(SUNDAY) && !hasClassesOn(FRIDAY);
  return isSundayToThursday ? [FRIDAY, SATURDAY] : [SATURDAY, SUNDAY];
}

/** The page that is `pageOffset` pages after the one for `date`. A 3-day page starts at `date`. */
export function getGridPage(
  schedule: Schedule,
  dayMode: DayMode,
  date: IsoDate,
  pageOffset = 0,
): GridPage {
  const dayCount = dayMode === 3 ? dayMode : DAYS_PER_WEEK;
  const origin = dayMode === 3 ? date : getWeekStart(date, schedule.timetable.firstWeekday);
  const start = addDays(origin, pageOffset * dayCount);
  const range = { start, end: addDays(start, dayCount - 1) };
  const hiddenWeekdays = dayMode === 5 ? listWeekendDays(schedule) : [];
  return {
    range,
    dates: listDates(range).filter((day) => !hiddenWeekdays.includes(getWeekday(day))),
  };
}

/** The week numbers of the page's columns, ascending. Empty outside the term. */
export function listPageWeeks(term: Term, { dates }: GridPage): number[] {
  const weekNumbers = dates.map((date) => getWeekNumber(term, date));
  return [...new Set(weekNumbers.filter((weekNumber) => weekNumber !== null))];
}

/** "Week 3", "Weeks 3–4", "Week off" or "Not in term" */
export function formatPageTitle(term: Term, page: GridPage): string {
  const weekNumbers = listPageWeeks(term, page);
  if (weekNumbers.length > 1) return `Weeks ${weekNumbers.join('–')}`;
  if (weekNumbers.length === 1) return `Week ${weekNumbers.join()}`;
  const termRange = getTermRange(term);
  return page.dates.some((date) => isInRange(date, termRange)) ? 'Week off' : 'Not in term';
}

/** The date whose page best shows a week, also when the week starts on a day that is hidden. */
export function getWeekOrigin(schedule: Schedule, dayMode: DayMode, weekNumber: number): IsoDate {
  const range = getWeekRange(schedule, weekNumber);
  const { dates } = getGridPage(schedule, dayMode, range.start);
  return dates.some((date) => isInRange(date, range)) ? range.start : range.end;
}
