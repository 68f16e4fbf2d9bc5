import { formatDistance, getDistanceM, isSameBuilding } from '@/domains/location/geography';

test('a degree of latitude is 111.2 km', () => {
  expect(getDistanceM({ lat: 0, lng: 0 }, { lat: 1, lng: 0 })).toBeCloseTo(111_195, 0);
});

test('the distance across the antimeridian is the short way round', () => {
  expect(getDistanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
});

test.each([
  [0.0002, true],
  [0.0003, false],
])('points %d degrees apart are one building: %s', (offset, expected) => {
  expect(isSameBuilding({ lat: 0, lng: 0 }, { lat: 0, lng: offset })).toBe(expected);
});

test.each([
  [344, '340 m'],
  [996, '1 km'],
  [4240, '4.2 km'],
  [12_400, '12 km'],
])('%d metres read as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});
