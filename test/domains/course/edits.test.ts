import { findCourseDraft } from '@/domains/course/draft';
import { addSessionsToCourse, deleteCourse, saveCourse } from '@/domains/course/edits';
import { describeCourseDeletion } from '@/domains/course/wording';
import { buildSchedule } from '@/test/builders/schedule';

const schedule = buildSchedule({
  courses: [{ name: 'Math', classroom: 'A101', sessions: [{}, { weekday: 4 }] }, { name: 'Art' }],
  reminders: [{ id: 'default' }, { id: 'own', courseId: 'math' }],
  items: [{ courseId: 'math' }],
  changes: [
    { kind: 'cancellation', sessionId: 'math-1', date: '2026-09-14' },
    { kind: 'extraClass', courseId: 'math', date: '2026-09-15', start: '12:00', end: '13:00' },
    { id: 'art-change', kind: 'cancellation', sessionId: 'art-1', date: '2026-09-14' },
  ],
});
const draft = findCourseDraft(schedule, 'math');
const listIds = (rows) => rows.map(({ id }) => id);

test('saving removes the sessions that the draft no longer has', () => {
  const saved = saveCourse(schedule, { ...draft, sessions: draft.sessions.slice(1) });

  expect(listIds(saved.sessions)).toEqual(['math-2', 'art-1']);
});

test('saving shares the rows of other courses', () => {
  expect(saveCourse(schedule, draft).sessions[2]).toBe(schedule.sessions[2]);
});

test('clearing a course’s reminders keeps the timetable’s default', () => {
  expect(listIds(saveCourse(schedule, { ...draft, reminders: [] }).reminders)).toEqual(['default']);
});

test.each([
  ['Lab 3', 'Lab 3'],
  ['A101', null],
])('a time in %s that is added to a course in A101 has the own room %s', (classroom, expected) => {
  const added = findCourseDraft(buildSchedule({ courses: [{ name: 'New', classroom }] }), 'new');

  const { sessions } = addSessionsToCourse(schedule, draft.course, added);

  expect(sessions.at(-1)).toMatchObject({ courseId: 'math', classroom: expected });
});

test('deleting a course removes its sessions, reminders and changes', () => {
  const { courses, sessions, reminders, changes } = deleteCourse(schedule, 'math');

  expect([courses, sessions, reminders, changes].map(listIds)).toEqual([
    ['art'],
    ['art-1'],
    ['default'],
    ['art-change'],
  ]);
});

test('deleting a course keeps its items', () => {
  expect(deleteCourse(schedule, 'math').items).toMatchObject([
    { title: 'Study group', courseId: null },
  ]);
});

test('the confirmation names what goes and what stays', () => {
  expect(describeCourseDeletion(schedule, 'math')).toBe(
    'This deletes the course with its 2 class times, 1 reminder and 2 schedule changes. Its exams, homework and other events stay.',
  );
});
