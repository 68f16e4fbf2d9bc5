import { formatPageTitle, getGridPage, getWeekOrigin } from '@/domains/schedule/grid/pages';
import { getPreviewPage } from '@/domains/schedule/grid/preview';
import { buildSchedule } from '@/test/builders/schedule';
import { describeInTimeZones, TIME_ZONES } from '@/test/support/timeZones';

const schedule = buildSchedule();

function buildSundayFirstSchedule(weekdays: number[]) {
  const sessions = weekdays.map((weekday) => ({ weekday }));
  return buildSchedule({ timetable: { firstWeekday: 7 }, courses: [{ name: 'Math', sessions }] });
}

describeInTimeZones(TIME_ZONES, () => {
  test('a 7-day page starts on the first weekday', () => {
    const page = getGridPage(buildSchedule({ timetable: { firstWeekday: 6 } }), 7, '2026-09-09');
    expect(page.range).toEqual({ start: '2026-09-05', end: '2026-09-11' });
  });

  test('a 5-day page shows Monday to Friday', () => {
    expect(getGridPage(schedule, 5, '2026-09-13').dates).toEqual([
      '2026-09-07',
      '2026-09-08',
      '2026-09-09',
      '2026-09-10',
      '2026-09-11',
    ]);
  });

  test('a Sunday-first timetable with Sunday classes and none on Friday shows Sunday to Thursday', () => {
    const { dates } = getGridPage(buildSundayFirstSchedule([7, 4]), 5, '2026-09-09');
    expect([dates[0], dates[4]]).toEqual(['2026-09-06', '2026-09-10']);
  });

  test('a Sunday-first timetable with Friday classes shows Monday to Friday', () => {
    const { dates } = getGridPage(buildSundayFirstSchedule([7, 5]), 5, '2026-09-09');
    expect([dates[0], dates[4]]).toEqual(['2026-09-07', '2026-09-11']);
  });

  test('3-day pages start at the date and advance by three days', () => {
    expect([0, 1].map((offset) => getGridPage(schedule, 3, '2026-09-12', offset).range)).toEqual([
      { start: '2026-09-12', end: '2026-09-14' },
      { start: '2026-09-15', end: '2026-09-17' },
    ]);
  });

  test('paging across the clock changes of autumn keeps whole weeks', () => {
    expect(getGridPage(schedule, 7, '2026-09-07', 9).range).toEqual({
      start: '2026-11-09',
      end: '2026-11-15',
    });
  });

  test.each([
    ['2026-09-06', 'Not in term'],
    ['2026-09-07', 'Week 1'],
    ['2027-01-24', 'Week 20'],
    ['2027-01-25', 'Not in term'],
  ])('the week of %s is titled "%s"', (date, expected) => {
    expect(formatPageTitle(schedule, getGridPage(schedule, 7, date))).toBe(expected);
  });

  test('a page that spans two week numbers shows both', () => {
    const tuesdayTerm = buildSchedule({ timetable: { termStart: '2026-09-01' } });
    expect(formatPageTitle(tuesdayTerm, getGridPage(tuesdayTerm, 7, '2026-09-07'))).toBe(
      'Weeks 1–2',
    );
  });
});

test('a week that does not count is titled "Week off"', () => {
  const changes = [
    { kind: 'daysOff', name: 'Break', date: '2026-10-19', endDate: '2026-10-25', skipsWeeks: true },
  ];
  const term = buildSchedule({ changes });
  expect(formatPageTitle(term, getGridPage(term, 5, '2026-10-20'))).toBe('Week off');
});

test('a week that starts on a hidden Saturday opens on the page of its weekdays', () => {
  const term = buildSchedule({ timetable: { termStart: '2026-09-05' } });
  expect(getGridPage(term, 5, getWeekOrigin(term, 5, 1)).dates[0]).toBe('2026-09-07');
});

test('the preview shows the week with the most classes', () => {
  const term = buildSchedule({
    courses: [{ name: 'Math' }, { name: 'Lab', sessions: [{ weeks: [5] }] }],
  });
  expect(getPreviewPage(term).range.start).toBe('2026-10-05');
});

test('the preview has a weekend only when it has classes', () => {
  const weekendTerm = buildSchedule({ courses: [{ name: 'Math', sessions: [{ weekday: 6 }] }] });
  expect([schedule, weekendTerm].map((term) => getPreviewPage(term).dates.length)).toEqual([5, 7]);
});

test('the preview of a term that starts on Wednesday takes Monday from the same teaching week', () => {
  const term = buildSchedule({ timetable: { termStart: '2026-09-02' } });
  expect(getPreviewPage(term).dates).toEqual([
    '2026-09-07',
    '2026-09-08',
    '2026-09-02',
    '2026-09-03',
    '2026-09-04',
  ]);
});
