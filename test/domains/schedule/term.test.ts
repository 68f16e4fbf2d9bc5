import { toIsoDate } from '@/core/dates';
import { getTermRange, getWeekNumber, getWeekRange } from '@/domains/schedule/term';
import { buildSchedule } from '@/test/builders/schedule';
import { describeInTimeZones, TIME_ZONES } from '@/test/support/timeZones';

function buildBreak(date: string, endDate: string, skipsWeeks = true) {
  return { kind: 'daysOff', name: 'Break', date, endDate, skipsWeeks };
}

describeInTimeZones(TIME_ZONES, () => {
  test.each([
    ['2026-09-06', null],
    ['2026-09-07', 1],
    ['2026-09-13', 1],
    ['2026-09-14', 2],
    ['2027-01-24', 20],
    ['2027-01-25', null],
  ])('the week number of %s is %s', (date, expected) => {
    expect(getWeekNumber(buildSchedule(), date)).toBe(expected);
  });

  test('weeks of a term that starts on a Tuesday change on Tuesdays', () => {
    const schedule = buildSchedule({ timetable: { termStart: '2026-09-01' } });

    expect(
      ['2026-08-31', '2026-09-07', '2026-09-08'].map((date) => getWeekNumber(schedule, date)),
    ).toEqual([null, 1, 2]);
  });

  test('00:30 after a spring clock change is in the new week', () => {
    const schedule = buildSchedule({ timetable: { termStart: '2027-03-01' } });

    expect(getWeekNumber(schedule, toIsoDate(new Date(2027, 2, 15, 0, 30)))).toBe(3);
  });
});

describe('a week off that does not count', () => {
  const schedule = buildSchedule({ changes: [buildBreak('2026-10-19', '2026-10-25')] });

  test('has no week number', () => {
    expect(getWeekNumber(schedule, '2026-10-21')).toBeNull();
  });

  test('shifts later weeks', () => {
    expect(getWeekRange(schedule, 7)).toEqual({ start: '2026-10-26', end: '2026-11-01' });
  });

  test('shifts the end of the term', () => {
    expect(getTermRange(schedule).end).toBe('2027-01-31');
  });
});

test('a week off that counts keeps the week numbers', () => {
  const schedule = buildSchedule({ changes: [buildBreak('2026-10-19', '2026-10-25', false)] });

  expect(getWeekNumber(schedule, '2026-10-26')).toBe(8);
});

test('a break from Saturday to the next Sunday skips one week', () => {
  const schedule = buildSchedule({ changes: [buildBreak('2026-10-17', '2026-10-25')] });

  expect(getWeekNumber(schedule, '2026-10-26')).toBe(7);
});

test('a week in two overlapping breaks is skipped once', () => {
  const changes = [buildBreak('2026-10-19', '2026-10-25'), buildBreak('2026-10-19', '2026-11-01')];

  expect(getWeekNumber(buildSchedule({ changes }), '2026-11-02')).toBe(7);
});

test('a break before the term shifts nothing', () => {
  const schedule = buildSchedule({ changes: [buildBreak('2026-08-24', '2026-08-30')] });

  expect(getWeekNumber(schedule, '2026-09-07')).toBe(1);
});
