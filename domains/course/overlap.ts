import { groupBy, indexById } from '@/core/collections';
import { formatList } from '@/core/text';
import type { Schedule } from '@/domains/schedule/schema';

import type { Course, Session } from './schema';
import { getSessionTimes, hasOverlap } from './sessionTimes';
import { describeWeeks, findWeekPattern } from './weeks';

const MAX_LISTED_COUNT = 3;

export interface Overlap {
  /** Null for another session of the same course. */
  course: Course | null;
  weeks: number[];
}

/** What `session` overlaps: the other courses, and the unsaved `courseSessions` of its own. */
export function listOverlaps(
  schedule: Schedule,
  session: Session,
  courseSessions: readonly Session[],
): Overlap[] {
  const times = getSessionTimes(session, schedule.periods);
  if (times.endMinute <= times.startMinute) return [];

  const concurrentSessions = [
    ...courseSessions.filter(({ id }) => id !== session.id),
    ...schedule.sessions.filter(({ courseId }) => courseId !== session.courseId),
  ].filter(
    (other) =>
      other.weekday === session.weekday &&
      hasOverlap(times, getSessionTimes(other, schedule.periods)),
  );
  const coursesById = indexById(schedule.courses);

  return [...groupBy(concurrentSessions, ({ courseId }) => courseId)]
    .map(([courseId, others]) => ({
      course: courseId === session.courseId ? null : (coursesById.get(courseId) ?? null),
      weeks: session.weeks.filter((week) => others.some(({ weeks }) => weeks.includes(week))),
    }))
    .filter(({ weeks }) => weeks.length > 0);
}

/** "Overlaps Spanish II in weeks 1 and 3" */
export function describeOverlaps(overlaps: readonly Overlap[], weekCount: number): string {
  const overlapsByWeeks = groupBy(overlaps, ({ weeks }) => {
    const preposition = findWeekPattern(weeks, weekCount) === 'every' ? '' : 'in ';
    return preposition + describeWeeks(weeks, weekCount).toLowerCase();
  });
  const phrases = [...overlapsByWeeks].map(([weeksText, group]) => {
    const names = group.map(({ course }) => course?.name ?? 'another time of this course');
    return `${formatList(names, MAX_LISTED_COUNT)} ${weeksText}`;
  });
  return `Overlaps ${formatList(phrases, MAX_LISTED_COUNT)}`;
}
