import type { KeyValueStorage } from '@/core/services/keyValueStorage';

import { type WeatherCache, weatherCacheSchema } from './schema';

export const WEATHER_CACHE_KEY = 'weatherCache';

export async function readWeatherCache(storage: KeyValueStorage): Promise<WeatherCache | null> {
  try {
    const text = await storage.getItem(WEATHER_CACHE_KEY);
    return text === null ? null : weatherCacheSchema.parse(JSON.parse(text));
  } catch {
    // An unreadable cache is a missing one: the next forecast replaces it.
    return null;
  }
}

export async function writeWeatherCache(
  storage: KeyValueStorage,
  cache: WeatherCache,
): Promise<void> {
  try {
    await storage.setItem(WEATHER_CACHE_KEY, JSON.stringify(cache));
  } catch (error) {
    // The forecast is still shown, and is requested again on the next launch.
    console.warn('The weather cache could not be written', error);
  }
}
