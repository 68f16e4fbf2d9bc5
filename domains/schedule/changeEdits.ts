import { removeById, upsertById } from '@/core/collections';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  type IsoDate,
  listDates,
  toClockTime,
} from '@/core/dates';
import type { Course, Session } from '@/domains/course/schema';
import { getSessionTimes } from '@/domains/course/sessionTimes';

import { getClassDay, isScheduledOn } from './classDays';
import type { Occurrence } from './occurrences';
import type {
  Adjustment,
  Cancellation,
  ClassSlot,
  DaysOff,
  MakeUpDay,
  Schedule,
  ScheduleChange,
} from './schema';

/** The name by which the day off that `moveClassDay` added is recognised. */
const MOVED_DAY_NAME = 'Classes moved';
const MAX_WEEKEND_LENGTH = 2;

/** Changes with the same subject exclude each other. */
export function getChangeSubject(change: ScheduleChange): string {
  if ('sessionId' in change) return `class:${change.sessionId}:${change.date}`;
  return change.kind === 'makeUpDay' ? `makeUpDay:${change.date}` : change.id;
}

/** Adds or updates `change`, replacing an earlier change to the same class or make-up date. */
export function saveChange(schedule: Schedule, change: ScheduleChange): Schedule {
  const subject = getChangeSubject(change);
  const replaced = schedule.changes.find(
    (other) => other.id !== change.id && getChangeSubject(other) === subject,
  );
  const kept = replaced ? removeChange(schedule, replaced.id) : schedule;
  return { ...kept, changes: upsertById(kept.changes, [change]) };
}

function isMovedDay(change: ScheduleChange, date: IsoDate): boolean {
  return (
    change.kind === 'daysOff' &&
    change.name === MOVED_DAY_NAME &&
    change.date === date &&
    change.endDate === date
  );
}

/** A make-up day takes with it the day off that `moveClassDay` added, so that no class is lost. */
export function removeChange(schedule: Schedule, changeId: string): Schedule {
  const removed = schedule.changes.find(({ id }) => id === changeId);
  const changes = removeById(schedule.changes, changeId);
  if (removed?.kind !== 'makeUpDay') return { ...schedule, changes };

  const { sourceDate } = removed;
  const isStillMoved = changes.some(
    (change) => change.kind === 'makeUpDay' && change.sourceDate === sourceDate,
  );
  return {
    ...schedule,
    changes: isStillMoved ? changes : changes.filter((change) => !isMovedDay(change, sourceDate)),
  };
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

/** The change for the same class on `date`. A plain move to `date` is no longer a change. */
function transferClassChange(change: Cancellation | Adjustment, date: IsoDate): ScheduleChange[] {
  if (change.kind === 'cancellation' || change.newDate !== date) return [{ ...change, date }];
  const isPlainMove = change.start === null && change.classroom === null;
  return isPlainMove ? [] : [{ ...change, date, newDate: null }];
}

/**
 * Saves the make-up day, and takes its source date off so that the classes happen once. Their
 * cancellations and adjustments follow them. The source date must have its own classes.
 */
export function moveClassDay(
  schedule: Schedule,
  makeUpDay: MakeUpDay,
  daysOffId: string,
): Schedule {
  const { timetableId, date, sourceDate } = makeUpDay;
  const dayOff: DaysOff = {
    id: daysOffId,
    timetableId,
    kind: 'daysOff',
    name: MOVED_DAY_NAME,
    date: sourceDate,
    endDate: sourceDate,
    skipsWeeks: false,
  };
  const classChanges = schedule.changes
    .filter((change) => 'sessionId' in change)
    .filter((change) => change.date === sourceDate);
  const transferred = classChanges.flatMap((change) => transferClassChange(change, date));
  const remaining = classChanges.map(({ id }) => id).reduce(removeChange, schedule);
  return [makeUpDay, dayOff, ...transferred].reduce(saveChange, remaining);
}

/**
 * Only whole weeks lose their number, but students end a break on its last teaching day. This
 * adds the weekend that completes the last week, unless a session meets on it.
 */
export function completeLastWeek(schedule: Schedule, daysOff: DaysOff): DaysOff {
  const dayCount = countDaysBetween(daysOff.date, daysOff.endDate) + 1;
  const missingDayCount = DAYS_PER_WEEK - (dayCount % DAYS_PER_WEEK);
  if (!daysOff.skipsWeeks || missingDayCount > MAX_WEEKEND_LENGTH) return daysOff;

  const endDate = addDays(daysOff.endDate, missingDayCount);
  const weekdays = listDates({ start: addDays(daysOff.endDate, 1), end: endDate }).map(getWeekday);
  const hasClasses = schedule.sessions.some(({ weekday }) => weekdays.includes(weekday));
  return hasClasses ? daysOff : { ...daysOff, endDate };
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
