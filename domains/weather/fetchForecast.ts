import type { Clock } from '@/core/services/clock';
import type { Coordinates } from '@/core/services/deviceLocation';
import type { WeatherSource } from '@/core/services/weatherSource';

import { listRemainingHours } from './forecast';
import type { WeatherCache } from './schema';

const WEATHER_TIMEOUT_MS = 8000;

/**
 * Resolves to null when the source is slow, unreachable or refuses, when it has no hour left to
 * show, and when the caller aborts `controller`.
 */
export async function fetchForecast(
  source: WeatherSource,
  coordinates: Coordinates,
  clock: Clock,
  controller: AbortController,
): Promise<WeatherCache | null> {
  const timer = setTimeout(() => controller.abort(), WEATHER_TIMEOUT_MS);
  try {
    const hours = await source.fetchHours(coordinates, controller.signal);
    const now = clock.getNow();
    const remainingHours = listRemainingHours(hours, now);
    if (controller.signal.aborted || remainingHours.length === 0) return null;
    return { ...coordinates, fetchedAt: now.toISOString(), hours: remainingHours };
  } catch {
    // Every failure has one outcome: the strip keeps its cache or stays hidden.
    return null;
  } finally {
    clearTimeout(timer);
  }
}
