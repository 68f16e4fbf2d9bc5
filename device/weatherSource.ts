import { z } from 'zod';

import type { WeatherSource } from '@/core/services/weatherSource';

const replySchema = z.object({
  hours: z
    .array(
      z.object({
        time: z.iso.datetime({ offset: true }),
        tempC: z.number().min(-100).max(70),
        precipProb: z.number().min(0).max(100),
        code: z.int().min(0).max(99),
      }),
    )
    .min(1),
});

/** Two decimals are about a kilometre: enough for a forecast, too coarse to identify a building. */
function formatDegrees(degrees: number) {
  return (Math.round(degrees * 100) / 100).toFixed(2);
}

export function createHttpWeatherSource(baseUrl: string): WeatherSource {
  return {
    async fetchHours({ lat, lng }, signal) {
      const url = new URL(baseUrl);
      url.searchParams.set('lat', formatDegrees(lat));
      url.searchParams.set('lng', formatDegrees(lng));
      const response = await fetch(url.toString(), {
        headers: { Accept: 'application/json' },
        credentials: 'omit',
        signal,
      });
      if (!response.ok)
        throw new Error(`The weather source replied with status ${response.status}`);
      return replySchema.parse(await response.json()).hours;
    },
  };
}
