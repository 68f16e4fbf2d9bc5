import { addDays, compareTimeSpans, type IsoDate, type TimeSpan } from '@/core/dates';
import type { ItemSegment } from '@/domains/item/segments';

import {
  findFirstOccurrence,
  isTakingPlace,
  listOccurrences,
  type Occurrence,
} from './occurrences';
import type { Schedule } from './schema';
import { getOccurrenceStatus } from './status';

export interface ClassEntry {
  key: string;
  occurrence: Occurrence;
  /** The class that the student comes from. */
  previous: Occurrence | null;
}

export type AgendaEntry = ClassEntry | { key: string; segment: ItemSegment };

function getSpan(entry: AgendaEntry): TimeSpan {
  return 'occurrence' in entry ? entry.occurrence : entry.segment;
}

/** One day's classes, which must be in time order, merged with its items. */
export function buildAgenda(
  occurrences: readonly Occurrence[],
  segments: readonly ItemSegment[],
): AgendaEntry[] {
  const entries: AgendaEntry[] = segments.map((segment) => ({ key: segment.key, segment }));
  let previous: Occurrence | null = null;
  for (const occurrence of occurrences) {
    const isHeld = isTakingPlace(occurrence);
    entries.push({ key: occurrence.key, occurrence, previous: isHeld ? previous : null });
    if (isHeld && occurrence.endMinute >= (previous?.endMinute ?? 0)) previous = occurrence;
  }
  return entries.sort((first, second) => compareTimeSpans(getSpan(first), getSpan(second)));
}

/** The ongoing class, or else the next one, among `occurrences` in time order. */
export function findFeaturedOccurrence(
  occurrences: readonly Occurrence[],
  now: Date,
): Occurrence | null {
  return (
    occurrences.find(
      (occurrence) => isTakingPlace(occurrence) && getOccurrenceStatus(occurrence, now) !== 'past',
    ) ?? null
  );
}

export interface NextClassDay {
  date: IsoDate;
  occurrences: Occurrence[];
}

export function findNextClassDay(schedule: Schedule, today: IsoDate): NextClassDay | null {
  const first = findFirstOccurrence(schedule, addDays(today, 1));
  if (!first) return null;
  return {
    date: first.date,
    occurrences: listOccurrences(schedule, { start: first.date, end: first.date }),
  };
}
