import { fitTimesToPeriods, hasOverlap } from '@/domains/course/sessionTimes';
import { buildSchedule } from '@/test/builders/schedule';

const { periods } = buildSchedule();

test('times that match periods need no own times', () => {
  expect(fitTimesToPeriods({ startMinute: 600, endMinute: 700 }, periods)).toEqual({
    startPeriod: 3,
    periodCount: 2,
    customStart: null,
    customEnd: null,
  });
});

test('times that match no period are kept, with the nearest periods', () => {
  expect(fitTimesToPeriods({ startMinute: 615, endMinute: 705 }, periods)).toEqual({
    startPeriod: 3,
    periodCount: 2,
    customStart: '10:15',
    customEnd: '11:45',
  });
});

test('touching ranges do not overlap', () => {
  expect(
    hasOverlap({ startMinute: 480, endMinute: 540 }, { startMinute: 540, endMinute: 600 }),
  ).toBe(false);
});
