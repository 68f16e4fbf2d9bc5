import fc from 'fast-check';

import { toClockTime } from '@/core/dates';
import { getSessionTimes } from '@/domains/course/sessionTimes';
import {
  applyPeriods,
  buildPeriods,
  listBlockingCourses,
  regeneratePeriods,
  removePeriod,
  suggestNewPeriod,
  upsertPeriod,
} from '@/domains/timetable/periodEdits';
import { generatePeriodTimes } from '@/domains/timetable/periodPattern';
import { findPeriodIssue } from '@/domains/timetable/schema';
import { buildSchedule } from '@/test/builders/schedule';

const generateId = () => 'new';
const listStarts = (periods) => periods.map(({ start }) => start);

function insertPeriod(schedule, start, durationMin) {
  const period = { ...schedule.periods[0], id: 'new', start, durationMin };
  return upsertPeriod(schedule.periods, period);
}

function buildWithSessions(...sessions) {
  return buildSchedule({ courses: [{ name: 'Math', sessions }] });
}

describe('buildPeriods', () => {
  it('stores a 140-minute gap as a break of 120', () => {
    const times = [
      { start: '10:55', durationMin: 45 },
      { start: '14:00', durationMin: 45 },
    ];
    expect(buildPeriods(times, 'autumn', generateId)[0].breakAfterMin).toBe(120);
  });
});

describe('generatePeriodTimes', () => {
  it('separates equal periods by the break', () => {
    const pattern = { start: '08:30', count: 3, durationMin: 50, breakAfterMin: 15 };
    expect(listStarts(generatePeriodTimes(pattern))).toEqual(['08:30', '09:35', '10:40']);
  });

  it('gives a day that runs far past midnight an issue at the first late period', () => {
    const pattern = { start: '08:00', count: 48, durationMin: 240, breakAfterMin: 120 };
    expect(findPeriodIssue(generatePeriodTimes(pattern))).toMatchObject({
      kind: 'pastMidnight',
      index: 4,
    });
  });
});

describe('upsertPeriod', () => {
  const { periods } = buildSchedule();

  it('leaves later periods in place and shortens the break when a period grows', () => {
    const edited = upsertPeriod(periods, { ...periods[0], durationMin: 50 });
    expect([edited[0].breakAfterMin, edited[1].start]).toEqual([5, '08:55']);
  });

  it('shifts every later period by the same amount when asked to', () => {
    const period = { ...periods[2], durationMin: 60 };
    const edited = upsertPeriod(periods, period, { movesLaterPeriods: true });
    expect(listStarts(edited.slice(1, 5))).toEqual(['08:55', '10:00', '11:10', '14:15']);
  });

  it('keeps the position of a period that is moved past the next one, as an overlap', () => {
    const edited = upsertPeriod(periods, { ...periods[0], start: '12:00' });
    expect(findPeriodIssue(edited)).toMatchObject({ kind: 'overlap', index: 1 });
  });
});

describe('suggestNewPeriod', () => {
  it('starts after the break of the last period', () => {
    expect(suggestNewPeriod(buildSchedule().periods, 'new').start).toBe('21:50');
  });

  it('starts before the first period when the day is full', () => {
    const { periods } = buildSchedule({ periods: [{ start: '08:00' }, { start: '23:00' }] });
    expect(suggestNewPeriod(periods, 'new').start).toBe('07:05');
  });
});

describe('applyPeriods', () => {
  it('renumbers a session when a period is inserted before it', () => {
    const schedule = buildSchedule();
    const { sessions } = applyPeriods(schedule, insertPeriod(schedule, '07:10', 45));
    expect(sessions[0]).toMatchObject({ startPeriod: 2, periodCount: 2 });
  });

  it('extends a session over a period that is inserted inside it', () => {
    const schedule = buildWithSessions({ startPeriod: 4, periodCount: 2 });
    const { sessions } = applyPeriods(schedule, insertPeriod(schedule, '12:30', 45));
    expect(sessions[0]).toMatchObject({ startPeriod: 4, periodCount: 3 });
  });

  it('refits a session with own times when its nearest period is removed', () => {
    const ownTimes = { customStart: '21:00', customEnd: '21:30' };
    const schedule = buildWithSessions({ startPeriod: 12, periodCount: 1, ...ownTimes });
    const { sessions } = applyPeriods(schedule, removePeriod(schedule.periods, 'autumn-period-12'));
    expect(sessions[0]).toMatchObject({ startPeriod: 11, periodCount: 1, ...ownTimes });
  });

  it('keeps the period numbers of a session when the periods are regenerated', () => {
    const schedule = buildWithSessions({ startPeriod: 3, periodCount: 2 });
    const times = generatePeriodTimes({
      start: '09:00',
      count: 4,
      durationMin: 60,
      breakAfterMin: 0,
    });
    const edited = applyPeriods(schedule, regeneratePeriods(schedule, times, generateId));
    expect(getSessionTimes(edited.sessions[0], edited.periods)).toEqual({
      startMinute: 660,
      endMinute: 780,
    });
  });

  it('keeps any session at its clock time through any valid insertion or removal', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 10 }),
      fc.integer({ min: 1, max: 3 }),
      fc.oneof(
        fc.record({ insertAt: fc.integer({ min: 0, max: 1430 }) }),
        fc.record({ removeIndex: fc.integer({ min: 1, max: 12 }) }),
      ),
      (startPeriod, periodCount, edit) => {
        const schedule = buildWithSessions({ startPeriod, periodCount });
        const periods =
          'insertAt' in edit
            ? insertPeriod(schedule, toClockTime(edit.insertAt), 5)
            : removePeriod(schedule.periods, `autumn-period-${edit.removeIndex}`);
        fc.pre(!findPeriodIssue(periods) && listBlockingCourses(schedule, periods).length === 0);

        const { sessions } = applyPeriods(schedule, periods);

        expect(getSessionTimes(sessions[0], periods)).toEqual(
          getSessionTimes(schedule.sessions[0], schedule.periods),
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('listBlockingCourses', () => {
  it('names a course whose session spans the removed period', () => {
    const schedule = buildWithSessions({ startPeriod: 1, periodCount: 3 });
    const courses = listBlockingCourses(
      schedule,
      removePeriod(schedule.periods, 'autumn-period-2'),
    );
    expect(courses.map(({ name }) => name)).toEqual(['Math']);
  });

  it('ignores a session with own times', () => {
    const schedule = buildWithSessions({ customStart: '08:10', customEnd: '09:30' });
    const periods = removePeriod(schedule.periods, 'autumn-period-1');
    expect(listBlockingCourses(schedule, periods)).toEqual([]);
  });
});
