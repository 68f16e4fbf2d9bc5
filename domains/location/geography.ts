import type { Coordinates } from '@/core/services/deviceLocation';

import type { Place } from './schema';

const EARTH_RADIUS_M = 6_371_000;

/** Two taps on one building, or its entrances, are this close to each other. */
const SAME_BUILDING_DISTANCE_M = 25;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** The great-circle distance in metres, by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function isSameBuilding(first: Coordinates, second: Coordinates): boolean {
  // The latitude test rejects nearly every pair without trigonometry when pins are grouped.
  const latitudeDistanceM = toRadians(Math.abs(first.lat - second.lat)) * EARTH_RADIUS_M;
  return (
    latitudeDistanceM <= SAME_BUILDING_DISTANCE_M &&
    getDistanceM(first, second) <= SAME_BUILDING_DISTANCE_M
  );
}

export function roundCoordinates({ lat, lng }: Coordinates, decimalCount: number): Coordinates {
  // Adding 0 turns -0 into 0.
  const round = (degrees: number) => Number(degrees.toFixed(decimalCount)) + 0;
  return { lat: round(lat), lng: round(lng) };
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function formatDistance(distanceM: number): string {
  if (distanceM < 995) return `${Math.round(distanceM / 10) * 10} m`;
  return `${Number((distanceM / 1000).toFixed(distanceM < 10_000 ? 1 : 0))} km`;
}

export function formatPlace(place: Place): string {
  return place.placeName ?? formatCoordinates(place);
}
