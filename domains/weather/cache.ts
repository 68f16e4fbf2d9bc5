import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Coordinates } from '@/core/services/deviceLocation';
import { getDistanceM } from '@/domains/location/geography';

import { listRemainingHours } from './forecast';
import type { WeatherCache } from './schema';

const CACHE_LIFETIME_MIN = 60;
const MAX_CACHE_DISTANCE_M = 20_000;

function isRecent(cache: WeatherCache, now: Date): boolean {
  // A negative age means that the phone's clock was set back.
  const ageMin = differenceInMinutes(now, cache.fetchedAt);
  return ageMin >= 0 && ageMin < CACHE_LIFETIME_MIN;
}

/**
 * Whether `cache` may be shown, however old it is. When `coordinates` are unknown, as in airplane
 * mode, a recent cache is taken to be nearby.
 */
export function isCacheUsable(
  cache: WeatherCache,
  coordinates: Coordinates | null,
  now: Date,
): boolean {
  const isNearby = coordinates
    ? getDistanceM(cache, coordinates) <= MAX_CACHE_DISTANCE_M
    : isRecent(cache, now);
  return isNearby && listRemainingHours(cache.hours, now).length > 0;
}

/** Whether `cache` makes a request unnecessary. */
export function isCacheFresh(cache: WeatherCache, coordinates: Coordinates, now: Date): boolean {
  return isRecent(cache, now) && isCacheUsable(cache, coordinates, now);
}
