import fc from 'fast-check';
import ICAL from 'ical.js';

import { parseFcFile } from '@/domains/transfer/fc/parseFcFile';
import { serializeFcFile } from '@/domains/transfer/fc/serializeFcFile';
import { serializeIcsFile } from '@/domains/transfer/ics/serializeIcsFile';
import { arbitrarySchedule } from '@/test/builders/arbitrarySchedule';
import { buildSchedule } from '@/test/builders/schedule';
import { describeInTimeZones } from '@/test/support/timeZones';

import { listClasses, parseText } from './support';

const NOW = new Date('2026-09-01T12:00:00Z');

const listUids = (text: string) => text.match(/^UID:.*$/gm);

describeInTimeZones(['America/New_York', 'Australia/Sydney'], () => {
  test('export followed by import gives the same classes across a clock change', () => {
    const property = fc.property(arbitrarySchedule, (schedule) => {
      fc.pre(listClasses(schedule).length > 0);
      const imported = parseText(serializeIcsFile(schedule, NOW)).schedule;

      expect(listClasses(imported).sort()).toEqual(listClasses(schedule).sort());
      expect(parseFcFile(Buffer.from(serializeFcFile(imported, 'backup'))).status).toBe('valid');
    });
    fc.assert(property, { seed: 7, numRuns: 100 });
  });
});

test('ical.js expands an exported session to its weeks', () => {
  const schedule = buildSchedule({ courses: [{ name: 'Math', sessions: [{ weeks: [1, 2, 9] }] }] });
  const calendar = ICAL.Component.fromString(serializeIcsFile(schedule, NOW));
  const iterator = new ICAL.Event(calendar.getFirstSubcomponent('vevent')).iterator();

  expect(Array.from({ length: 4 }, () => iterator.next()?.toString())).toEqual([
    '2026-09-07T08:00:00',
    '2026-09-14T08:00:00',
    '2026-11-02T08:00:00',
    undefined,
  ]);
});

test('a one-off class comes back as a class', () => {
  const schedule = buildSchedule({ courses: [{ name: 'Math', sessions: [{ weeks: [3] }] }] });
  const imported = parseText(serializeIcsFile(schedule, NOW)).schedule;

  expect(listClasses(imported)).toEqual(['2026-09-21 08:00–09:40 Math']);
  expect(imported.items).toEqual([]);
});

test('a course comes back with its instructor and coordinates', () => {
  const course = { name: 'Math', instructor: 'Okafor, N.', lat: 55.92, lng: -3.17 };
  const text = serializeIcsFile(buildSchedule({ courses: [course] }), NOW);
  expect(parseText(text).schedule.courses).toMatchObject([{ ...course, note: null }]);
});

test('the UIDs stay the same after a course is renamed and a class is moved again', () => {
  const exportWith = (name: string, newDate: string) => {
    const changes = [{ kind: 'adjustment', sessionId: 'math-1', date: '2026-09-14', newDate }];
    return serializeIcsFile(buildSchedule({ courses: [{ id: 'math', name }], changes }), NOW);
  };
  const expectedUids = ['UID:math-1@termbell', 'UID:math-1:2026-09-14@termbell'];

  expect(listUids(exportWith('Math', '2026-09-15'))).toEqual(expectedUids);
  expect(listUids(exportWith('Algebra', '2026-09-16'))).toEqual(expectedUids);
});

test('a line break in a name adds no property', () => {
  const schedule = buildSchedule({ courses: [{ id: 'math', name: 'Math\rUID:a\r\nUID:b' }] });
  expect(listUids(serializeIcsFile(schedule, NOW))).toEqual(['UID:math-1@termbell']);
});

test('an export leaves out the items', () => {
  expect(serializeIcsFile(buildSchedule({ items: [{}] }), NOW)).not.toContain('Study group');
});
