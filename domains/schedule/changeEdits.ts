import { removeById, upsertById } from '@/core/collections';
import { type IsoDate, toClockTime } from '@/core/dates';
import type { Course, Session } from '@/domains/course/schema';
import { getSessionTimes } from '@/domains/course/sessionTimes';

import { getClassDay, isScheduledOn } from './classDays';
import type { Occurrence } from './occurrences';
import type { Adjustment, ClassSlot, MakeUpDay, Schedule, ScheduleChange } from './schema';

/** Changes with the same subject exclude each other. */
function getSubject(change: ScheduleChange): string {
  if ('sessionId' in change) return `class:${change.sessionId}:${change.date}`;
  return change.kind === 'makeUpDay' ? `makeUpDay:${change.date}` : change.id;
}

/** Adds or updates `change`, replacing an earlier change to the same class or make-up date. */
export function saveChange(schedule: Schedule, change: ScheduleChange): Schedule {
  const subject = getSubject(change);
  const kept = schedule.changes.filter(
    (other) => other.id === change.id || getSubject(other) !== subject,
  );
  return { ...schedule, changes: upsertById(kept, [change]) };
}

export function removeChange(schedule: Schedule, changeId: string): Schedule {
  return { ...schedule, changes: removeById(schedule.changes, changeId) };
}

/** An extra class has no usual slot to mark as cancelled, so it is removed. */
export function cancelOccurrence(
  schedule: Schedule,
  occurrence: Occurrence,
  changeId: string,
): Schedule {
  if (!occurrence.session) return removeChange(schedule, occurrence.key);
  return saveChange(schedule, {
    id: changeId,
    timetableId: schedule.timetable.id,
    kind: 'cancellation',
    sessionId: occurrence.session.id,
    date: occurrence.scheduledDate,
  });
}

/** Saves the make-up day, and takes its source date off so that the classes happen once. */
export function moveClassDay(
  schedule: Schedule,
  makeUpDay: MakeUpDay,
  daysOffId: string,
): Schedule {
  return saveChange(saveChange(schedule, makeUpDay), {
    id: daysOffId,
    timetableId: makeUpDay.timetableId,
    kind: 'daysOff',
    name: 'Classes moved',
    date: makeUpDay.sourceDate,
    endDate: makeUpDay.sourceDate,
    skipsWeeks: false,
  });
}

/** One class of a session, with the slot that the timetable gives it and the slot it has now. */
export interface ScheduledClass {
  course: Course;
  session: Session;
  usualSlot: ClassSlot;
  currentSlot: ClassSlot;
}

export function findScheduledClass(
  schedule: Schedule,
  sessionId: string,
  date: IsoDate,
): ScheduledClass | null {
  const session = schedule.sessions.find(({ id }) => id === sessionId);
  const course = schedule.courses.find(({ id }) => id === session?.courseId);
  if (!session || !course || !isScheduledOn(session, getClassDay(schedule, date))) return null;

  const { startMinute, endMinute } = getSessionTimes(session, schedule.periods);
  const usualSlot = {
    date,
    start: toClockTime(startMinute),
    end: toClockTime(endMinute),
    classroom: session.classroom ?? course.classroom,
  };
  const adjustment = schedule.changes
    .filter((change) => change.kind === 'adjustment')
    .find((change) => change.sessionId === sessionId && change.date === date);
  const currentSlot = {
    date: adjustment?.newDate ?? date,
    start: adjustment?.start ?? usualSlot.start,
    end: adjustment?.end ?? usualSlot.end,
    classroom: adjustment?.classroom ?? null,
  };
  return { course, session, usualSlot, currentSlot };
}

/** Stores only what differs from the usual slot, so the rest follows later edits of the course. */
export function adjustClass(
  schedule: Schedule,
  { session, usualSlot }: ScheduledClass,
  slot: ClassSlot,
  changeId: string,
): Schedule {
  const hasOwnTimes = slot.start !== usualSlot.start || slot.end !== usualSlot.end;
  const adjustment: Adjustment = {
    id: changeId,
    timetableId: schedule.timetable.id,
    kind: 'adjustment',
    sessionId: session.id,
    date: usualSlot.date,
    newDate: slot.date === usualSlot.date ? null : slot.date,
    start: hasOwnTimes ? slot.start : null,
    end: hasOwnTimes ? slot.end : null,
    classroom: slot.classroom === usualSlot.classroom ? null : slot.classroom,
  };
  const adjusted = saveChange(schedule, adjustment);
  const isUsual = adjustment.newDate === null && !hasOwnTimes && adjustment.classroom === null;
  return isUsual ? removeChange(adjusted, changeId) : adjusted;
}
