import { indexById, removeById, upsertById } from '@/core/collections';
import { getPlace, NO_PLACE } from '@/domains/location/schema';
import { removeOrphanedChanges } from '@/domains/schedule/integrity';
import type { Schedule } from '@/domains/schedule/schema';

import type { CourseDraft } from './draft';
import type { Course } from './schema';

/** Makes `updates` the course's only rows. A row that stays keeps its position. */
function replaceCourseRows<Row extends { id: string; courseId: string | null }>(
  rows: readonly Row[],
  courseId: string,
  updates: readonly Row[],
): Row[] {
  const updatesById = indexById(updates);
  const keptRows = rows.filter((row) => row.courseId !== courseId || updatesById.has(row.id));
  return upsertById(keptRows, updates);
}

/** Adds the course, or replaces the one that has its id. */
export function saveCourse(
  schedule: Schedule,
  { course, sessions, reminders }: CourseDraft,
): Schedule {
  const owner = { timetableId: course.timetableId, courseId: course.id };
  return {
    ...schedule,
    courses: upsertById(schedule.courses, [course]),
    sessions: replaceCourseRows(schedule.sessions, course.id, sessions),
    reminders: replaceCourseRows(
      schedule.reminders,
      course.id,
      reminders.map((reminder) => ({ ...reminder, ...owner })),
    ),
  };
}

/** Gives the draft's sessions to `target`. They keep the draft's room, instructor and location. */
export function addSessionsToCourse(
  schedule: Schedule,
  target: Course,
  { course, sessions }: CourseDraft,
): Schedule {
  const classroom = course.classroom === target.classroom ? null : course.classroom;
  const instructor = course.instructor === target.instructor ? null : course.instructor;
  const addedSessions = sessions.map((session) => ({
    ...session,
    courseId: target.id,
    classroom: session.classroom ?? classroom,
    instructor: session.instructor ?? instructor,
    ...(getPlace(session) ?? getPlace(course) ?? NO_PLACE),
  }));
  return { ...schedule, sessions: [...schedule.sessions, ...addedSessions] };
}

/** Deletes the course with its sessions, reminders and changes. Its items stay. */
export function deleteCourse(schedule: Schedule, courseId: string): Schedule {
  return removeOrphanedChanges({
    ...schedule,
    courses: removeById(schedule.courses, courseId),
    sessions: replaceCourseRows(schedule.sessions, courseId, []),
    reminders: replaceCourseRows(schedule.reminders, courseId, []),
    items: schedule.items.map((item) =>
      item.courseId === courseId ? { ...item, courseId: null } : item,
    ),
  });
}
