import { listCourseBuildings, listCoursesWithoutLocation } from '@/domains/location/buildings';
import { LIBRARY, SCIENCE_HALL } from '@/test/builders/places';
import { buildSchedule } from '@/test/builders/schedule';

function summarizeBuildings(courses) {
  return listCourseBuildings(buildSchedule({ courses })).map(({ place, members }) => [
    place.placeName,
    members.map(({ course, classrooms }) => [course.name, ...classrooms]),
  ]);
}

test('courses a few metres apart share a building, under the name that one of them gives', () => {
  const courses = [
    { name: 'Math', lat: 0.0001, lng: 0 },
    { name: 'Art', ...LIBRARY },
  ];
  expect(summarizeBuildings(courses)).toEqual([['Library', [['Math'], ['Art']]]]);
});

test('a session with its own location puts its course in a second building', () => {
  const sessions = [{}, { weekday: 4, classroom: 'Lab 3', ...SCIENCE_HALL }];
  expect(
    summarizeBuildings([{ name: 'Physics', classroom: 'A101', ...LIBRARY, sessions }]),
  ).toEqual([
    ['Library', [['Physics', 'A101']]],
    ['Science Hall', [['Physics', 'Lab 3']]],
  ]);
});

test('a course with no session is in its own building', () => {
  expect(summarizeBuildings([{ name: 'Math', ...LIBRARY, sessions: [] }])).toEqual([
    ['Library', [['Math']]],
  ]);
});

test('a course at latitude and longitude 0 has a location', () => {
  const schedule = buildSchedule({ courses: [{ name: 'Math', lat: 0, lng: 0 }, { name: 'Art' }] });
  expect(listCoursesWithoutLocation(schedule).map(({ name }) => name)).toEqual(['Art']);
});
