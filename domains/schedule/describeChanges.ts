import { indexById } from '@/core/collections';
import { type IsoDate, parseClockTime } from '@/core/dates';
import type { Formatter } from '@/core/format';
import { joinDetails } from '@/core/text';
import type { Course } from '@/domains/course/schema';

import type { Adjustment, ExtraClass, Schedule, ScheduleChange } from './schema';

export interface ChangeSummary {
  change: ScheduleChange;
  course: Course | null;
  title: string;
  details: string;
  /** The last date that the change affects. */
  lastDate: IsoDate;
}

function formatOwnTimes(
  { start, end }: Adjustment | ExtraClass,
  formatter: Formatter,
): string | null {
  if (start === null || end === null) return null;
  return formatter.formatTimeRange({
    startMinute: parseClockTime(start),
    endMinute: parseClockTime(end),
  });
}

/** "Moved to Tue 19 Jan, 10:00–11:00, Lab 2" or "Moved to Lab 2" */
export function describeAdjustment(change: Adjustment, formatter: Formatter): string {
  const date = change.newDate && formatter.formatDate(change.newDate);
  const parts = [date, formatOwnTimes(change, formatter), change.classroom];
  return `Moved to ${parts.filter(Boolean).join(', ')}`;
}

function describeChange(change: ScheduleChange, formatter: Formatter): string {
  const date = formatter.formatDate(change.date);
  switch (change.kind) {
    case 'daysOff':
      return joinDetails(
        formatter.formatDateRange({ start: change.date, end: change.endDate }),
        change.skipsWeeks ? 'Not a teaching week' : 'No classes',
      );
    case 'makeUpDay':
      return joinDetails(date, `Classes of ${formatter.formatDate(change.sourceDate)}`);
    case 'cancellation':
      return joinDetails(date, 'Cancelled');
    case 'adjustment':
      return joinDetails(date, describeAdjustment(change, formatter));
    case 'extraClass':
      return joinDetails(date, 'Extra class', formatOwnTimes(change, formatter), change.classroom);
  }
}

function getLastDate(change: ScheduleChange): IsoDate {
  if (change.kind === 'daysOff') return change.endDate;
  const newDate = change.kind === 'adjustment' ? change.newDate : null;
  return newDate !== null && newDate > change.date ? newDate : change.date;
}

/** In date order. */
export function listChangeSummaries(schedule: Schedule, formatter: Formatter): ChangeSummary[] {
  const coursesById = indexById(schedule.courses);
  const sessionsById = indexById(schedule.sessions);

  function findCourse(change: ScheduleChange): Course | null {
    if ('courseId' in change) return coursesById.get(change.courseId) ?? null;
    const session = 'sessionId' in change ? sessionsById.get(change.sessionId) : undefined;
    return (session && coursesById.get(session.courseId)) ?? null;
  }

  return schedule.changes
    .map((change) => {
      const course = findCourse(change);
      return {
        change,
        course,
        title: course?.name ?? (change.kind === 'daysOff' ? change.name : 'Make-up day'),
        details: describeChange(change, formatter),
        lastDate: getLastDate(change),
      };
    })
    .sort(
      ({ change: first }, { change: second }) =>
        Number(first.date > second.date) - Number(first.date < second.date),
    );
}
