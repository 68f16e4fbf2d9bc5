import { runInThisContext } from 'node:vm';

/** Zones that break careless date code. */
export const TIME_ZONES = [
  'UTC',
  'America/New_York',
  // Clocks change at midnight, so one day of the year has no 00:00.
  'America/Santiago',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Pacific/Auckland',
];

/** Changes the zone of every `Date`. Jest gives tests a copy of `process.env`, hence the lookup. */
export function setTimeZone(timeZone: string) {
  runInThisContext('process').env.TZ = timeZone;
}

/** Declares the tests of `declareTests` once for each zone. Create dates inside the tests. */
export function describeInTimeZones(timeZones: string[], declareTests: (timeZone: string) => void) {
  describe.each(timeZones)('in %s', (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));
    afterEach(() => setTimeZone('UTC'));
    declareTests(timeZone);
  });
}
