import { parseClockTime } from '@/core/dates';
import { inferPeriods } from '@/domains/transfer/ics/inferPeriods';

/** Takes "09:00-10:00 …" and gives "09:00+60 …". */
function describeInferredPeriods(classTimes: string): string {
  const ranges = classTimes.split(' ').map((range) => ({
    startMinute: parseClockTime(range),
    endMinute: parseClockTime(range.slice(6)),
  }));
  return inferPeriods(ranges)
    .map(({ start, durationMin }) => `${start}+${durationMin}`)
    .join(' ');
}

test('classes at the same minutes past the hour give hourly periods for the whole day', () => {
  expect(describeInferredPeriods('10:10-11:00 14:10-16:00')).toBe(
    '09:10+50 10:10+50 11:10+50 12:10+50 13:10+50 14:10+50 15:10+50 16:10+50',
  );
});

test('classes that fit a template give all of its periods', () => {
  expect(describeInferredPeriods('09:00-10:30 14:40-16:10')).toBe(
    '09:00+90 10:40+90 13:00+90 14:40+90 16:20+90 18:00+90',
  );
});

test('a long class spans the periods of two short ones', () => {
  expect(describeInferredPeriods('08:05-11:25 08:05-09:35 09:55-11:25')).toBe('08:05+90 09:55+90');
});

test('a rare class does not cut up the period of a frequent one', () => {
  expect(describeInferredPeriods('08:05-09:35 08:05-09:35 08:20-09:25')).toBe('08:05+90');
});
