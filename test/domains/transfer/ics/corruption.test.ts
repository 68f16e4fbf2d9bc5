import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { parseFcFile } from '@/domains/transfer/fc/parseFcFile';
import { serializeFcFile } from '@/domains/transfer/fc/serializeFcFile';

import { parseText } from './support';

const LINES = readFileSync('test/fixtures/ics/university.ics', 'utf8').split('\n');

const rule = fc
  .tuple(
    fc.constantFrom('HOURLY', 'DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'),
    fc.subarray(
      [
        'INTERVAL=7',
        'INTERVAL=12',
        'INTERVAL=0',
        'COUNT=0',
        'UNTIL=20270231',
        'BYDAY=5TU',
        'BYDAY=SU,TU',
        'BYMONTH=2',
        'BYMONTHDAY=31',
        'BYSETPOS=9',
        'BYHOUR=23',
      ],
      { maxLength: 3 },
    ),
  )
  .map(([frequency, parts]) => [`RRULE:FREQ=${frequency}`, ...parts].join(';'));

const property = fc
  .tuple(
    fc.constantFrom(
      ...['BEGIN', 'END', 'DTSTART', 'DTEND', 'DURATION', 'EXDATE', 'RDATE', 'RECURRENCE-ID'],
      ...['RRULE', 'GEO', 'SUMMARY', 'SUMMARY;VALUE=DATE', 'DTSTART;TZID=', 'X-TERMBELL-COURSE'],
    ),
    fc.constantFrom(
      ...['', ' ', 'VEVENT', '00010101', '99991231T235959Z', '20270111T250000', '20270111T240000'],
      ...['-PT1H', 'P9999W', '91;181', '55.9;-3.1', '20270111T090000/PT1H'],
    ),
  )
  .map(([name, value]) => `${name}:${value}`);

test('a calendar with one corrupted line is refused with a message, or gives a valid timetable', () => {
  const corruption = fc.property(
    fc.nat(LINES.length - 1),
    fc.constantFrom(0, 1),
    fc.oneof(rule, property, fc.constantFrom(...LINES)),
    (index, deleteCount, line) => {
      const lines = [...LINES];
      lines.splice(index, deleteCount, line);
      const result = parseText(lines.join('\n'));

      if (result.status === 'invalid') expect(result.problem.message).not.toBe('');
      else
        expect(
          parseFcFile(Buffer.from(serializeFcFile(result.schedule, 'backup'))).problem,
        ).toBeUndefined();
    },
  );
  fc.assert(corruption, { seed: 8, numRuns: 300 });
});
