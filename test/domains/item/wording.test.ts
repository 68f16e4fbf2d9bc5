import { createFormatter } from '@/core/format';
import { listItemSegments } from '@/domains/item/segments';
import { describeItemTime, describeSegmentTime } from '@/domains/item/wording';
import { buildSchedule } from '@/test/builders/schedule';
import { createFakeServices } from '@/test/fakes';

const formatter = createFormatter(createFakeServices().getLocaleSettings());

test.each([
  ['2026-10-07T18:30', null, 'Today · 18:30'],
  ['2026-10-08T08:30', '2026-10-08T09:30', 'Tomorrow · 08:30–09:30'],
  ['2026-10-07T00:00', '2026-10-08T00:00', 'Today · All day'],
  ['2026-10-07T00:00', '2026-10-09T00:00', 'Today – Tomorrow'],
  ['2026-10-07T22:00', '2026-10-08T02:00', 'Today 22:00 – Tomorrow 02:00'],
])('an item from %s to %s reads "%s"', (start, end, expected) => {
  expect(describeItemTime({ start, end }, '2026-10-07', formatter)).toBe(expected);
});

test('each day of a three-day item names its own part', () => {
  const { items } = buildSchedule({
    items: [{ start: '2026-10-07T22:00', end: '2026-10-09T02:00' }],
  });
  const segments = listItemSegments(items, { start: '2026-10-01', end: '2026-10-31' });

  expect(segments.map((segment) => describeSegmentTime(segment, formatter))).toEqual([
    'From 22:00',
    'All day',
    'Until 02:00',
  ]);
});
