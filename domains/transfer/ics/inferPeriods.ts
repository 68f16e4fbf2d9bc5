import { groupBy, listIntegers } from '@/core/collections';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, toClockTime } from '@/core/dates';
import type { MinuteRange } from '@/domains/course/sessionTimes';
import {
  getPeriodEnd,
  getPeriodStart,
  MAX_PERIOD_DURATION,
  type PeriodTimes,
} from '@/domains/timetable/schema';
import { PERIOD_TEMPLATES } from '@/domains/timetable/templates';

/** A shorter stretch between two class boundaries is a break. */
const MIN_INFERRED_DURATION = 40;
const MAX_CONSIDERED_SLOT_COUNT = 40;
const DEFAULT_SLOT: MinuteRange = { startMinute: 540, endMinute: 1020 };

interface Slot extends MinuteRange {
  classCount: number;
}

/** The distinct times of `classTimes`, the most used first. */
function listSlots(classTimes: readonly MinuteRange[]): Slot[] {
  const groups = groupBy(classTimes, (times) => `${times.startMinute}-${times.endMinute}`);
  return [...groups.values()]
    .flatMap((group) => (group[0] ? { ...group[0], classCount: group.length } : []))
    .sort((first, second) => second.classCount - first.classCount)
    .slice(0, MAX_CONSIDERED_SLOT_COUNT);
}

function fitsPeriods(slot: MinuteRange, periods: readonly PeriodTimes[]): boolean {
  return (
    periods.some((period) => getPeriodStart(period) === slot.startMinute) &&
    periods.some((period) => getPeriodEnd(period) === slot.endMinute)
  );
}

/** One period an hour, at the minutes past the hour of the most used slot. */
function listHourlyPeriods(slots: readonly Slot[]): PeriodTimes[] {
  const { startMinute, endMinute } = slots[0] ?? DEFAULT_SLOT;
  const remainder = (endMinute - startMinute) % MINUTES_PER_HOUR;
  const durationMin = remainder >= MIN_INFERRED_DURATION ? remainder : MINUTES_PER_HOUR;
  const dayStart = Math.min(...[DEFAULT_SLOT, ...slots].map((slot) => slot.startMinute));
  const dayEnd = Math.max(...[DEFAULT_SLOT, ...slots].map((slot) => slot.endMinute));

  return listIntegers(0, 23)
    .map((hour) => hour * MINUTES_PER_HOUR + (startMinute % MINUTES_PER_HOUR))
    .filter((start) => start + durationMin > dayStart && start < dayEnd)
    .filter((start) => start + durationMin <= MINUTES_PER_DAY)
    .map((start) => ({ start: toClockTime(start), durationMin }));
}

/** Cuts the day at each start and end of `slots`, and keeps the parts that a class covers. */
function cutAtBoundaries(slots: readonly Slot[]): PeriodTimes[] {
  const boundaries = [...new Set(slots.flatMap((slot) => [slot.startMinute, slot.endMinute]))];
  boundaries.sort((first, second) => first - second);
  return boundaries.flatMap((start, index) => {
    const durationMin = (boundaries[index + 1] ?? start) - start;
    const isCovered = slots.some((slot) => slot.startMinute <= start && start < slot.endMinute);
    const isPeriod = durationMin >= MIN_INFERRED_DURATION && durationMin <= MAX_PERIOD_DURATION;
    return isCovered && isPeriod ? { start: toClockTime(start), durationMin } : [];
  });
}

/** Takes each slot in turn unless it would cut a more used one into parts that are too short. */
function listDerivedPeriods(slots: readonly Slot[]): PeriodTimes[] {
  let acceptedSlots: Slot[] = [];
  for (const slot of slots) {
    const candidates = [...acceptedSlots, slot];
    const periods = cutAtBoundaries(candidates);
    if (candidates.every((candidate) => fitsPeriods(candidate, periods)))
      acceptedSlots = candidates;
  }
  return cutAtBoundaries(acceptedSlots);
}

/** The periods that most classes fit exactly. The other classes will keep times of their own. */
export function inferPeriods(classTimes: readonly MinuteRange[]): readonly PeriodTimes[] {
  const slots = listSlots(classTimes);
  const countFittingClasses = (periods: readonly PeriodTimes[]) =>
    slots.reduce((sum, slot) => sum + (fitsPeriods(slot, periods) ? slot.classCount : 0), 0);

  // On a tie the earlier wins, because regular periods also cover the hours without a class.
  const candidates: (readonly PeriodTimes[])[] = [
    listHourlyPeriods(slots),
    ...PERIOD_TEMPLATES.map(({ periods }) => periods),
    listDerivedPeriods(slots),
  ];
  return candidates.reduce((best, periods) =>
    countFittingClasses(periods) > countFittingClasses(best) ? periods : best,
  );
}
