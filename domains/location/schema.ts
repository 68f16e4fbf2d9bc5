import { z } from 'zod';

import { allowMissing, optionalNameSchema } from '@/core/fieldSchemas';

export interface Place {
  lat: number;
  lng: number;
  placeName: string | null;
}

function createDegreesSchema(limit: number, name: string) {
  const message = `${name} must be between -${limit} and ${limit}`;
  return z.number(message).min(-limit, message).max(limit, message);
}

/** The optional location that a course and a session each store. */
export const placeFieldsSchema = z.object({
  lat: allowMissing(createDegreesSchema(90, 'Latitude')),
  lng: allowMissing(createDegreesSchema(180, 'Longitude')),
  placeName: optionalNameSchema,
});

export type PlaceFields = z.output<typeof placeFieldsSchema>;

export const NO_PLACE: PlaceFields = { lat: null, lng: null, placeName: null };

export const coordinatePairCheck = z.refine<PlaceFields>(
  ({ lat, lng }) => (lat === null) === (lng === null),
  { path: ['lat'], error: 'A location needs both a latitude and a longitude' },
);

export function getPlace({ lat, lng, placeName }: PlaceFields): Place | null {
  return lat === null || lng === null ? null : { lat, lng, placeName };
}
