import { groupBy, indexById } from '@/core/collections';
import { MAX_REMINDERS_PER_COURSE } from '@/core/limits';
import { findSessionIssue } from '@/domains/course/schema';
import { getChangeSubject } from '@/domains/schedule/changeEdits';
import type { Schedule } from '@/domains/schedule/schema';
import { findPeriodIssue } from '@/domains/timetable/schema';

import { describeRow, type RowKind } from './wording';

const ROW_KINDS: RowKind[] = ['periods', 'courses', 'sessions', 'reminders', 'items', 'changes'];

/** The index of the first key that repeats an earlier one, or -1. */
function findDuplicateIndex(keys: readonly string[]): number {
  const seenKeys = new Set<string>();
  return keys.findIndex((key) => {
    const isDuplicate = seenKeys.has(key);
    seenKeys.add(key);
    return isDuplicate;
  });
}

function findDuplicateId(schedule: Schedule): string | undefined {
  for (const kind of ROW_KINDS) {
    const rowIndex = findDuplicateIndex(schedule[kind].map(({ id }) => id));
    if (rowIndex >= 0) {
      return `${describeRow(schedule, kind, rowIndex)} has the same id as an earlier entry.`;
    }
  }
}

function findPeriodProblem({ periods }: Schedule): string | undefined {
  if (periods.length === 0) return 'The timetable has no periods.';
  if (periods.some(({ index }, offset) => index !== offset + 1)) {
    return `The periods aren’t numbered 1 to ${periods.length}.`;
  }
  const issue = findPeriodIssue(periods);
  return issue ? `${issue.message}.` : undefined;
}

function findMissingReference(schedule: Schedule): string | undefined {
  const coursesById = indexById(schedule.courses);
  const sessionsById = indexById(schedule.sessions);
  for (const kind of ROW_KINDS) {
    for (const [rowIndex, row] of schedule[kind].entries()) {
      if ('courseId' in row && row.courseId !== null && !coursesById.has(row.courseId)) {
        return `${describeRow(schedule, kind, rowIndex)} belongs to a course that isn’t in the file.`;
      }
      if ('sessionId' in row && !sessionsById.has(row.sessionId)) {
        return `${describeRow(schedule, kind, rowIndex)} belongs to a class that isn’t in the file.`;
      }
    }
  }
}

function findSessionProblem(schedule: Schedule): string | undefined {
  const bounds = { periodCount: schedule.periods.length, weekCount: schedule.timetable.weekCount };
  for (const [rowIndex, session] of schedule.sessions.entries()) {
    const issue = findSessionIssue(session, bounds);
    if (!issue) continue;
    const limit = issue.field === 'weeks' ? 'week' : 'period';
    return `${describeRow(schedule, 'sessions', rowIndex)} runs past the last ${limit}. ${issue.message}.`;
  }
}

function findReminderProblem({ courses, reminders }: Schedule): string | undefined {
  for (const [courseId, courseReminders] of groupBy(reminders, (reminder) => reminder.courseId)) {
    if (courseReminders.length <= MAX_REMINDERS_PER_COURSE) continue;
    const course = courses.find(({ id }) => id === courseId);
    const subject = course ? `“${course.name}”` : 'The timetable';
    return `${subject} has more than ${MAX_REMINDERS_PER_COURSE} class reminders.`;
  }
}

function findChangeConflict({ changes }: Schedule): string | undefined {
  const change = changes[findDuplicateIndex(changes.map(getChangeSubject))];
  if (!change) return;
  const subject = change.kind === 'makeUpDay' ? 'The make-up day' : 'A class';
  return `${subject} on ${change.date} has two changes that conflict.`;
}

/** A message for the student about the first rule between rows that `schedule` breaks. */
export function findInconsistency(schedule: Schedule): string | undefined {
  return (
    findDuplicateId(schedule) ??
    findPeriodProblem(schedule) ??
    findMissingReference(schedule) ??
    findSessionProblem(schedule) ??
    findReminderProblem(schedule) ??
    findChangeConflict(schedule)
  );
}
