import { groupBy } from '@/core/collections';
import { toClockTime } from '@/core/dates';
import { createCourse, createSession } from '@/domains/course/defaults';
import type { Course, Session } from '@/domains/course/schema';
import { fitTimesToPeriods } from '@/domains/course/sessionTimes';
import type { Adjustment, ExtraClass } from '@/domains/schedule/schema';
import type { Period } from '@/domains/timetable/schema';

import { getMinuteRange, isMarkedAsClass, splitBy } from './classify';
import type { Instance } from './instances';
import { getWallDate, getWallMinute, getWallWeekday, type WallTime } from './wallTime';

export interface BuildContext {
  timetableId: string;
  periods: readonly Period[];
  generateId: () => string;
  /** Null outside the term. */
  getWeekNumber: (time: WallTime) => number | null;
}

/** Classes at one weekday, time and room. `first` stands for them all. */
interface Pattern {
  id: string;
  first: Instance;
  weeks: Set<number>;
}

function findMostCommon<Value>(values: readonly Value[]): Value | null {
  const groups = [...groupBy(values, (value) => value).values()];
  return groups.sort((first, second) => second.length - first.length)[0]?.[0] ?? null;
}

/** A session can replace its course's value but not clear it, so one null makes the result null. */
function findSharedValue(values: readonly (string | null)[]): string | null {
  return values.includes(null) ? null : findMostCommon(values);
}

function getWeeklyStartKey(start: WallTime): string {
  return `${getWallWeekday(start)} ${getWallMinute(start)}`;
}

function getPatternKey(instance: Instance): string {
  const { start, end, details } = instance;
  // An exported series is one session, even if its course has another at the same time.
  const seriesKey = isMarkedAsClass(instance) ? details.uid : null;
  return [getWeeklyStartKey(start), end - start, details.location, seriesKey].join('\n');
}

function createCourseRow(classes: Instance[], context: BuildContext, others: Course[]): Course {
  const details = classes.map((instance) => instance.details);
  const classroom = findSharedValue(details.map(({ location }) => location));
  // An exported class's description only repeats its instructor.
  const notes = details.filter(({ courseKey }) => !courseKey).map((entry) => entry.description);
  const fields = {
    id: context.generateId(),
    timetableId: context.timetableId,
    name: findMostCommon(details.map(({ title }) => title)) ?? '',
    classroom,
    instructor: findSharedValue(details.map(({ instructor }) => instructor)),
    note: findMostCommon(notes.filter(Boolean)),
    ...details.find(({ location }) => location === classroom)?.place,
  };
  return createCourse(fields, others);
}

function createSessionRow({ id, first, weeks }: Pattern, course: Course, context: BuildContext) {
  const { location, instructor, place } = first.details;
  const hasOwnPlace = place?.lat !== course.lat || place.lng !== course.lng;
  return createSession({
    id,
    courseId: course.id,
    weekday: getWallWeekday(first.start),
    ...fitTimesToPeriods(getMinuteRange(first), context.periods),
    weeks: [...weeks].sort((firstWeek, secondWeek) => firstWeek - secondWeek),
    classroom: location === course.classroom ? null : location,
    instructor: instructor === course.instructor ? null : instructor,
    ...(hasOwnPlace ? place : null),
  });
}

function getClockTimes(instance: Instance) {
  const { startMinute, endMinute } = getMinuteRange(instance);
  return { start: toClockTime(startMinute), end: toClockTime(endMinute) };
}

function createAdjustment(instance: Instance, pattern: Pattern, context: BuildContext): Adjustment {
  const date = getWallDate(instance.originalStart ?? instance.start);
  const newDate = getWallDate(instance.start);
  const times = getClockTimes(instance);
  const usualTimes = getClockTimes(pattern.first);
  const isUsualTime = times.start === usualTimes.start && times.end === usualTimes.end;
  const { location } = instance.details;
  return {
    id: context.generateId(),
    timetableId: context.timetableId,
    kind: 'adjustment',
    sessionId: pattern.id,
    date,
    newDate: newDate === date ? null : newDate,
    ...(isUsualTime ? { start: null, end: null } : times),
    classroom: location === pattern.first.details.location ? null : location,
  };
}

function createExtraClass(instance: Instance, course: Course, context: BuildContext): ExtraClass {
  const { location } = instance.details;
  return {
    id: context.generateId(),
    timetableId: context.timetableId,
    kind: 'extraClass',
    courseId: course.id,
    date: getWallDate(instance.start),
    ...getClockTimes(instance),
    classroom: location === course.classroom ? null : location,
  };
}

/** Returns the weekly patterns, and the classes that belong to none. */
function findPatterns(classes: Instance[], { getWeekNumber, generateId }: BuildContext) {
  const [inTerm, outsideTerm] = splitBy(classes, ({ start }) => getWeekNumber(start) !== null);
  const groups = [...groupBy(inTerm, getPatternKey).values()];
  // A course without any repeat has nothing for its classes to be exceptions to.
  const minClassCount = groups.some((group) => group.length > 1) ? 2 : 1;
  const [regular, irregular] = splitBy(groups, (group) => group.length >= minClassCount);

  const patterns = regular.flatMap((group): Pattern[] => {
    const weeks = new Set(group.flatMap(({ start }) => getWeekNumber(start) ?? []));
    return group[0] ? [{ id: generateId(), first: group[0], weeks }] : [];
  });
  return { patterns, exceptions: [...irregular.flat(), ...outsideTerm] };
}

/**
 * Turns the classes of one course into rows that give exactly those classes. An exception adjusts
 * the session whose free week it fills, or else is an extra class.
 */
export function buildCourse(classes: Instance[], context: BuildContext, others: Course[]) {
  const course = createCourseRow(classes, context, others);
  const { patterns, exceptions } = findPatterns(classes, context);
  const patternsByStart = groupBy(patterns, ({ first }) => getWeeklyStartKey(first.start));

  const changes = exceptions.flatMap((instance): (Adjustment | ExtraClass)[] => {
    const usualStart = instance.originalStart ?? instance.start;
    const week = context.getWeekNumber(usualStart);
    const hasRoom = instance.details.location !== null;
    const pattern = patternsByStart
      .get(getWeeklyStartKey(usualStart))
      ?.find(
        ({ weeks, first }) => week && !weeks.has(week) && (hasRoom || !first.details.location),
      );
    if (!pattern || !week) return [createExtraClass(instance, course, context)];

    pattern.weeks.add(week);
    const adjustment = createAdjustment(instance, pattern, context);
    const hasEffect = (adjustment.newDate ?? adjustment.start ?? adjustment.classroom) !== null;
    return hasEffect ? [adjustment] : [];
  });

  const sessions: Session[] = patterns.map((pattern) => createSessionRow(pattern, course, context));
  return { course, sessions, changes };
}
