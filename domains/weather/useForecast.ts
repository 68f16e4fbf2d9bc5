import { useEffect, useState } from 'react';

import { useClock, useNow } from '@/core/clock';
import { MILLISECONDS_PER_MINUTE } from '@/core/dates';
import { useServices } from '@/core/services/context';
import type { Coordinates } from '@/core/services/deviceLocation';
import type { WeatherSource } from '@/core/services/weatherSource';
import { roundCoordinates } from '@/domains/location/geography';

import { isCacheFresh, isCacheUsable } from './cache';
import { fetchForecast } from './fetchForecast';
import { readWeatherCache, writeWeatherCache } from './repository';
import type { WeatherCache } from './schema';

const RETRY_INTERVAL_MS = 5 * MILLISECONDS_PER_MINUTE;
/** About a kilometre, so that neither the source nor the cache learns a building. */
const COORDINATE_DECIMAL_COUNT = 2;

/** False until the phone has answered. */
function useIsConnected(): boolean {
  const { network } = useServices();
  const [isConnected, setIsConnected] = useState(false);
  useEffect(() => {
    void network.isConnected().then(setIsConnected);
    return network.onChange(setIsConnected);
  }, [network]);
  return isConnected;
}

/** The forecast to show for `coordinates`: the cache at once, replaced when it is an hour old. */
export function useForecast(
  source: WeatherSource,
  coordinates: Coordinates | null,
): WeatherCache | null {
  const { keyValueStorage, clock } = useServices();
  const now = useNow();
  const retryIndex = useClock((instant) => Math.floor(instant.getTime() / RETRY_INTERVAL_MS));
  const isConnected = useIsConnected();
  const [cache, setCache] = useState<WeatherCache | null | 'loading'>('loading');

  useEffect(() => {
    void readWeatherCache(keyValueStorage).then(setCache);
  }, [keyValueStorage]);

  const needsRequest =
    isConnected &&
    coordinates !== null &&
    cache !== 'loading' &&
    (cache === null || !isCacheFresh(cache, coordinates, now));
  const request = needsRequest ? roundCoordinates(coordinates, COORDINATE_DECIMAL_COUNT) : null;
  const lat = request?.lat;
  const lng = request?.lng;

  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    const controller = new AbortController();
    void fetchForecast(source, { lat, lng }, clock, controller).then(async (forecast) => {
      if (!forecast) return;
      setCache(forecast);
      await writeWeatherCache(keyValueStorage, forecast);
    });
    return () => controller.abort();
  }, [source, lat, lng, clock, keyValueStorage, retryIndex]);

  return cache !== 'loading' && cache && isCacheUsable(cache, coordinates, now) ? cache : null;
}
