import { buildEvent, buildMorningEvent } from '@/test/builders/calendarFile';
import { describeInTimeZones } from '@/test/support/timeZones';

import { listClasses, listDates, parseEvents } from './support';

const buildSeries = (...lines: string[]) =>
  buildMorningEvent('Math', '20260907', 'UID:math', ...lines);
const THREE_WEEKS = 'RRULE:FREQ=WEEKLY;COUNT=3';

describe('a rule', () => {
  test.each([
    ['FREQ=WEEKLY;INTERVAL=2;COUNT=3', ['09-07', '09-21', '10-05']],
    ['FREQ=WEEKLY;BYDAY=MO,WE;COUNT=3', ['09-07', '09-09', '09-14']],
    ['FREQ=WEEKLY;BYDAY=WE;COUNT=2', ['09-09', '09-16']],
    ['FREQ=WEEKLY;UNTIL=20260914T090000', ['09-07', '09-14']],
    ['FREQ=WEEKLY;UNTIL=20260914', ['09-07', '09-14']],
    ['FREQ=DAILY;INTERVAL=7;COUNT=2', ['09-07', '09-14']],
    ['FREQ=WEEKLY;COUNT=2;', ['09-07', '09-14']],
  ])('%s gives %j', (rule, dates) => {
    const { schedule } = parseEvents(buildSeries(`RRULE:${rule}`));
    expect(listDates(schedule)).toEqual(dates.map((date) => `2026-${date}`));
  });

  test('without an end fills 30 weeks', () => {
    const { schedule, notes } = parseEvents(buildSeries('RRULE:FREQ=WEEKLY'));
    expect(listDates(schedule)).toHaveLength(30);
    expect(notes[0].message).toMatch(/^A timetable covers up to 30 weeks/);
  });

  test.each([
    'FREQ=SECONDLY',
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=DAILY;INTERVAL=7;BYDAY=TU',
    'FREQ=DAILY;BYDAY=1MO',
    'FREQ=WEEKLY;INTERVAL=999999999',
  ])('%s, which would take too long to expand, is named as left out', (rule) => {
    const { problem } = parseEvents(buildSeries(`RRULE:${rule}`));
    expect(problem.message).toMatch(/^Termbell can’t follow the repeat pattern of “Math”\./);
  });

  test('that ends before it starts is named as left out', () => {
    const { problem } = parseEvents(buildSeries('RRULE:FREQ=WEEKLY;UNTIL=20260101'));
    expect(problem.message).toMatch(/^The repeat pattern of “Math” gives no date\./);
  });

  test('that gives over 100,000 dates is refused', () => {
    const { problem } = parseEvents(...Array(1000).fill(buildSeries('RRULE:FREQ=WEEKLY')));
    expect(problem.message).toMatch(/^A calendar can have at most 100,000 dates/);
  });
});

describe('an exception', () => {
  const buildOverride = (...lines: string[]) =>
    buildEvent('UID:math', 'RECURRENCE-ID:20260914T090000', ...lines);

  test.each(['EXDATE:20260914T090000', 'EXDATE;VALUE=DATE:20260914', 'EXDATE:20260914'])(
    '%s leaves a gap in the weeks',
    (line) => {
      expect(parseEvents(buildSeries(THREE_WEEKS, line)).schedule.sessions[0].weeks).toEqual([
        1, 3,
      ]);
    },
  );

  test('RDATE adds an extra class', () => {
    const { schedule } = parseEvents(buildSeries(THREE_WEEKS, 'RDATE:20260910T140000'));
    expect(schedule.changes).toMatchObject([
      { kind: 'extraClass', date: '2026-09-10', start: '14:00', end: '15:00' },
    ]);
  });

  test('a cancelled instance leaves a gap and a note', () => {
    const override = buildOverride('DTSTART:20260914T090000', 'STATUS:CANCELLED');
    const { schedule, notes } = parseEvents(buildSeries(THREE_WEEKS), override);
    expect(listDates(schedule)).toEqual(['2026-09-07', '2026-09-21']);
    expect(notes.map(({ title }) => title)).toEqual(['1 cancelled event left out']);
  });

  test('a moved instance becomes a moved class', () => {
    const override = buildOverride('DTSTART:20260915T140000', 'DTEND:20260915T153000');
    const { schedule } = parseEvents(override, buildSeries(THREE_WEEKS));
    expect(schedule.changes).toMatchObject([
      {
        kind: 'adjustment',
        date: '2026-09-14',
        newDate: '2026-09-15',
        start: '14:00',
        end: '15:30',
      },
    ]);
  });

  test('another room on one instance becomes a room change', () => {
    const override = buildOverride('DTSTART:20260914T090000', 'DURATION:PT1H', 'LOCATION:B2');
    const { schedule } = parseEvents(buildSeries(THREE_WEEKS, 'LOCATION:A1'), override);
    expect(schedule.changes).toMatchObject([
      { kind: 'adjustment', date: '2026-09-14', newDate: null, start: null, classroom: 'B2' },
    ]);
  });
});

describeInTimeZones(['Europe/London'], () => {
  const WINDOWS_ZONE = [
    'BEGIN:VTIMEZONE\r\nTZID:W. Europe Standard Time',
    'BEGIN:STANDARD\r\nDTSTART:16010101T030000\r\nTZOFFSETFROM:+0200\r\nTZOFFSETTO:+0100',
    'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10\r\nEND:STANDARD',
    'BEGIN:DAYLIGHT\r\nDTSTART:16010101T020000\r\nTZOFFSETFROM:+0100\r\nTZOFFSETTO:+0200',
    'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3\r\nEND:DAYLIGHT\r\nEND:VTIMEZONE',
  ].join('\r\n');

  /** Mondays on both sides of 25 October, when European clocks go back. */
  const buildZonedSeries = (start: string, rule = 'COUNT=2', ...lines: string[]) =>
    buildEvent(
      'SUMMARY:Math',
      `DTSTART${start}`,
      'DURATION:PT1H',
      `RRULE:FREQ=WEEKLY;${rule}`,
      ...lines,
    );
  const listStarts = (schedule) => listClasses(schedule).map((text) => text.slice(5, 16));

  test.each([
    [':20261019T090000', ['10-19 09:00', '10-26 09:00']],
    [':20261019T090000Z', ['10-19 10:00', '10-26 09:00']],
    [';TZID=Europe/London:20261019T090000', ['10-19 09:00', '10-26 09:00']],
    [';TZID=America/New_York:20261019T090000', ['10-19 14:00', '10-26 13:00']],
    [';TZID=Asia/Tokyo:20261019T070000', ['10-18 23:00', '10-25 22:00']],
    [';TZID="W. Europe Standard Time":20261019T090000', ['10-19 08:00', '10-26 08:00']],
  ])('DTSTART%s gives %j on the phone', (start, starts) => {
    expect(listStarts(parseEvents(WINDOWS_ZONE, buildZonedSeries(start)).schedule)).toEqual(starts);
  });

  test('classes listed singly in UTC form one session across the clock change', () => {
    const events = ['20261019T080000Z', '20261026T090000Z'].map((start) =>
      buildEvent('SUMMARY:Math', `DTSTART:${start}`, 'DURATION:PT1H'),
    );
    expect(parseEvents(...events).schedule.sessions).toMatchObject([{ weeks: [1, 2] }]);
  });

  test('UNTIL and EXDATE in UTC apply to a series in a named zone', () => {
    const series = buildZonedSeries(
      ';TZID=Asia/Shanghai:20261019T180000',
      'UNTIL=20261102T100000Z',
      'EXDATE:20261026T100000Z',
    );
    expect(listDates(parseEvents(series).schedule)).toEqual(['2026-10-19', '2026-11-02']);
  });

  test('a zone that is neither known nor defined keeps its times, with a note', () => {
    const { schedule, notes } = parseEvents(
      buildZonedSeries(';TZID=GMT Standard Time:20261019T090000'),
    );
    expect(listStarts(schedule)).toEqual(['10-19 09:00', '10-26 09:00']);
    expect(notes.map(({ title }) => title)).toEqual(['Times are kept as written']);
  });

  test('a zone other than the phone’s is named in a note', () => {
    const { notes } = parseEvents(buildZonedSeries(';TZID=Europe/Berlin:20261019T090000'));
    expect(notes[0].message).toMatch(/^The file uses “Europe\/Berlin”/);
  });
});
