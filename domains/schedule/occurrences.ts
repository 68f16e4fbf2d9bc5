import { groupBy, indexById, memoizeByIdentity } from '@/core/collections';
import {
  addDays,
  compareTimeSpans,
  type DateRange,
  isInRange,
  type IsoDate,
  listDates,
  parseClockTime,
  type TimeSpan,
} from '@/core/dates';
import type { Course, Session } from '@/domains/course/schema';
import { getSessionTimes } from '@/domains/course/sessionTimes';
import { getPlace, type Place } from '@/domains/location/schema';

import { type ClassDay, getClassDay, isScheduledOn } from './classDays';
import type { Adjustment, Cancellation, ExtraClass, Schedule } from './schema';
import { getTermRange, getWeekNumber } from './term';

/** `movedAway` marks the slot that a class left for another date. */
export type OccurrenceVariant =
  'regular' | 'makeUp' | 'moved' | 'roomChanged' | 'extra' | 'cancelled' | 'movedAway';

/** One class on one date. Occurrences are derived from a schedule and never stored. */
export interface Occurrence extends TimeSpan {
  /** Unique in a list, and the same after the class is moved. */
  key: string;
  course: Course;
  /** Null for an extra class. */
  session: Session | null;
  /** The date before any move. */
  scheduledDate: IsoDate;
  /** The week of `scheduledDate`. Null for an extra class outside the term. */
  weekNumber: number | null;
  classroom: string | null;
  instructor: string | null;
  place: Place | null;
  variant: OccurrenceVariant;
  change: Cancellation | Adjustment | ExtraClass | null;
}

function getClassKey(sessionId: string, date: IsoDate): string {
  return `${sessionId}:${date}`;
}

const indexSchedule = memoizeByIdentity(({ courses, sessions, changes }: Schedule) => {
  const classChanges = changes.filter((change) => 'sessionId' in change);
  return {
    coursesById: indexById(courses),
    sessionsById: indexById(sessions),
    sessionsByWeekday: groupBy(sessions, (session) => session.weekday),
    changesByClass: new Map(
      classChanges.map((change) => [getClassKey(change.sessionId, change.date), change]),
    ),
    adjustments: changes.filter((change) => change.kind === 'adjustment'),
    extraClasses: changes.filter((change) => change.kind === 'extraClass'),
  };
});

function getCourse(schedule: Schedule, courseId: string): Course {
  const course = indexSchedule(schedule).coursesById.get(courseId);
  if (!course) throw new Error(`courseId "${courseId}" is not in the schedule`);
  return course;
}

function createRegularOccurrence(schedule: Schedule, session: Session, day: ClassDay): Occurrence {
  const course = getCourse(schedule, session.courseId);
  const { startMinute, endMinute } = getSessionTimes(session, schedule.periods);
  return {
    key: getClassKey(session.id, day.date),
    course,
    session,
    date: day.date,
    scheduledDate: day.date,
    weekNumber: day.weekNumber,
    startMinute,
    endMinute,
    classroom: session.classroom ?? course.classroom,
    instructor: session.instructor ?? course.instructor,
    place: getPlace(session) ?? getPlace(course),
    variant: day.makeUpDay ? 'makeUp' : 'regular',
    change: null,
  };
}

function isMovedToAnotherDate({ date, newDate }: Adjustment): boolean {
  return newDate !== null && newDate !== date;
}

function applyAdjustment(regular: Occurrence, change: Adjustment): Occurrence {
  return {
    ...regular,
    date: change.newDate ?? regular.date,
    startMinute: change.start === null ? regular.startMinute : parseClockTime(change.start),
    endMinute: change.end === null ? regular.endMinute : parseClockTime(change.end),
    classroom: change.classroom ?? regular.classroom,
    variant: isMovedToAnotherDate(change) || change.start !== null ? 'moved' : 'roomChanged',
    change,
  };
}

function listScheduledOccurrences(schedule: Schedule, date: IsoDate): Occurrence[] {
  const day = getClassDay(schedule, date);
  if (day.daysOff) return [];
  const { sessionsByWeekday, changesByClass } = indexSchedule(schedule);
  const sessions = sessionsByWeekday.get(day.weekday) ?? [];

  return sessions
    .filter((session) => isScheduledOn(session, day))
    .map((session): Occurrence => {
      const regular = createRegularOccurrence(schedule, session, day);
      const change = changesByClass.get(regular.key);
      if (!change) return regular;
      if (change.kind === 'cancellation') return { ...regular, variant: 'cancelled', change };
      if (!isMovedToAnotherDate(change)) return applyAdjustment(regular, change);
      return { ...regular, key: `${regular.key}:movedAway`, variant: 'movedAway', change };
    });
}

/** A class that was moved to another date takes place even if either date is a day off. */
function listMovedOccurrences(schedule: Schedule, range: DateRange): Occurrence[] {
  const { adjustments, sessionsById } = indexSchedule(schedule);
  return adjustments
    .filter(
      (change) => isMovedToAnotherDate(change) && isInRange(change.newDate ?? change.date, range),
    )
    .flatMap((change) => {
      const session = sessionsById.get(change.sessionId);
      const day = getClassDay(schedule, change.date);
      if (!session || !isScheduledOn(session, day)) return [];
      return applyAdjustment(createRegularOccurrence(schedule, session, day), change);
    });
}

function createExtraOccurrence(schedule: Schedule, change: ExtraClass): Occurrence {
  const course = getCourse(schedule, change.courseId);
  return {
    key: change.id,
    course,
    session: null,
    date: change.date,
    scheduledDate: change.date,
    weekNumber: getWeekNumber(schedule, change.date),
    startMinute: parseClockTime(change.start),
    endMinute: parseClockTime(change.end),
    classroom: change.classroom ?? course.classroom,
    instructor: course.instructor,
    place: getPlace(course),
    variant: 'extra',
    change,
  };
}

export function isTakingPlace({ variant }: Occurrence): boolean {
  return variant !== 'cancelled' && variant !== 'movedAway';
}

/** The term, and the make-up days outside it: the only dates on which a session can fall. */
function listCandidateDates(schedule: Schedule, range: DateRange): IsoDate[] {
  const term = getTermRange(schedule);
  const termDates = listDates({
    start: range.start > term.start ? range.start : term.start,
    end: range.end < term.end ? range.end : term.end,
  });
  const makeUpDates = schedule.changes
    .filter(
      ({ kind, date }) => kind === 'makeUpDay' && isInRange(date, range) && !isInRange(date, term),
    )
    .map(({ date }) => date);
  return [...termDates, ...makeUpDates];
}

/** Selects every class of a schedule, including those moved or added outside its term. */
export const ALL_DATES: DateRange = { start: '1970-01-01', end: '2199-12-31' };

/**
 * The classes that take place in `range`, in time order, with every change applied.
 * `includeCancelled` adds the slots of cancelled and moved classes, for display.
 */
export function listOccurrences(
  schedule: Schedule,
  range: DateRange,
  { includeCancelled = false } = {},
): Occurrence[] {
  const extraOccurrences = indexSchedule(schedule)
    .extraClasses.filter(({ date }) => isInRange(date, range))
    .map((change) => createExtraOccurrence(schedule, change));

  return listCandidateDates(schedule, range)
    .flatMap((date) => listScheduledOccurrences(schedule, date))
    .filter((occurrence) => includeCancelled || isTakingPlace(occurrence))
    .concat(listMovedOccurrences(schedule, range), extraOccurrences)
    .sort(compareTimeSpans);
}

/** The first class on or after `date` that satisfies `matches`. */
export function findFirstOccurrence(
  schedule: Schedule,
  date: IsoDate,
  matches: (occurrence: Occurrence) => boolean = () => true,
): Occurrence | null {
  // The match is nearly always within a fortnight, which spares expanding the rest of the term.
  const nearEnd = addDays(date, 14);
  return (
    listOccurrences(schedule, { start: date, end: nearEnd }).find(matches) ??
    listOccurrences(schedule, { start: addDays(nearEnd, 1), end: ALL_DATES.end }).find(matches) ??
    null
  );
}

/** The classes of one course in `range`. It expands no session of another course. */
export function listCourseOccurrences(
  schedule: Schedule,
  courseId: string,
  range: DateRange,
  { includeCancelled = false } = {},
): Occurrence[] {
  const sessions = schedule.sessions.filter((session) => session.courseId === courseId);
  return listOccurrences({ ...schedule, sessions }, range, { includeCancelled }).filter(
    ({ course }) => course.id === courseId,
  );
}
