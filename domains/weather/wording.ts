import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { LocaleSettings } from '@/core/services/locale';

export type WeatherCondition =
  | 'Clear'
  | 'Partly cloudy'
  | 'Cloudy'
  | 'Fog'
  | 'Drizzle'
  | 'Rain'
  | 'Snow'
  | 'Hail'
  | 'Thunderstorm';

/** The last code of each range of WMO code table 4677, in which forecasts use 0 to 3 for cloud. */
const CONDITION_RANGES: [lastCode: number, condition: WeatherCondition][] = [
  [1, 'Clear'],
  [2, 'Partly cloudy'],
  [39, 'Cloudy'],
  [49, 'Fog'],
  [59, 'Drizzle'],
  [69, 'Rain'],
  [79, 'Snow'],
  [82, 'Rain'],
  [86, 'Snow'],
  [90, 'Hail'],
  [99, 'Thunderstorm'],
];

export function getWeatherCondition(code: number): WeatherCondition {
  return CONDITION_RANGES.find(([lastCode]) => code <= lastCode)?.[1] ?? 'Cloudy';
}

export function formatTemperature(tempC: number, unit: LocaleSettings['temperatureUnit']): string {
  const degrees = Math.round(unit === 'fahrenheit' ? tempC * 1.8 + 32 : tempC);
  return `${degrees < 0 ? '−' : ''}${Math.abs(degrees)}°`;
}

export function formatForecastAge(fetchedAt: string, now: Date): string {
  const ageMin = differenceInMinutes(now, fetchedAt);
  if (ageMin < 1) return 'updated just now';
  return ageMin < 60 ? `updated ${ageMin} min ago` : `updated ${Math.floor(ageMin / 60)} h ago`;
}
