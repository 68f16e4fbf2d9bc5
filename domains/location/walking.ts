import type { Coordinates } from '@/core/services/deviceLocation';
import { formatDuration } from '@/core/text';
import type { Occurrence } from '@/domains/schedule/occurrences';

import { formatDistance, getDistanceM, isSameBuilding } from './geography';

const WALKING_SPEED_M_PER_MIN = 80;
const BUS_SPEED_M_PER_MIN = 700;
/** Paths are about this much longer than the straight line. */
const DETOUR_FACTOR = 1.3;
/** Past this, the student will not walk: the distance is shown, and the rest is timed as by bus. */
const MAX_WALKING_DISTANCE_M = 3000;
/** A shorter break is not worth a line of its own. */
const MIN_FREE_TIME_MIN = 20;

export interface Walk {
  /** In a straight line. */
  distanceM: number;
  durationMin: number;
}

/** What lies between two classes of one day. */
export interface ClassGap {
  /** Negative when the classes overlap. */
  breakMin: number;
  /** Null within one building, and when a location is unknown. */
  walk: Walk | null;
  isWalkTooLong: boolean;
}

export function estimateWalk(from: Coordinates, to: Coordinates): Walk | null {
  if (isSameBuilding(from, to)) return null;
  const distanceM = getDistanceM(from, to);
  const pathLengthM = distanceM * DETOUR_FACTOR;
  const walkedLengthM = Math.min(pathLengthM, MAX_WALKING_DISTANCE_M * DETOUR_FACTOR);
  const durationMin = Math.ceil(
    walkedLengthM / WALKING_SPEED_M_PER_MIN + (pathLengthM - walkedLengthM) / BUS_SPEED_M_PER_MIN,
  );
  return { distanceM, durationMin };
}

export function getClassGap(from: Occurrence, to: Occurrence): ClassGap {
  const breakMin = to.startMinute - from.endMinute;
  const walk = from.place && to.place && estimateWalk(from.place, to.place);
  return { breakMin, walk, isWalkTooLong: walk !== null && walk.durationMin > breakMin };
}

/** The sentence between two class cards, or null when there is nothing worth saying. */
export function describeClassGap(gap: ClassGap, destination: string | null): string | null {
  const { breakMin, walk, isWalkTooLong } = gap;
  // Overlapping classes are alternatives: the student does not go from one to the other.
  if (breakMin < 0) return null;
  const freeTime = `${formatDuration(breakMin)} free`;
  if (!walk) return breakMin >= MIN_FREE_TIME_MIN ? freeTime : null;

  const isWalkable = walk.distanceM <= MAX_WALKING_DISTANCE_M;
  const extent = isWalkable ? `${walk.durationMin} min walk` : formatDistance(walk.distanceM);
  const journey = `${extent} to ${destination ?? 'your next class'}`;
  if (!isWalkTooLong) return `${freeTime} · about ${journey}`;
  return `${breakMin > 0 ? `Only ${freeTime}` : 'No break'} · about ${journey}`;
}

/** The chip on a leg of the route: "~7 min", or "~9 min · 5 min break" as a warning. */
export function formatWalkChip(walk: Walk, { breakMin, isWalkTooLong }: ClassGap): string {
  const isWalkable = walk.distanceM <= MAX_WALKING_DISTANCE_M;
  const extent = isWalkable ? `~${walk.durationMin} min` : formatDistance(walk.distanceM);
  if (!isWalkTooLong) return extent;
  return `${extent} · ${breakMin > 0 ? formatDuration(breakMin) : 'no'} break`;
}
