import { addHours } from 'date-fns/addHours';
import { startOfDay } from 'date-fns/startOfDay';

import type { Clock } from '@/core/services/clock';
import type { WeatherHour, WeatherSource } from '@/core/services/weatherSource';

const FORECAST_HOUR_COUNT = 72;

/** Every day is clear until 10:00, cloudy until 13:00, wet until 17:00 and then overcast. */
function getConditions(hour: number): Pick<WeatherHour, 'code' | 'precipProb'> {
  if (hour < 10) return { code: 0, precipProb: 0 };
  if (hour < 13) return { code: 2, precipProb: 20 };
  if (hour < 17) return { code: 61, precipProb: 75 };
  return { code: 3, precipProb: 30 };
}

export function createFixedWeatherSource(clock: Clock): WeatherSource {
  return {
    fetchHours() {
      const midnight = startOfDay(clock.getNow());
      const hours = Array.from({ length: FORECAST_HOUR_COUNT }, (_, index) => {
        const time = addHours(midnight, index);
        const tempC = 12 - Math.abs(time.getHours() - 13) / 2;
        return { time: time.toISOString(), tempC, ...getConditions(time.getHours()) };
      });
      return Promise.resolve(hours);
    },
  };
}
