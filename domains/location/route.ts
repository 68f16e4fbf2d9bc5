import type { Occurrence } from '@/domains/schedule/occurrences';

import { isSameBuilding } from './geography';
import type { Place } from './schema';

/** A class with a location, in the day's route. */
export interface Stop {
  /** From 1. Consecutive classes in one building share a number. */
  number: number;
  occurrence: Occurrence;
  place: Place;
}

/** `occurrences` are one day's classes, in time order. */
export function listStops(occurrences: Occurrence[]): Stop[] {
  const stops: Stop[] = [];
  for (const occurrence of occurrences) {
    const { place } = occurrence;
    if (!place) continue;
    const previous = stops.at(-1);
    const staysInBuilding = previous !== undefined && isSameBuilding(previous.place, place);
    stops.push({ number: (previous?.number ?? 0) + (staysInBuilding ? 0 : 1), occurrence, place });
  }
  return stops;
}
