import { z } from 'zod';

const instantSchema = z.iso.datetime({ offset: true });

export const weatherCacheSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  fetchedAt: instantSchema,
  hours: z.array(
    z.object({
      time: instantSchema,
      tempC: z.number(),
      precipProb: z.number(),
      code: z.number(),
    }),
  ),
});

export type WeatherCache = z.infer<typeof weatherCacheSchema>;
