import { isCacheFresh, isCacheUsable } from '@/domains/weather/cache';

const CAMPUS = { lat: 55.92, lng: -3.17 };
const createInstant = (time) => new Date(`2026-09-07T${time}:00Z`);
const CACHE = {
  ...CAMPUS,
  fetchedAt: '2026-09-07T10:00:00Z',
  hours: [{ time: '2026-09-07T12:00:00Z', tempC: 15, precipProb: 0, code: 0 }],
};

test.each([
  ['10:59', true],
  ['11:00', false],
  ['09:00', false],
])('a cache from 10:00 is fresh at %s: %s', (time, expected) => {
  expect(isCacheFresh(CACHE, CAMPUS, createInstant(time))).toBe(expected);
});

test.each([
  ['12:59', true],
  ['13:00', false],
])('a cache whose last hour starts at 12:00 is usable at %s: %s', (time, expected) => {
  expect(isCacheUsable(CACHE, CAMPUS, createInstant(time))).toBe(expected);
});

test.each([
  [56.0, true],
  [56.2, false],
])('a cache for latitude 55.92 is usable at latitude %d: %s', (lat, expected) => {
  expect(isCacheUsable(CACHE, { ...CAMPUS, lat }, createInstant('10:30'))).toBe(expected);
});

test.each([
  ['10:30', true],
  ['11:30', false],
])('with no known position, a cache from 10:00 is usable at %s: %s', (time, expected) => {
  expect(isCacheUsable(CACHE, null, createInstant(time))).toBe(expected);
});
