import { z } from 'zod';

import { type Reminder, reminderSchema } from '@/domains/reminder/schema';
import type { Schedule } from '@/domains/schedule/schema';

import { createCourse, createSession } from './defaults';
import { type Course, courseSchema, findSessionIssue, type Session, sessionSchema } from './schema';
import { createPeriodTiming, type Slot } from './slots';
import { listPatternWeeks } from './weeks';

/** A course with the rows that the editor saves with it. */
export interface CourseDraft {
  course: Course;
  sessions: Session[];
  reminders: Omit<Reminder, 'timetableId' | 'courseId'>[];
}

export function createCourseDraftSchema({ periods, timetable }: Schedule) {
  const bounds = { periodCount: periods.length, weekCount: timetable.weekCount };
  const boundedSessionSchema = sessionSchema.superRefine((session, context) => {
    const issue = findSessionIssue(session, bounds);
    if (issue) context.addIssue({ code: 'custom', path: [issue.field], message: issue.message });
  });
  const schema = z.object({
    course: courseSchema,
    sessions: z.array(boundedSessionSchema).min(1, 'Add at least one class time'),
    reminders: z.array(reminderSchema.omit({ timetableId: true, courseId: true })),
  });
  // The entity schemas accept missing fields. This narrows their input type to the form's values.
  return z.transform((draft: CourseDraft): z.input<typeof schema> => draft).pipe(schema);
}

/** An unnamed course that meets in `slot` every week. */
export function createCourseDraft(
  schedule: Schedule,
  slot: Slot,
  generateId: () => string,
): CourseDraft {
  const { id: timetableId, weekCount } = schedule.timetable;
  const course = createCourse({ id: generateId(), timetableId, name: '' }, schedule.courses);
  const weeks = listPatternWeeks('every', weekCount);
  const session = createSession({ id: generateId(), courseId: course.id, weeks, ...slot });
  return { course, sessions: [session], reminders: [] };
}

/**
 * A further session of a course that has `sessions`. It takes the times and weeks of one that
 * starts in the same period, or else the length and weeks of the last.
 */
export function createNextSession(
  { periods, timetable }: Schedule,
  sessions: readonly Session[],
  fields: Pick<Session, 'id' | 'courseId' | 'weekday' | 'startPeriod'>,
): Session {
  const sameStart = sessions.find(({ startPeriod }) => startPeriod === fields.startPeriod);
  const template = sameStart ?? sessions.at(-1);
  return createSession({
    ...fields,
    ...createPeriodTiming(fields.startPeriod, template?.periodCount ?? 1, periods),
    customStart: sameStart?.customStart ?? null,
    customEnd: sameStart?.customEnd ?? null,
    weeks: template?.weeks ?? listPatternWeeks('every', timetable.weekCount),
  });
}

export function findCourseDraft(schedule: Schedule, courseId: string): CourseDraft | null {
  const course = schedule.courses.find(({ id }) => id === courseId);
  if (!course) return null;
  return {
    course,
    sessions: schedule.sessions.filter((session) => session.courseId === courseId),
    reminders: schedule.reminders
      .filter((reminder) => reminder.courseId === courseId)
      .map(({ id, minutesBefore, style, enabled }) => ({ id, minutesBefore, style, enabled })),
  };
}
