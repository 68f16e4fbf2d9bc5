import { describeOverlaps, listOverlaps } from '@/domains/course/overlap';
import { listPatternWeeks } from '@/domains/course/weeks';
import { buildSchedule } from '@/test/builders/schedule';

const ODD_WEEKS = listPatternWeeks('odd', 20);

/** The warning for the first of `ownSessions`, beside Math with `mathSessions`. */
function findWarning(ownSessions, mathSessions = [{}]) {
  const schedule = buildSchedule({
    courses: [
      { name: 'Art', sessions: ownSessions },
      { name: 'Math', sessions: mathSessions },
    ],
  });
  const sessions = schedule.sessions.filter(({ courseId }) => courseId === 'art');
  const overlaps = listOverlaps(schedule, sessions[0], sessions);
  return overlaps.length > 0 ? describeOverlaps(overlaps, 20) : null;
}

test('the warning names the course and the shared weeks', () => {
  expect(findWarning([{ startPeriod: 2, weeks: [1, 3, 18] }])).toBe(
    'Overlaps Math in weeks 1 and 3',
  );
});

test('the warning names a pattern that covers the term', () => {
  expect(findWarning([{ weeks: ODD_WEEKS }], [{ weeks: ODD_WEEKS }])).toBe(
    'Overlaps Math in odd weeks',
  );
});

test('odd and even weeks in the same period do not overlap', () => {
  expect(findWarning([{ weeks: ODD_WEEKS }], [{ weeks: listPatternWeeks('even', 20) }])).toBeNull();
});

test('times that only touch do not overlap', () => {
  expect(findWarning([{ customStart: '09:40', customEnd: '10:30' }])).toBeNull();
});

test('own times overlap by the clock, whatever their nearest periods', () => {
  expect(
    findWarning([{ startPeriod: 3, customStart: '09:39', customEnd: '10:45', weeks: [2] }]),
  ).toBe('Overlaps Math in week 2');
});

test('another weekday does not overlap', () => {
  expect(findWarning([{ weekday: 2 }])).toBeNull();
});

test('two sessions of one course overlap each other', () => {
  expect(findWarning([{ weekday: 2 }, { weekday: 2, weeks: [4] }])).toBe(
    'Overlaps another time of this course in week 4',
  );
});

test('a course with two overlapping sessions is named once', () => {
  expect(findWarning([{}], [{ weeks: [5] }, { weeks: [2] }])).toBe(
    'Overlaps Math in weeks 2 and 5',
  );
});

test('courses that overlap in the same weeks share one phrase', () => {
  const overlaps = ['Math', 'Art'].map((name) => ({ course: { name }, weeks: ODD_WEEKS }));

  expect(describeOverlaps(overlaps, 20)).toBe('Overlaps Math and Art in odd weeks');
});
