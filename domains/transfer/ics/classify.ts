import { groupBy } from '@/core/collections';
import { MINUTES_PER_DAY } from '@/core/dates';
import type { MinuteRange } from '@/domains/course/sessionTimes';

import type { Instance } from './instances';
import { getDayNumber, getWallMinute, MINUTES_PER_WEEK } from './wallTime';

const MIN_ONE_WEEK_CLASS_COUNT = 5;

export function getMinuteRange({ start, end }: Instance): MinuteRange {
  const startMinute = getWallMinute(start);
  return { startMinute, endMinute: startMinute + end - start };
}

/** The same for all classes of one course. */
export function getCourseKey({ details }: Instance): string {
  return details.courseKey ?? details.title;
}

export function isMarkedAsClass({ details }: Instance): boolean {
  return details.courseKey !== null;
}

export function splitBy<Value>(values: readonly Value[], matches: (value: Value) => boolean) {
  const groups = groupBy(values, matches);
  return [groups.get(true) ?? [], groups.get(false) ?? []] as const;
}

/** Returns the distinct instances and the duplicates. An exported class is never a duplicate. */
export function splitOffDuplicates(instances: readonly Instance[]) {
  const seenKeys = new Set<string>();
  return splitBy(instances, (instance) => {
    if (isMarkedAsClass(instance)) return true;
    const { start, end, details } = instance;
    const key = [start, end, details.title, details.location].join('\n');
    const isDistinct = !seenKeys.has(key);
    seenKeys.add(key);
    return isDistinct;
  });
}

function canBeClass(instance: Instance): boolean {
  const { startMinute, endMinute } = getMinuteRange(instance);
  const isWithinOneDay = endMinute > startMinute && endMinute <= MINUTES_PER_DAY;
  return isWithinOneDay && !instance.isAllDay && instance.repetition !== 'other';
}

function isCourse(instances: readonly Instance[]): boolean {
  return (
    instances.some((instance) => instance.repetition === 'weekly' || isMarkedAsClass(instance)) ||
    new Set(instances.map(({ start }) => getDayNumber(start))).size > 1
  );
}

/** In an export of one week no class can repeat. `instances` are in time order. */
function isOneWeekTimetable(instances: readonly Instance[]): boolean {
  const duration = (instances.at(-1)?.start ?? 0) - (instances[0]?.start ?? 0);
  return instances.length >= MIN_ONE_WEEK_CLASS_COUNT && duration < MINUTES_PER_WEEK;
}

/**
 * Returns the classes and the other events. A class lies within one day, and repeats weekly,
 * shares its title with an event on another day, or is marked as a class.
 */
export function splitOffEvents(instances: readonly Instance[]) {
  const candidates = instances.filter(canBeClass);
  const groups = [...groupBy(candidates, getCourseKey).values()];
  const classes = new Set(
    isOneWeekTimetable(candidates) ? candidates : groups.filter(isCourse).flat(),
  );
  return splitBy(instances, (instance) => classes.has(instance));
}
