import { groupBy, memoizeByIdentity } from '@/core/collections';
import { listWeekdays } from '@/core/dates';
import { foldText } from '@/core/foldText';
import type { Schedule } from '@/domains/schedule/schema';

import type { Course, Session } from './schema';
import { getSessionTimes } from './sessionTimes';

/** A course as lists show it and as search reads it. */
export interface CourseSummary {
  course: Course;
  schedule: Schedule;
  /** In the order of the week. */
  sessions: Session[];
  /** Those of the course and of its sessions, each once. */
  classrooms: string[];
  instructors: string[];
  /** Folded text. A line break precedes each listed value, so that no match spans two. */
  searchKeys: { name: string; classrooms: string; others: string };
}

/** "room 204" also finds a classroom that starts with "204". */
const ROOM_PREFIX = /^room /;

function listDistinct(values: (string | null)[]): string[] {
  return [...new Set(values)].filter((value) => value !== null);
}

function createSearchKey(values: string[]): string {
  return values.map((value) => `\n${foldText(value)}`).join('');
}

function summarizeCourse(schedule: Schedule, course: Course, sessions: Session[]): CourseSummary {
  const classrooms = listDistinct([course, ...sessions].map((row) => row.classroom));
  const instructors = listDistinct([course, ...sessions].map((row) => row.instructor));
  const searchKeys = {
    name: foldText(course.name),
    classrooms: createSearchKey(classrooms),
    others: createSearchKey([...instructors, course.abbreviatedName ?? '']),
  };
  return { course, schedule, sessions, classrooms, instructors, searchKeys };
}

/** In order of name. */
export const listCourseSummaries = memoizeByIdentity((schedule: Schedule): CourseSummary[] => {
  const weekdays = listWeekdays(schedule.timetable.firstWeekday);
  const getStart = (session: Session) => getSessionTimes(session, schedule.periods).startMinute;
  const compareSessions = (first: Session, second: Session) =>
    weekdays.indexOf(first.weekday) - weekdays.indexOf(second.weekday) ||
    getStart(first) - getStart(second);
  const sessionsByCourse = groupBy(schedule.sessions, ({ courseId }) => courseId);

  return schedule.courses
    .map((course) =>
      summarizeCourse(
        schedule,
        course,
        sessionsByCourse.get(course.id)?.sort(compareSessions) ?? [],
      ),
    )
    .sort((first, second) => (first.searchKeys.name < second.searchKeys.name ? -1 : 1));
});

/** Matches in the name come first. A blank query lists every course. */
export function searchCourses(schedules: readonly Schedule[], query: string): CourseSummary[] {
  const key = foldText(query).trim();
  const classroomKey = key.replace(ROOM_PREFIX, '\n');
  const summaries = schedules.flatMap(listCourseSummaries);
  return [
    ...summaries.filter(({ searchKeys }) => searchKeys.name.includes(key)),
    ...summaries.filter(
      ({ searchKeys: { name, classrooms, others } }) =>
        !name.includes(key) &&
        (classrooms.includes(key) || classrooms.includes(classroomKey) || others.includes(key)),
    ),
  ];
}

export function findCourseByName(schedule: Schedule, name: string): Course | null {
  const key = foldText(name).trim();
  return (
    listCourseSummaries(schedule).find(({ searchKeys }) => searchKeys.name === key)?.course ?? null
  );
}

/** Splits `text` around the first match of `query`, or returns null if there is none. */
export function splitAtMatch(
  text: string,
  query: string,
): { before: string; match: string; after: string } | null {
  const key = foldText(query).trim();
  if (key === '') return null;
  // Folding changes lengths, so each character is folded alone to map the match back to `text`.
  const characters = text.match(/\s+|\P{M}\p{M}*|\p{M}+/gu) ?? [];
  const foldedCharacters = characters.map(foldText);
  const matchOffset = foldedCharacters.join('').indexOf(key);
  const characterIndexes = foldedCharacters.flatMap((folded, index) =>
    Array<number>(folded.length).fill(index),
  );
  const firstIndex = characterIndexes[matchOffset];
  const lastIndex = characterIndexes[matchOffset + key.length - 1];
  if (firstIndex === undefined || lastIndex === undefined) return null;
  return {
    before: characters.slice(0, firstIndex).join(''),
    match: characters.slice(firstIndex, lastIndex + 1).join(''),
    after: characters.slice(lastIndex + 1).join(''),
  };
}
