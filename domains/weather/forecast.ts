import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { WeatherHour } from '@/core/services/weatherSource';

export type TravelTip = 'umbrella' | 'dressWarmly' | 'stayHydrated';

const UMBRELLA_MIN_PRECIP_PROB = 50;
const COLD_MAX_TEMP_C = 5;
const HOT_MIN_TEMP_C = 32;

/** The forecast hours that intersect the interval from `startMs` to `endMs`, in time order. */
function listHoursBetween(hours: WeatherHour[], startMs: number, endMs: number): WeatherHour[] {
  return hours
    .filter(
      ({ time }) => Date.parse(time) < endMs && Date.parse(time) + millisecondsInHour > startMs,
    )
    .sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
}

/** The current hour and the later ones. */
export function listRemainingHours(hours: WeatherHour[], now: Date): WeatherHour[] {
  return listHoursBetween(hours, now.getTime(), Infinity);
}

/** Advice for a class that is days away would be of no use today. */
export function isTravelSoon(classStart: Date, now: Date): boolean {
  return classStart.getTime() - now.getTime() < millisecondsInDay;
}

/**
 * Every tip that applies during travel time: what remains of the hour before `classStart`. Without
 * a class to travel to, the tips are for the coming hour.
 */
export function listTravelTips(
  hours: WeatherHour[],
  now: Date,
  classStart: Date | null,
): TravelTip[] {
  const endMs = classStart?.getTime() ?? now.getTime() + millisecondsInHour;
  const travelHours = listHoursBetween(
    hours,
    Math.max(now.getTime(), endMs - millisecondsInHour),
    endMs,
  );
  const tips: TravelTip[] = [];
  if (travelHours.some((hour) => hour.precipProb >= UMBRELLA_MIN_PRECIP_PROB))
    tips.push('umbrella');
  if (travelHours.some((hour) => hour.tempC <= COLD_MAX_TEMP_C)) tips.push('dressWarmly');
  if (travelHours.some((hour) => hour.tempC >= HOT_MIN_TEMP_C)) tips.push('stayHydrated');
  return tips;
}
