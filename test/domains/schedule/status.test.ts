import { countMinutesUntil, getOccurrenceStatus, getProgress } from '@/domains/schedule/status';
import { describeInTimeZones, TIME_ZONES } from '@/test/support/timeZones';

// New York's clocks go back on this date.
const span = { date: '2026-11-01', startMinute: 480, endMinute: 580 };

describeInTimeZones(TIME_ZONES, () => {
  test.each([
    [7, 59, 'upcoming'],
    [8, 0, 'ongoing'],
    [9, 39, 'ongoing'],
    [9, 40, 'past'],
  ])('at %i:%i a class from 8:00 to 9:40 is %s', (hours, minutes, expected) => {
    expect(getOccurrenceStatus(span, new Date(2026, 10, 1, hours, minutes))).toBe(expected);
  });
});

test('progress is the elapsed share', () => {
  expect(getProgress(span, new Date(2026, 10, 1, 8, 25))).toBe(0.25);
});

test('a countdown rounds up', () => {
  expect(countMinutesUntil(new Date(2026, 10, 1, 8, 0), new Date(2026, 10, 1, 7, 59, 40))).toBe(1);
});
