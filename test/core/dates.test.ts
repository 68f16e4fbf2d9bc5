import {
  addDays,
  countDaysBetween,
  getWeekday,
  getWeekStart,
  listDates,
  listWeekdays,
  toInstant,
  toLocalDateTime,
} from '@/core/dates';
import { describeInTimeZones, TIME_ZONES } from '@/test/support/timeZones';

describeInTimeZones(TIME_ZONES, () => {
  test('a year has 365 distinct dates, whatever its clock changes', () => {
    expect(new Set(listDates({ start: '2027-01-01', end: '2027-12-31' })).size).toBe(365);
  });

  test('adding a day reaches a date that has no midnight', () => {
    expect(addDays('2027-09-04', 1)).toBe('2027-09-05');
  });

  test('days are counted across a clock change', () => {
    expect(countDaysBetween('2027-03-01', '2027-04-12')).toBe(42);
  });

  test.each(['2026-11-01', '2027-03-14', '2027-03-28', '2027-09-05'])(
    'minute 480 of %s is 08:00',
    (date) => {
      expect(toLocalDateTime(toInstant(date, 480))).toBe(`${date}T08:00`);
    },
  );

  test('Sunday is weekday 7', () => {
    expect(getWeekday('2026-09-13')).toBe(7);
  });
});

test.each([
  [1, '2026-09-07'],
  [7, '2026-09-06'],
  [6, '2026-09-05'],
])('with firstWeekday %i, the week of 2026-09-09 starts on %s', (firstWeekday, expected) => {
  expect(getWeekStart('2026-09-09', firstWeekday)).toBe(expected);
});

test('weekdays are listed from firstWeekday', () => {
  expect(listWeekdays(7)).toEqual([7, 1, 2, 3, 4, 5, 6]);
});

test('a reversed range has no dates', () => {
  expect(listDates({ start: '2026-09-09', end: '2026-09-01' })).toEqual([]);
});
