import {
  describeClassGap,
  estimateWalk,
  formatWalkChip,
  getClassGap,
} from '@/domains/location/walking';
import { FAR_CAMPUS, LIBRARY, SCIENCE_HALL } from '@/test/builders/places';

const getGap = (breakMin, place) =>
  getClassGap({ endMinute: 600, place: LIBRARY }, { startMinute: 600 + breakMin, place });

test('556 m in a straight line are a 10-minute walk', () => {
  expect(estimateWalk(LIBRARY, SCIENCE_HALL)).toEqual({
    distanceM: expect.closeTo(556, 0),
    durationMin: 10,
  });
});

test.each([
  [10, false],
  [9, true],
])('a 10-minute walk exceeds a break of %d minutes: %s', (breakMin, expected) => {
  expect(getGap(breakMin, SCIENCE_HALL).isWalkTooLong).toBe(expected);
});

test.each([
  ['a walk that fits', 60, SCIENCE_HALL, '1 h free · about 10 min walk to Science Hall'],
  [
    'a walk that does not fit',
    5,
    SCIENCE_HALL,
    'Only 5 min free · about 10 min walk to Science Hall',
  ],
  ['a walk with no break', 0, SCIENCE_HALL, 'No break · about 10 min walk to Science Hall'],
  ['a distance that nobody walks', 180, FAR_CAMPUS, '3 h free · about 56 km to North Campus'],
  [
    'a distance that no bus covers in time',
    30,
    FAR_CAMPUS,
    'Only 30 min free · about 56 km to North Campus',
  ],
  ['a long break in one building', 60, LIBRARY, '1 h free'],
  ['a long break before an unknown location', 20, null, '20 min free'],
  ['a short break before an unknown location', 19, null, null],
  ['overlapping classes', -30, SCIENCE_HALL, null],
])('the sentence for %s', (_case, breakMin, place, expected) => {
  expect(describeClassGap(getGap(breakMin, place), place?.placeName ?? null)).toBe(expected);
});

test.each([
  [60, '~10 min'],
  [5, '~10 min · 5 min break'],
  [0, '~10 min · no break'],
])('with a break of %d minutes the chip reads %j', (breakMin, expected) => {
  const gap = getGap(breakMin, SCIENCE_HALL);
  expect(formatWalkChip(gap.walk, gap)).toBe(expected);
});
