import type { IsoDate } from '@/core/dates';
import type { Formatter } from '@/core/format';
import { formatCount, formatList, joinDetails } from '@/core/text';
import type { Course } from '@/domains/course/schema';
import type { Schedule } from '@/domains/schedule/schema';
import { getTermRange, getWeekNumber, type Term } from '@/domains/schedule/term';

import { getPeriodEnd, getPeriodStart, type PeriodTimes, type Timetable } from './schema';

const MAX_NAMED_COURSES = 8;

/** "08:00–08:45" */
export function formatPeriodTimes(first: PeriodTimes, formatter: Formatter, last = first): string {
  return formatter.formatTimeRange({
    startMinute: getPeriodStart(first),
    endMinute: getPeriodEnd(last),
  });
}

/** "9 periods of 50 min · 09:00–17:50" */
export function summarizePeriods(periods: readonly PeriodTimes[], formatter: Formatter): string {
  const [first] = periods;
  if (!first) return 'No periods';
  const count = formatCount(periods.length, 'period');
  const hasOneDuration = periods.every(({ durationMin }) => durationMin === first.durationMin);
  return joinDetails(
    hasOneDuration ? `${count} of ${first.durationMin} min` : count,
    formatPeriodTimes(first, formatter, periods.at(-1)),
  );
}

/** "16 weeks from Mon 7 Sept 2026" */
export function describeTerm({ weekCount, termStart }: Timetable, formatter: Formatter): string {
  return `${formatCount(weekCount, 'week')} from ${formatter.formatDate(termStart, 'withYear')}`;
}

/** "Today is in week 6", or why it is in none. */
export function describeTermProgress(term: Term, today: IsoDate): string {
  const weekNumber = getWeekNumber(term, today);
  if (weekNumber !== null) return `Today is in week ${weekNumber}`;
  const { start, end } = getTermRange(term);
  if (today < start) return 'The term has not started yet';
  return today > end ? 'The term is over' : 'Today is in a break';
}

/** "3 courses, 2 class reminders and 1 schedule change", or an empty string. */
export function describeContents({ courses, reminders, items, changes }: Schedule): string {
  const counts: [rows: readonly unknown[], singular: string, plural?: string][] = [
    [courses, 'course'],
    [reminders, 'class reminder'],
    [items, 'event or reminder', 'events and reminders'],
    [changes, 'schedule change'],
  ];
  return formatList(
    counts
      .filter(([rows]) => rows.length > 0)
      .map(([rows, singular, plural]) => formatCount(rows.length, singular, plural)),
  );
}

/** "Math uses" or "Math and Physics use" */
export function describeBlockingCourses(courses: readonly Course[]): string {
  const names = formatList(
    courses.map(({ name }) => name),
    MAX_NAMED_COURSES,
  );
  return `${names} ${courses.length === 1 ? 'uses' : 'use'}`;
}
