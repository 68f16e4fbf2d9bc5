import { findCourseByName, searchCourses, splitAtMatch } from '@/domains/course/search';
import { buildSchedule } from '@/test/builders/schedule';

const schedule = buildSchedule({
  courses: [
    {
      name: 'Physics',
      classroom: 'Room 204',
      sessions: [{}, { classroom: 'Lab 3', instructor: 'Dr Weiß' }],
    },
    { name: 'Économie 100% _pratique_', instructor: 'Prof. Mathieu' },
    { name: 'Math', classroom: '204', abbreviatedName: 'MA101' },
  ],
});

function listNames(query) {
  return searchCourses([schedule], query).map(({ course }) => course.name);
}

test.each([
  ['trims the query and ignores case', '  PHYS ', ['Physics']],
  ['ignores accents', 'economie', ['Économie 100% _pratique_']],
  ['treats % as text', '%', ['Économie 100% _pratique_']],
  ['treats _ as text', 'm_th', []],
  ['treats a regular expression as text', '.*', []],
  ['covers the room of a session', 'lab 3', ['Physics']],
  ['covers the instructor of a session', 'weiss', ['Physics']],
  ['covers the short name', 'ma101', ['Math']],
  ['finds a room that was entered without the word', 'room 204', ['Math', 'Physics']],
  ['does not take Lab 3 for room 3', 'room 3', []],
  ['lists matches in the name first', 'math', ['Math', 'Économie 100% _pratique_']],
  ['matches no text across two rooms', '204 lab', []],
  [
    'lists every course by name for a blank query',
    ' ',
    ['Économie 100% _pratique_', 'Math', 'Physics'],
  ],
])('search %s', (_title, query, expectedNames) => {
  expect(listNames(query)).toEqual(expectedNames);
});

test('a course is found by its whole name in any case', () => {
  expect(findCourseByName(schedule, ' math ')?.id).toBe('math');
});

test('a course is not found by a part of its name', () => {
  expect(findCourseByName(schedule, 'Mat')).toBeNull();
});

test('a match maps back to text whose length folding changes', () => {
  expect(splitAtMatch('Große E\u0301cole 2', 'sse ecole')).toEqual({
    before: 'Gro',
    match: 'ße E\u0301cole',
    after: ' 2',
  });
});

test('text without the query is not split', () => {
  expect(splitAtMatch('Math', 'physics')).toBeNull();
});
