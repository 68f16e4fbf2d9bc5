import {
  createCourseDraftSchema,
  createNextSession,
  findCourseDraft,
} from '@/domains/course/draft';
import { buildSchedule } from '@/test/builders/schedule';

const schedule = buildSchedule({
  courses: [
    { name: 'Math', sessions: [{ customStart: '08:15', customEnd: '09:45', weeks: [2, 4] }] },
  ],
});
const draft = findCourseDraft(schedule, 'math');

function createSessionAt(startPeriod) {
  return createNextSession(schedule, draft.sessions, {
    id: 'next',
    courseId: 'math',
    weekday: 4,
    startPeriod,
  });
}

function findMessage(sessions) {
  return createCourseDraftSchema(schedule).safeParse({ ...draft, sessions }).error?.issues[0]
    .message;
}

test('a further session takes the length and weeks of the last', () => {
  expect(createSessionAt(5)).toMatchObject({ periodCount: 2, customStart: null, weeks: [2, 4] });
});

test('a further session in the same period takes the own times too', () => {
  expect(createSessionAt(1)).toMatchObject({ customStart: '08:15', customEnd: '09:45' });
});

test('a further session ends with the last period', () => {
  expect(createSessionAt(12).periodCount).toBe(1);
});

test('a session may not exceed the period count', () => {
  expect(findMessage([{ ...draft.sessions[0], startPeriod: 12 }])).toBe(
    'The timetable has only 12 periods',
  );
});

test('a course needs a session', () => {
  expect(findMessage([])).toBe('Add at least one class time');
});
