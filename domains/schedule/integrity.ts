import { indexById } from '@/core/collections';
import { MAX_ROW_COUNTS } from '@/core/limits';

import { getClassDay, isScheduledOn } from './classDays';
import type { Schedule } from './schema';

type RowKind = keyof typeof MAX_ROW_COUNTS;

const ROW_KIND_LABELS: Record<RowKind, string> = {
  periods: 'periods',
  courses: 'courses',
  sessions: 'class times',
  reminders: 'class reminders',
  items: 'events and reminders',
  changes: 'schedule changes',
};

/** A message for the student that names the first limit that `rows` exceed. */
export function findExceededLimit(rows: Record<RowKind, readonly unknown[]>): string | null {
  const kinds = Object.keys(MAX_ROW_COUNTS) as RowKind[];
  const kind = kinds.find((candidate) => rows[candidate].length > MAX_ROW_COUNTS[candidate]);
  if (!kind) return null;
  const limit = MAX_ROW_COUNTS[kind].toLocaleString('en');
  return `A timetable can hold at most ${limit} ${ROW_KIND_LABELS[kind]}.`;
}

/** Drops the changes whose class or course no longer exists. */
export function removeOrphanedChanges(schedule: Schedule): Schedule {
  if (schedule.changes.length === 0) return schedule;
  const sessionsById = indexById(schedule.sessions);
  const coursesById = indexById(schedule.courses);

  const changes = schedule.changes.filter((change) => {
    if ('courseId' in change) return coursesById.has(change.courseId);
    if (!('sessionId' in change)) return true;
    const session = sessionsById.get(change.sessionId);
    return session !== undefined && isScheduledOn(session, getClassDay(schedule, change.date));
  });
  return changes.length === schedule.changes.length ? schedule : { ...schedule, changes };
}
