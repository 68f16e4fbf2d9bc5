import { MAX_NAME_LENGTH } from '@/core/limits';
import { formatCount } from '@/core/text';
import type { Course, Session } from '@/domains/course/schema';
import {
  fitTimesToPeriods,
  getSessionTimes,
  hasOverlap,
  type SessionTiming,
} from '@/domains/course/sessionTimes';
import { createPeriodTiming, type Slot } from '@/domains/course/slots';
import { listPatternWeeks } from '@/domains/course/weeks';
import type { Schedule } from '@/domains/schedule/schema';
import type { PeriodTimes } from '@/domains/timetable/schema';

import { type ClassDraft, type DraftTiming, getCourseKey } from './drafts';
import { getSimilarity } from './parser/text';

/** A name this close to that of the class in the same slot is a misreading of it. */
const MIN_NAME_SIMILARITY = 0.7;

export type WeeklySlot = Slot & Pick<Session, 'weeks'>;

/** What becomes of a draft in one timetable. `course` already has the class of an `existing` one. */
export type Placement =
  | { status: 'new'; slot: WeeklySlot; overlappedCourses: Course[] }
  | { status: 'existing'; slot: WeeklySlot; course: Course }
  | { status: 'incomplete'; message: string };

/** Times that fit no periods become own times. Null for period numbers that `periods` lack. */
export function resolveTiming(
  timing: DraftTiming | null,
  periods: readonly PeriodTimes[],
): SessionTiming | null {
  if (timing === null) return null;
  if (timing.kind === 'times') return fitTimesToPeriods(timing, periods);
  const { startPeriod, periodCount } = timing;
  const isInRange = startPeriod >= 1 && startPeriod + periodCount - 1 <= periods.length;
  return isInRange ? createPeriodTiming(startPeriod, periodCount, periods) : null;
}

export function resolveWeeks(weeks: ClassDraft['weeks'], weekCount: number): number[] {
  if (!Array.isArray(weeks)) return listPatternWeeks(weeks, weekCount);
  return weeks.filter((week) => week <= weekCount);
}

function findTextIssue({ name, classroom, instructor }: ClassDraft): string | null {
  if (name.trim() === '') return 'Needs a name';
  const isTooLong = [name, classroom, instructor].some(
    (text) => text !== null && text.length > MAX_NAME_LENGTH,
  );
  return isTooLong ? 'Needs shorter text' : null;
}

function listConcurrentClasses({ courses, sessions, periods }: Schedule, slot: WeeklySlot) {
  const times = getSessionTimes(slot, periods);
  return sessions
    .filter(
      (session) =>
        session.weekday === slot.weekday &&
        hasOverlap(times, getSessionTimes(session, periods)) &&
        session.weeks.some((week) => slot.weeks.includes(week)),
    )
    .flatMap((session) => {
      const course = courses.find(({ id }) => id === session.courseId);
      const { startMinute, endMinute } = getSessionTimes(session, periods);
      const hasSameTimes = startMinute === times.startMinute && endMinute === times.endMinute;
      const classroom = session.classroom ?? course?.classroom;
      return course ? { course, classroom, hasSameTimes } : [];
    });
}

function placeInSlot(draft: ClassDraft, slot: WeeklySlot, schedule: Schedule): Placement {
  const key = getCourseKey(draft);
  const concurrentClasses = listConcurrentClasses(schedule, slot);
  // The student may have corrected the name or the times after an earlier scan.
  const sameClass = concurrentClasses.find(({ course, classroom, hasSameTimes }) => {
    if (getCourseKey(course) === key) return true;
    const hasSameRoom = draft.classroom !== null && draft.classroom === classroom;
    const hasSimilarName = getSimilarity(course.name, draft.name) >= MIN_NAME_SIMILARITY;
    return hasSameTimes && (hasSameRoom || hasSimilarName);
  });
  if (sameClass) return { status: 'existing', slot, course: sameClass.course };
  const overlappedCourses = [...new Set(concurrentClasses.map(({ course }) => course))];
  return { status: 'new', slot, overlappedCourses };
}

export function placeDraft(draft: ClassDraft, schedule: Schedule): Placement {
  const { periods, timetable } = schedule;
  const textIssue = findTextIssue(draft);
  if (textIssue) return { status: 'incomplete', message: textIssue };

  const timing = resolveTiming(draft.timing, periods);
  if (!timing) {
    const message = draft.timing
      ? `Needs a time: the timetable has periods 1 to ${periods.length}`
      : 'Needs a time';
    return { status: 'incomplete', message };
  }

  const weeks = resolveWeeks(draft.weeks, timetable.weekCount);
  if (weeks.length === 0) {
    const message = `Needs other weeks: the term has ${formatCount(timetable.weekCount, 'week')}`;
    return { status: 'incomplete', message };
  }
  return placeInSlot(draft, { weekday: draft.weekday, ...timing, weeks }, schedule);
}
