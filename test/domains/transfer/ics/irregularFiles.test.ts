import { buildCalendar, buildMorningEvent } from '@/test/builders/calendarFile';

import { listClasses, listDates, parseEvents, parseText } from './support';

const RULE = 'RRULE:FREQ=WEEKLY;COUNT=2';
const MATH = buildMorningEvent('Math', '20260907', RULE);
const MATH_DATES = ['2026-09-07', '2026-09-14'];
const TEXT = buildCalendar(MATH);

describe('gives the classes of a clean file, without a note', () => {
  test.each([
    ['with LF line ends', TEXT.replaceAll('\r\n', '\n')],
    ['with CR line ends', TEXT.replaceAll('\r\n', '\r')],
    ['with doubled CRs', TEXT.replace('Math', 'Ma\r\n th').replaceAll('\r', '\r\r')],
    ['with blank lines', TEXT.replaceAll('\r\n', '\r\n\r\n')],
    ['with trailing spaces', TEXT.replaceAll('\r\n', ' \r\n')],
    ['in lower case', TEXT.toLowerCase().replace('math', 'Math')],
    ['with text after the calendar', `${TEXT}<!-- generated in 3 ms -->`],
    ['with spaces in a rule', TEXT.replace(';COUNT', '; COUNT')],
    ['with a DURATION', TEXT.replace('DTEND:20260907T100000', 'DURATION:PT1H')],
    ['with UNTIL as a date', TEXT.replace('COUNT=2', 'UNTIL=20260914')],
    ['with an RDATE that is a date', TEXT.replace(RULE, 'RDATE;VALUE=DATE:20260914')],
    ['with an empty rule', TEXT.replace(RULE, 'RRULE:\r\nRDATE:20260914T090000')],
    ['with an EXDATE list', TEXT.replace('COUNT=2', 'COUNT=4\r\nEXDATE:20260921,20260928')],
    ['with an EXDATE at midnight', TEXT.replace('COUNT=2', 'COUNT=3\r\nEXDATE:20260921T000000')],
  ])('%s', (_description, text) => {
    const { schedule, notes } = parseText(text);
    expect(listClasses(schedule)).toEqual([
      '2026-09-07 09:00–10:00 Math',
      '2026-09-14 09:00–10:00 Math',
    ]);
    expect(notes).toEqual([]);
  });
});

test('an event without its END line does not absorb the next one', () => {
  const art = buildMorningEvent('Art', '20260908', RULE).replace('END:VEVENT', '');
  const { schedule } = parseEvents(art, MATH);
  expect(schedule.courses.map(({ name }) => name)).toEqual(['Math', 'Art']);
});

test.each([
  ['2026-09-13', 'MO'],
  ['2026-09-20', 'SU'],
])('the first Sunday of a fortnightly rule is %s with WKST=%s', (expectedDate, weekStart) => {
  const rule = `RRULE:FREQ=WEEKLY;INTERVAL=2;COUNT=2;BYDAY=TU,SU;WKST=${weekStart}`;
  const { schedule } = parseEvents(buildMorningEvent('Math', '20260908', rule));
  expect(listDates(schedule)).toEqual(['2026-09-08', expectedDate]);
});

test.each(['Bring a calculator', 'End: 10:00', 'ATTENDEE;CN="Jo:mailto:jo@example.com'])(
  'the line "%s" is skipped with a note, and its event is kept',
  (line) => {
    const { schedule, notes } = parseEvents(buildMorningEvent('Math', '20260907', line, RULE));
    expect(listDates(schedule)).toEqual(MATH_DATES);
    expect(notes).toMatchObject([{ title: 'Some details were skipped' }]);
  },
);

test.each([
  ['RRULE:FREQ=FORTNIGHTLY', '1 event left out'],
  ['RRULE:FREQ=WEEKLY;BYDAY=XX', '1 event left out'],
  ['EXRULE:FREQ=WEEKLY;INTERVAL=2', '1 repeating event left out'],
])('an event with "%s" is left out with a note, and the others are kept', (line, title) => {
  const { schedule, notes } = parseEvents(MATH, buildMorningEvent('Art', '20260908', line));
  expect(listDates(schedule)).toEqual(MATH_DATES);
  expect(notes).toMatchObject([{ title, message: expect.stringContaining('“Art”') }]);
});

test('a second calendar that is cut off refuses the file', () => {
  expect(parseText(TEXT + TEXT.slice(0, -30)).problem.title).toBe(
    'This file is cut off or damaged',
  );
});

test('a file with over 10,000 malformed lines is refused', () => {
  const { problem } = parseEvents(MATH, 'junk\r\n'.repeat(10_001));
  expect(problem.title).toBe('This calendar is damaged');
});
