import { listOccurrences } from '@/domains/schedule/occurrences';
import {
  applyTermSettings,
  getTermSettings,
  listSessionsWithoutWeeks,
} from '@/domains/timetable/termEdits';
import { buildSchedule } from '@/test/builders/schedule';
import { describeInTimeZones, TIME_ZONES } from '@/test/support/timeZones';

function editTerm(schedule, changes) {
  return applyTermSettings(schedule, { ...getTermSettings(schedule), ...changes }, () => 'new');
}

function buildFourWeekTerm(weeks) {
  return buildSchedule({
    timetable: { weekCount: 4 },
    courses: [{ name: 'Math', sessions: [{ weeks }] }],
  });
}

describe('when the term grows from 4 to 6 weeks', () => {
  it.each([
    ['every week continues', [1, 2, 3, 4], [1, 2, 3, 4, 5, 6]],
    ['odd weeks continues', [1, 3], [1, 3, 5]],
    ['even weeks continues', [2, 4], [2, 4, 6]],
    ['picked weeks is unchanged', [2, 3, 4], [2, 3, 4]],
  ])('a session on %s', (_, weeks, expectedWeeks) => {
    const { sessions } = editTerm(buildFourWeekTerm(weeks), { weekCount: 6 });
    expect(sessions[0].weeks).toEqual(expectedWeeks);
  });
});

describe('when the term shrinks from 4 to 2 weeks', () => {
  it('drops the later weeks of a session', () => {
    expect(editTerm(buildFourWeekTerm([2, 3]), { weekCount: 2 }).sessions[0].weeks).toEqual([2]);
  });

  it('lists a session that has only later weeks', () => {
    expect(listSessionsWithoutWeeks(buildFourWeekTerm([3, 4]), 2)).toMatchObject([
      { id: 'math-1' },
    ]);
  });

  it('deletes such a session and keeps its course', () => {
    expect(editTerm(buildFourWeekTerm([3, 4]), { weekCount: 2 })).toMatchObject({
      sessions: [],
      courses: [{ name: 'Math' }],
    });
  });
});

describeInTimeZones(TIME_ZONES, () => {
  const realign = () => editTerm(buildSchedule(), { termStart: '2026-09-01', isRealigned: true });

  it('keeps a Tuesday start that is not realigned', () => {
    expect(editTerm(buildSchedule(), { termStart: '2026-09-01' })).toMatchObject({
      timetable: { termStart: '2026-09-01' },
      changes: [],
    });
  });

  it('counts a realigned term from Monday, with no class before the real start', () => {
    const occurrences = listOccurrences(realign(), { start: '2026-08-31', end: '2026-09-07' });
    expect(occurrences).toMatchObject([{ date: '2026-09-07', weekNumber: 2 }]);
  });

  it('reads the real start back from a realigned term', () => {
    expect(getTermSettings(realign())).toMatchObject({
      termStart: '2026-09-01',
      isRealigned: true,
    });
  });

  it('removes the days off of an earlier realignment when the start moves to a Monday', () => {
    expect(editTerm(realign(), { termStart: '2026-08-24' }).changes).toEqual([]);
  });

  it('realigns a Sunday-first term to the preceding Sunday', () => {
    expect(editTerm(realign(), { firstWeekday: 7 })).toMatchObject({
      timetable: { termStart: '2026-08-30' },
      changes: [{ date: '2026-08-30', endDate: '2026-08-31' }],
    });
  });
});
