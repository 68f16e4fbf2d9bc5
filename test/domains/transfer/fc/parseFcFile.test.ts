import { readFileSync } from 'node:fs';

import { parseFcFile } from '@/domains/transfer/fc/parseFcFile';
import { serializeFcFile } from '@/domains/transfer/fc/serializeFcFile';
import { buildSchedule } from '@/test/builders/schedule';

const SCHEDULE = buildSchedule({
  courses: [{ name: 'Math' }, { name: '物理' }],
  reminders: [{ courseId: 'math' }],
  items: [{}],
  changes: [{ kind: 'cancellation', sessionId: 'math-1', date: '2026-09-14' }],
});
const TEXT = serializeFcFile(SCHEDULE, 'backup');

const parseText = (text: string) => parseFcFile(Buffer.from(text));

function parseEdited(edit) {
  const file = JSON.parse(TEXT);
  edit(file);
  return parseText(JSON.stringify(file));
}

describe('a valid file', () => {
  test.each([
    ['typical', 'Spring 2027', 8, 16],
    ['edge-cases', 'Wintersemester 2026/27 – Zweitfach & Wahlpflicht', 6, 8],
    ['large', 'Generated 7', 120, 300],
  ])('%s.fc gives all its rows', (sample, name, courseCount, sessionCount) => {
    const { schedule } = parseFcFile(readFileSync(`dev/samples/${sample}.fc`));
    expect(schedule.timetable.name).toBe(name);
    expect(schedule.courses).toHaveLength(courseCount);
    expect(schedule.sessions).toHaveLength(sessionCount);
  });

  test.each([
    ['a byte order mark', `\ufeff${TEXT}`],
    ['CRLF line ends', JSON.stringify(JSON.parse(TEXT), null, 2).replaceAll('\n', '\r\n')],
    [
      'another key order',
      JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(TEXT)).reverse())),
    ],
    ['no null fields', JSON.stringify(JSON.parse(TEXT), (_key, value) => value ?? undefined)],
    ['unknown keys', TEXT.replaceAll('{"', '{"credits":5,"')],
    ['no timetableId', TEXT.replaceAll('"timetableId":"autumn",', '')],
  ])('is the same with %s', (_difference, text) => {
    expect(parseText(text).schedule).toEqual(SCHEDULE);
  });

  test('may list its periods in any order', () => {
    expect(parseEdited((file) => file.periods.reverse()).schedule).toEqual(SCHEDULE);
  });

  test('may have any createdAt and isActive', () => {
    const result = parseEdited((file) =>
      Object.assign(file.timetable, { createdAt: 5, isActive: 1 }),
    );
    expect(result.status).toBe('valid');
  });

  test('gets the default icon for an unknown one', () => {
    const { schedule } = parseEdited((file) => (file.courses[0].icon = 'unicorn'));
    expect(schedule.courses[0].icon).toBe('book-open');
  });
});

describe('an invalid file', () => {
  test.each([
    ['version-9', 'Unsupported file version'],
    ['other-json', 'Not a timetable file'],
    ['truncated', 'This file is cut off or damaged'],
  ])('%s.fc gives "%s"', (name, title) => {
    expect(parseFcFile(readFileSync(`test/fixtures/fc/${name}.fc`)).problem.title).toBe(title);
  });

  test.each([
    [
      'impossible-date',
      'The timetable has an invalid term start (“2027-02-30”). Choose a date that exists.',
    ],
    ['overlapping-periods', 'Period 1 overlaps period 2.'],
    [
      'session-exceeds-periods',
      'A class time of “Linear Algebra” runs past the last period. The timetable has only 3 periods.',
    ],
    ['unknown-course-id', 'Class time 1 belongs to a course that isn’t in the file.'],
  ])('%s.fc names its mistake', (name, message) => {
    expect(parseFcFile(readFileSync(`test/fixtures/fc/${name}.fc`)).problem.message).toBe(message);
  });

  test.each([
    ['no bytes', Buffer.alloc(0), 'This file is empty'],
    ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le'), 'Couldn’t read this file'],
    ['a web page', Buffer.from('<!doctype html>'), 'Not a timetable file'],
    ['over 20 MB', Buffer.alloc(20 * 1024 * 1024 + 1), 'This file is too large'],
    [
      'a cut inside a character',
      Buffer.from(TEXT).subarray(0, TEXT.indexOf('物') + 1),
      'This file is cut off or damaged',
    ],
  ])('with %s says so', (_content, bytes, title) => {
    expect(parseFcFile(bytes).problem.title).toBe(title);
  });

  test.each([
    [
      'The course “Math” has an invalid colour (“blue”). Use a colour such as #3B82F6.',
      (file) => (file.courses[0].color = 'blue'),
    ],
    [
      'The timetable has an invalid term start (“07/09/2026”). Write it like 2026-09-30.',
      (file) => (file.timetable.termStart = '07/09/2026'),
    ],
    ['Course 2 has no name.', (file) => delete file.courses[1].name],
    ['Course 1 is damaged.', (file) => (file.courses[0] = 7)],
    [
      'A reminder for “Math” has an invalid on or off setting (“yes”).',
      (file) => (file.reminders[0].enabled = 'yes'),
    ],
    [
      'A class time of “Math” runs past the last week. The term has only 20 weeks.',
      (file) => file.sessions[0].weeks.push(21),
    ],
    [
      'The course “物理” has the same id as an earlier entry.',
      (file) => (file.courses[1].id = 'math'),
    ],
    ['The periods aren’t numbered 1 to 11.', (file) => file.periods.shift()],
    ['The timetable has no periods.', (file) => (file.periods = [])],
    ['The list of courses is missing or damaged.', (file) => delete file.courses],
    [
      '“Study group” belongs to a course that isn’t in the file.',
      (file) => (file.items[0].courseId = 'art'),
    ],
    [
      'Schedule change 1 belongs to a class that isn’t in the file.',
      (file) => (file.changes[0].sessionId = 'art-1'),
    ],
    [
      'A class on 2026-09-14 has two changes that conflict.',
      (file) => file.changes.push({ ...file.changes[0], id: 'second' }),
    ],
  ])('says: %s', (message, edit) => {
    expect(parseEdited(edit).problem.message).toBe(message);
  });

  test('is refused for its row count before its rows are validated', () => {
    const { problem } = parseEdited((file) => (file.courses = Array(501).fill(null)));
    expect(problem.message).toBe('A timetable can hold at most 500 courses.');
  });
});

test('a course with more than 10 reminders is refused by name', () => {
  const reminders = Array.from({ length: 11 }, () => ({ courseId: 'math' }));

  const { problem } = parseText(serializeFcFile(buildSchedule({ reminders }), 'share'));

  expect(problem.message).toBe('“Math” has more than 10 class reminders.');
});
