import { listIntegers } from '@/core/collections';
import { addDays } from '@/core/dates';
import { parseIcsFile } from '@/domains/transfer/ics/parseIcsFile';
import { buildCalendar, buildEvent, buildMorningEvent } from '@/test/builders/calendarFile';

import { listClasses, listDates, parseEvents, parseText } from './support';

const MATH = buildMorningEvent('Math', '20260909', 'RRULE:FREQ=WEEKLY;COUNT=2');

/** One event for each Monday, counted in weeks from 7 September 2026. */
function buildMondays(title: string, weekOffsets: number[], ...lines: string[]) {
  return weekOffsets.map((offset) =>
    buildMorningEvent(title, addDays('2026-09-07', offset * 7).replaceAll('-', ''), ...lines),
  );
}

describe('classes listed singly', () => {
  test('become one session with their weeks', () => {
    const { schedule } = parseEvents(...buildMondays('Math', [4, 0, 2], 'LOCATION:A1'));
    expect(schedule.courses).toMatchObject([{ name: 'Math', classroom: 'A1' }]);
    expect(schedule.sessions).toMatchObject([{ weekday: 1, weeks: [1, 3, 5], classroom: null }]);
  });

  test('keep a room that only some of them have', () => {
    const events = [...buildMondays('Math', [0, 1], 'LOCATION:A1'), ...buildMondays('Math', [2])];
    expect(listClasses(parseEvents(...events).schedule)).toEqual([
      '2026-09-07 09:00–10:00 Math A1',
      '2026-09-14 09:00–10:00 Math A1',
      '2026-09-21 09:00–10:00 Math',
    ]);
  });

  test('count once when listed twice', () => {
    const { schedule, notes } = parseEvents(...buildMondays('Math', [0, 1, 1]));
    expect(listDates(schedule)).toEqual(['2026-09-07', '2026-09-14']);
    expect(notes.map(({ title }) => title)).toEqual(['1 duplicate left out']);
  });

  test('become courses in an export of a single week', () => {
    const events = [1, 2, 3, 4, 5].map((day) => buildMorningEvent(`Class ${day}`, `2026091${day}`));
    expect(parseEvents(...events).schedule.courses).toHaveLength(5);
  });
});

describe('an event that is no class', () => {
  test.each([
    [
      'one-off',
      ['DTSTART:20270510T090000', 'DTEND:20270510T110000'],
      '2027-05-10T09:00',
      '2027-05-10T11:00',
    ],
    ['all-day', ['DTSTART;VALUE=DATE:20260910'], '2026-09-10T00:00', '2026-09-11T00:00'],
    ['without an end', ['DTSTART:20260910T235900'], '2026-09-10T23:59', null],
    [
      'overnight',
      ['DTSTART:20260910T220000', 'DURATION:PT4H', 'RRULE:FREQ=WEEKLY;COUNT=1'],
      '2026-09-10T22:00',
      '2026-09-11T02:00',
    ],
  ])('becomes an item: %s', (_kind, lines, start, end) => {
    const { schedule } = parseEvents(MATH, buildEvent('SUMMARY:Other', ...lines));
    expect(schedule.items).toMatchObject([{ kind: 'event', title: 'Other', start, end }]);
  });

  test('keeps its room in its note', () => {
    const exam = buildMorningEvent(
      'Exam',
      '20261210',
      'LOCATION:Hall\\, east',
      'DESCRIPTION:Bring ID',
    );
    expect(parseEvents(MATH, exam).schedule.items[0].note).toBe('Hall, east\nBring ID');
  });
});

describe('the term', () => {
  const YEAR = buildCalendar(
    ...buildMondays('Math', [...listIntegers(0, 13), ...listIntegers(20, 37)]),
  );

  test('runs from the week of the first class to that of the last', () => {
    const { timetable } = parseEvents(MATH).schedule;
    expect(timetable).toMatchObject({ termStart: '2026-09-07', weekCount: 2 });
  });

  test('is named after the calendar', () => {
    const { timetable } = parseEvents('X-WR-CALNAME:Physics\\, year 2', MATH).schedule;
    expect(timetable.name).toBe('Physics, year 2');
  });

  test('starts on Sunday when there are classes on Sunday and none on Friday', () => {
    const { timetable } = parseEvents(
      buildMorningEvent('Math', '20260906', 'RRULE:FREQ=WEEKLY;COUNT=2'),
    ).schedule;
    expect(timetable).toMatchObject({ termStart: '2026-09-06', firstWeekday: 7 });
  });

  test('of a whole year is its first 30 weeks in autumn, and says what is left out', () => {
    const { schedule, notes } = parseText(YEAR, new Date(2026, 9, 14));
    expect(schedule.timetable).toMatchObject({ termStart: '2026-09-07', weekCount: 30 });
    expect(notes.map(({ title }) => title)).toEqual(['8 later dates left out']);
  });

  test('of a whole year is its second semester in spring', () => {
    const { schedule, notes } = parseText(YEAR, new Date(2027, 2, 1));
    expect(schedule.timetable).toMatchObject({ termStart: '2027-01-25', weekCount: 18 });
    expect(notes.map(({ title }) => title)).toEqual(['14 earlier dates left out']);
  });
});

describe('the file', () => {
  const TEXT = buildCalendar(MATH.replace('Math', '数学'));

  test.each([
    ['a byte order mark', `\ufeff${TEXT}`],
    ['LF line ends', TEXT.replaceAll('\r', '')],
    ['blank lines', `\n${TEXT.replaceAll('\n', '\n\r\n')}`],
    ['a folded line', TEXT.replace('数', '数\r\n\t')],
    ['two calendars', buildCalendar() + TEXT],
  ])('is the same with %s', (_difference, text) => {
    expect(parseText(text)).toEqual(parseText(TEXT));
  });

  test('is the same with a fold inside a character', () => {
    const bytes = Buffer.from(TEXT);
    const index = bytes.indexOf('数') + 1;
    const folded = Buffer.concat([
      bytes.subarray(0, index),
      Buffer.from('\r\n '),
      bytes.subarray(index),
    ]);
    expect(parseIcsFile(folded, new Date(2026, 8, 1)).schedule.courses[0].name).toBe('数学');
  });

  test.each([
    ['This file is cut off or damaged', TEXT.slice(0, -30)],
    ['This calendar is damaged', TEXT.replace('BEGIN:VEVENT', 'oops')],
    ['No classes in this calendar', buildCalendar()],
  ])('is refused with "%s"', (title, text) => {
    expect(parseText(text).problem.title).toBe(title);
  });

  test.each([
    ['1 event left out', buildMorningEvent('Lab', '20260230')],
    ['1 event left out', buildEvent('SUMMARY:Lab')],
    ['1 task left out', 'BEGIN:VTODO\r\nSUMMARY:Essay\r\nEND:VTODO'],
    ['Long text was shortened', MATH.replace('Math', 'x'.repeat(201))],
  ])('keeps its other events beside the note "%s"', (title, component) => {
    const { schedule, notes } = parseEvents(MATH, component);
    expect(schedule.courses[0].name).toBe('Math');
    expect(notes.map((note) => note.title)).toEqual([title]);
  });

  test('is refused past the limit of courses', () => {
    const events = listIntegers(1, 501).map((number) => MATH.replace('Math', `Course ${number}`));
    expect(parseEvents(...events).problem.message).toBe(
      'A timetable can hold at most 500 courses.',
    );
  });
});
