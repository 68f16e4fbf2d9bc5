import { useMemo } from 'react';

import { useNow } from '@/core/clock';
import { getStartInstant, toIsoDate } from '@/core/dates';
import { useServices } from '@/core/services/context';
import type { WeatherSource } from '@/core/services/weatherSource';
import { useSchedule } from '@/domains/schedule/hooks';
import { findFirstOccurrence } from '@/domains/schedule/occurrences';
import { usePreferences } from '@/domains/settings/hooks';
import { useForecast } from '@/domains/weather/useForecast';
import { useWeatherLocation } from '@/domains/weather/useWeatherLocation';

import { LocationRequestCard } from './LocationRequestCard';
import { WeatherCard } from './WeatherCard';

function EnabledWeatherStrip({ source }: { source: WeatherSource }) {
  const schedule = useSchedule();
  const now = useNow();
  const nextClass = useMemo(
    () =>
      findFirstOccurrence(
        schedule,
        toIsoDate(now),
        (occurrence) => getStartInstant(occurrence) > now,
      ),
    [schedule, now],
  );
  const { coordinates, missingPermission, requestPermission } = useWeatherLocation(nextClass);
  const forecast = useForecast(source, coordinates);

  if (forecast) return <WeatherCard forecast={forecast} nextClass={nextClass} now={now} />;
  if (!missingPermission) return null;
  return (
    <LocationRequestCard
      isDenied={missingPermission === 'denied'}
      onRequest={() => void requestPermission()}
    />
  );
}

/** While weather is off or has no source, nothing is read, requested or shown. */
export function WeatherStrip() {
  const { weatherSource } = useServices();
  const { showsWeather } = usePreferences();
  return weatherSource && showsWeather ? <EnabledWeatherStrip source={weatherSource} /> : null;
}
