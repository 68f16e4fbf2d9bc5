import { listIntegers } from '@/core/collections';
import { openDatabase } from '@/core/database/open';
import { copySchedule } from '@/domains/schedule/copy';
import { ALL_DATES, listOccurrences } from '@/domains/schedule/occurrences';
import { createScheduleStore } from '@/domains/schedule/store';
import { buildSchedule } from '@/test/builders/schedule';
import { createSqliteClient } from '@/test/fakes/sqliteClient';

const autumn = buildSchedule({
  courses: [{ name: 'Math', instructor: 'Dr. Example', lat: 0, lng: 0 }],
  reminders: [{}, { courseId: 'math', style: 'alarm' }],
  items: [{ courseId: 'math' }],
  changes: [
    { kind: 'daysOff', name: 'Break', date: '2026-10-19', endDate: '2026-10-25', skipsWeeks: true },
    { kind: 'makeUpDay', date: '2026-09-20', sourceDate: '2026-09-21' },
    { kind: 'cancellation', sessionId: 'math-1', date: '2026-09-14' },
    { kind: 'adjustment', sessionId: 'math-1', date: '2026-09-28', newDate: '2026-09-29' },
    { kind: 'extraClass', courseId: 'math', date: '2026-09-09', start: '10:00', end: '11:00' },
  ],
});
const spring = buildSchedule({
  timetable: { id: 'spring', name: 'Spring 2027' },
  courses: [{ name: 'Art' }],
});

async function openStore(schedules = [autumn]) {
  const client = await createSqliteClient();
  const database = await openDatabase(client);
  const store = createScheduleStore(database);
  store.addSchedules(schedules, schedules[0].timetable.id);
  client.statements.length = 0;
  return { client, store, readStoredState: () => createScheduleStore(database).getState() };
}

function updateCourses(fields) {
  return (schedule) => ({
    ...schedule,
    courses: schedule.courses.map((course) => ({ ...course, ...fields })),
  });
}

test('a schedule is read back as it was written', async () => {
  const { readStoredState } = await openStore();

  expect(readStoredState().schedule).toEqual(autumn);
});

test('opening the active timetable takes seven statements', async () => {
  const { client, readStoredState } = await openStore([autumn, spring]);

  readStoredState();

  expect(client.statements).toHaveLength(7);
});

test('a cleared field is stored as cleared', async () => {
  const { store, readStoredState } = await openStore();

  store.editSchedule('autumn', updateCourses({ instructor: null }));

  expect(readStoredState().schedule.courses[0].instructor).toBeNull();
});

test('an edit writes only the rows that changed', async () => {
  const { client, store } = await openStore();

  store.editSchedule('autumn', updateCourses({ name: 'Algebra' }));

  expect(client.statements).toEqual([
    'begin',
    expect.stringContaining('insert into "courses"'),
    'commit',
  ]);
});

test('an edit of an inactive timetable leaves the active schedule as it is', async () => {
  const { store } = await openStore([autumn, spring]);
  const active = store.getState().schedule;

  store.editSchedule('spring', updateCourses({ name: 'Drawing' }));

  expect(store.getState().schedule).toBe(active);
});

test('a failure in the second statement changes neither the database nor the state', async () => {
  const { client, store, readStoredState } = await openStore();
  client.failNthWrite(2);

  const result = store.editSchedule('autumn', (schedule) => ({
    ...updateCourses({ name: 'Algebra' })(schedule),
    items: [],
  }));

  expect([result.status, store.getState().schedule, readStoredState().schedule]).toEqual([
    'storageFailed',
    autumn,
    autumn,
  ]);
});

test('the database refuses a row that breaks an invariant', async () => {
  const { store } = await openStore();

  expect(store.editSchedule('autumn', updateCourses({ lat: 91 })).status).toBe('storageFailed');
});

test('the database refuses a session without its course', async () => {
  const { store } = await openStore([spring]);

  const result = store.editSchedule('spring', (schedule) => ({
    ...schedule,
    sessions: [{ ...schedule.sessions[0], courseId: 'unknown' }],
  }));

  expect(result.status).toBe('storageFailed');
});

test('an edit past a limit is refused with a message that names it', async () => {
  const { store } = await openStore();
  const courses = listIntegers(1, 501).map((number) => ({
    ...autumn.courses[0],
    id: `course-${number}`,
  }));

  expect(store.editSchedule('autumn', (schedule) => ({ ...schedule, courses }))).toEqual({
    status: 'limitExceeded',
    message: 'A timetable can hold at most 500 courses.',
  });
});

test("moving a session to another weekday drops its classes' changes", async () => {
  const { store, readStoredState } = await openStore();

  store.editSchedule('autumn', (schedule) => ({
    ...schedule,
    sessions: [{ ...schedule.sessions[0], weekday: 2 }],
  }));

  expect(readStoredState().schedule.changes.map(({ kind }) => kind)).toEqual([
    'daysOff',
    'makeUpDay',
    'extraClass',
  ]);
});

test('adding a timetable with a null activeId keeps the active one', async () => {
  const { store } = await openStore();

  store.addSchedules([spring], null);

  expect(store.getState().timetables.map(({ isActive }) => isActive)).toEqual([true, false]);
});

test('deleting the active timetable activates another', async () => {
  const { store, readStoredState } = await openStore([autumn, spring]);

  store.deleteTimetable('autumn');

  expect(readStoredState().schedule).toEqual(spring);
});

test('a copy has the same classes after its source is deleted', async () => {
  const { store } = await openStore();
  let idCount = 0;
  store.addSchedules([copySchedule(autumn, () => `copy-${++idCount}`, new Date())], null);
  const listSlots = (schedule) =>
    listOccurrences(schedule, ALL_DATES).map(({ date, startMinute, variant }) => [
      date,
      startMinute,
      variant,
    ]);

  store.deleteTimetable('autumn');

  expect(listSlots(store.getState().schedule)).toEqual(listSlots(autumn));
});
