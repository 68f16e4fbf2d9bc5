import { formatCount, formatList } from '@/core/text';
import type { Schedule } from '@/domains/schedule/schema';

import { deleteCourse } from './edits';
import type { SessionTiming } from './sessionTimes';

/** "Period 3" or "Periods 5–7" */
export function describePeriods({ startPeriod, periodCount }: SessionTiming): string {
  if (periodCount === 1) return `Period ${startPeriod}`;
  return `Periods ${startPeriod}–${startPeriod + periodCount - 1}`;
}

const DELETED_ROW_NAMES = [
  ['sessions', 'class time'],
  ['reminders', 'reminder'],
  ['changes', 'schedule change'],
] as const;

/** Names what deleting the course removes and what it keeps. */
export function describeCourseDeletion(schedule: Schedule, courseId: string): string {
  const remaining = deleteCourse(schedule, courseId);
  const deletedRows = DELETED_ROW_NAMES.flatMap(([kind, name]) => {
    const rowCount = schedule[kind].length - remaining[kind].length;
    return rowCount > 0 ? formatCount(rowCount, name) : [];
  });
  const deletion =
    deletedRows.length > 0
      ? `This deletes the course with its ${formatList(deletedRows)}.`
      : 'This deletes the course.';
  const hasItems = schedule.items.some((item) => item.courseId === courseId);
  return hasItems ? `${deletion} Its exams, homework and other events stay.` : deletion;
}
