import { addDrafts } from '@/domains/scan/addDrafts';
import { findSetupIssue } from '@/domains/scan/newTimetable';
import { placeDraft } from '@/domains/scan/placement';
import { buildDraft } from '@/test/builders/scanDrafts';
import { buildSchedule } from '@/test/builders/schedule';

const EMPTY = buildSchedule({ courses: [] });
let idCount = 0;

function addTo(schedule, ...drafts) {
  return addDrafts(schedule, drafts.map(buildDraft), () => `id-${++idCount}`);
}

function createPeriods(startPeriod, periodCount) {
  return { kind: 'periods', startPeriod, periodCount };
}

describe('addDrafts', () => {
  it('uses the periods that the times match', () => {
    expect(addTo(EMPTY, {}).sessions).toMatchObject([
      { weekday: 2, startPeriod: 1, periodCount: 2, customStart: null },
    ]);
  });

  it('keeps times that fit no period as own times', () => {
    const timing = { kind: 'times', startMinute: 735, endMinute: 780 };
    expect(addTo(EMPTY, { timing }).sessions).toMatchObject([
      { customStart: '12:15', customEnd: '13:00' },
    ]);
  });

  it('leaves out the weeks past the term', () => {
    expect(addTo(EMPTY, { weeks: [19, 20, 21] }).sessions[0].weeks).toEqual([19, 20]);
  });

  it('makes one course of names that differ in case', () => {
    const schedule = addTo(EMPTY, {}, { name: 'PHYSICS', weekday: 4 });
    expect(schedule.courses).toMatchObject([{ name: 'Physics' }]);
    expect(schedule.sessions).toHaveLength(2);
  });

  it('stores a shared room on the course', () => {
    const schedule = addTo(EMPTY, { classroom: 'A1' }, { classroom: 'A1', weekday: 4 });
    expect(schedule.courses[0].classroom).toBe('A1');
    expect(schedule.sessions.map(({ classroom }) => classroom)).toEqual([null, null]);
  });

  it('does not give a session the room of another', () => {
    const schedule = addTo(EMPTY, { classroom: 'A1' }, { weekday: 4 });
    expect(schedule.courses[0].classroom).toBeNull();
    expect(schedule.sessions.map(({ classroom }) => classroom)).toEqual(['A1', null]);
  });

  it('adds a new time to the stored course of the same name', () => {
    const schedule = addTo(buildSchedule(), { name: 'math' });
    expect(schedule.courses).toHaveLength(1);
    expect(schedule.sessions.map(({ courseId }) => courseId)).toEqual(['math', 'math']);
  });

  it('adds identical drafts once', () => {
    expect(addTo(EMPTY, {}, { id: 'copy' }).sessions).toHaveLength(1);
  });

  it('adds nothing the second time', () => {
    const drafts = [{}, { name: 'Art', timing: createPeriods(3, 1), weeks: 'odd' }];
    const schedule = addTo(EMPTY, ...drafts);
    expect(addTo(schedule, ...drafts)).toEqual(schedule);
  });
});

describe('placeDraft', () => {
  const schedule = buildSchedule({
    courses: [{ name: 'Physics', classroom: 'A1', sessions: [{ weekday: 2, weeks: [1, 3] }] }],
  });

  it.each([
    ['a misread name', { name: 'Phys1cs' }],
    ['another name in the same room', { name: 'PHY-101', classroom: 'A1' }],
    ['the same name at an overlapping time', { timing: createPeriods(2, 2) }],
  ])('recognizes a stored class by %s', (_, fields) => {
    expect(placeDraft(buildDraft(fields), schedule).status).toBe('existing');
  });

  it('treats the same slot in other weeks as new', () => {
    expect(placeDraft(buildDraft({ weeks: 'even' }), schedule).status).toBe('new');
  });

  it('reports the course that a new class overlaps', () => {
    expect(placeDraft(buildDraft({ name: 'Art' }), schedule)).toMatchObject({
      status: 'new',
      overlappedCourses: [{ name: 'Physics' }],
    });
  });

  it.each([
    [{ name: ' ' }, 'Needs a name'],
    [{ classroom: 'x'.repeat(201) }, 'Needs shorter text'],
    [{ timing: null }, 'Needs a time'],
    [{ timing: createPeriods(12, 2) }, 'Needs a time: the timetable has periods 1 to 12'],
    [{ timing: createPeriods(0, 1) }, 'Needs a time: the timetable has periods 1 to 12'],
    [{ weeks: [21, 22] }, 'Needs other weeks: the term has 20 weeks'],
  ])('reports incomplete draft %#', (fields, message) => {
    expect(placeDraft(buildDraft(fields), EMPTY)).toEqual({ status: 'incomplete', message });
  });
});

describe('findSetupIssue', () => {
  it.each([
    [{ timing: createPeriods(13, 2) }, /need 14 periods/],
    [{ weeks: [1, 22] }, /until week 22/],
  ])('names what the timetable lacks for %j', (fields, message) => {
    expect(findSetupIssue(EMPTY, [buildDraft(fields)])).toMatch(message);
  });

  it('refuses even weeks in a term of one week', () => {
    const schedule = buildSchedule({ courses: [], timetable: { weekCount: 1 } });
    expect(findSetupIssue(schedule, [buildDraft({ weeks: 'even' })])).toMatch(/has no class/);
  });
});
