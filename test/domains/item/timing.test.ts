import { createItem } from '@/domains/item/defaults';
import { getLastDate, moveStart } from '@/domains/item/timing';
import { buildSchedule } from '@/test/builders/schedule';

test('moving the start keeps the length, also across midnight', () => {
  const timing = { start: '2026-09-07T12:00', end: '2026-09-07T14:30' };

  expect(moveStart(timing, '2026-12-31', 23 * 60)).toEqual({
    start: '2026-12-31T23:00',
    end: '2027-01-01T01:30',
  });
});

test('an item that ends at midnight has its last date on the day before', () => {
  expect(getLastDate({ start: '2026-09-07T00:00', end: '2026-09-09T00:00' })).toBe('2026-09-08');
});

test('an item created at 23:30 starts at the next midnight', () => {
  const item = createItem(buildSchedule(), 'new', new Date('2026-09-07T23:30'), {
    kind: 'reminder',
  });

  expect(item).toMatchObject({ start: '2026-09-08T00:00', end: null });
});

test('invalid link parameters give a default event', () => {
  const params = { kind: ['party'], date: '2026-02-30', courseId: 'deleted' };

  expect(createItem(buildSchedule(), 'new', new Date('2026-09-07T10:15'), params)).toMatchObject({
    kind: 'event',
    courseId: null,
    start: '2026-09-07T11:00',
    end: '2026-09-07T12:00',
  });
});
