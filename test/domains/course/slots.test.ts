import { parseSlot, suggestCustomTimes } from '@/domains/course/slots';
import { buildSchedule } from '@/test/builders/schedule';

const schedule = buildSchedule();
const NO_OWN_TIMES = { customStart: null, customEnd: null };

test('a tapped cell gives its day and periods', () => {
  expect(parseSlot({ weekday: '3', startPeriod: '5', periodCount: '2' }, schedule)).toEqual({
    weekday: 3,
    startPeriod: 5,
    periodCount: 2,
    ...NO_OWN_TIMES,
  });
});

test.each([{}, { weekday: '9', startPeriod: '13', periodCount: 'x', start: '25:00' }])(
  '%j gives the first free period of the week',
  (parameters) => {
    expect(parseSlot(parameters, schedule)).toEqual({
      weekday: 1,
      startPeriod: 3,
      periodCount: 1,
      ...NO_OWN_TIMES,
    });
  },
);

test('a slot ends with the last period', () => {
  expect(parseSlot({ startPeriod: '11', periodCount: '5' }, schedule).periodCount).toBe(2);
});

test('a time within a period gives that period', () => {
  expect(parseSlot({ start: '11:00' }, schedule)).toMatchObject({
    startPeriod: 4,
    ...NO_OWN_TIMES,
  });
});

test.each([
  ['12:30', '13:30'],
  ['23:30', '24:00'],
])('%s, outside the periods, gives own times until %s', (start, customEnd) => {
  expect(parseSlot({ start }, schedule)).toMatchObject({ customStart: start, customEnd });
});

test('own times that the timetable has around a period are suggested once each', () => {
  const early = { customStart: '08:30', customEnd: '10:00' };
  const sessions = [
    early,
    { ...early, weekday: 2 },
    { customStart: '15:00', customEnd: '16:00' },
    {},
  ];
  const timing = { startPeriod: 1, periodCount: 1, ...NO_OWN_TIMES };

  expect(
    suggestCustomTimes(buildSchedule({ courses: [{ name: 'Math', sessions }] }), timing),
  ).toEqual([{ startMinute: 510, endMinute: 600 }]);
});
