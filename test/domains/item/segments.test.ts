import { listItemSegments } from '@/domains/item/segments';
import { buildSchedule } from '@/test/builders/schedule';

const WEEK = { start: '2026-09-07', end: '2026-09-13' };

function listSegments(start: string, end: string | null, range = WEEK) {
  return listItemSegments(buildSchedule({ items: [{ start, end }] }).items, range);
}

test('an item across midnight has a segment on each date', () => {
  expect(listSegments('2026-09-07T22:00', '2026-09-08T02:00')).toMatchObject([
    { date: '2026-09-07', startMinute: 1320, endMinute: 1440 },
    { date: '2026-09-08', startMinute: 0, endMinute: 120 },
  ]);
});

test('an item from midnight to midnight is one all-day segment', () => {
  expect(listSegments('2026-09-07T00:00', '2026-09-08T00:00')).toMatchObject([
    { date: '2026-09-07', isAllDay: true },
  ]);
});

test('an item at midnight without an end has a segment', () => {
  expect(listSegments('2026-09-07T00:00', null)).toMatchObject([{ startMinute: 0, endMinute: 0 }]);
});

test('a long item is cut to the range', () => {
  expect(listSegments('2026-01-01T09:00', '2027-01-01T09:00')).toHaveLength(7);
});
