import { screen } from '@testing-library/react-native';

import { buildGeneratedSchedule } from '@/test/builders/generatedSchedule';
import { buildSchedule } from '@/test/builders/schedule';
import { enterText, pressControl } from '@/test/support/controls';
import { renderApp } from '@/test/support/renderApp';

const schedules = [
  buildSchedule({
    courses: [
      { name: 'Math', classroom: 'Room 204' },
      { name: 'Art', classroom: 'Room 205' },
      { name: 'Physics', sessions: [{ classroom: 'ROOM 204' }] },
    ],
  }),
  buildSchedule({
    timetable: { id: 'spring', name: 'Spring 2027' },
    courses: [{ name: 'History', classroom: 'Room 204' }],
  }),
];

async function searchFor(query: string) {
  const app = await renderApp({ schedules, url: '/search' });
  await enterText('Search courses', query);
  return app;
}

function listResultNames() {
  return screen
    .queryAllByLabelText(/, Mon\s08:00/)
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

test('acceptance check 11: searching for "room 204" lists the courses with that classroom', async () => {
  await searchFor('room 204');

  expect(listResultNames()).toEqual(['Math', 'Physics']);
});

test('a result opens Course Detail', async () => {
  const app = await searchFor('art');

  await pressControl(/^Art/);

  expect(app.getPathname()).toBe('/course/art');
});

test('no results offers to search all timetables', async () => {
  await searchFor('history');

  await pressControl('Search all timetables');

  expect(listResultNames()).toEqual(['History']);
});

test('typing runs no SQL, even across all timetables', async () => {
  const app = await searchFor('room');
  await pressControl('All timetables', 'switch');
  app.sqliteClient.statements.length = 0;

  await enterText('Search courses', 'room 204');

  expect(listResultNames()).toEqual(['Math', 'Physics', 'History']);
  expect(app.sqliteClient.statements).toEqual([]);
});

test('a course of an inactive timetable can be edited once that is made active', async () => {
  await searchFor('history');
  await pressControl('All timetables', 'switch');
  await pressControl(/^History/);

  await pressControl('Make it active');
  await pressControl('Edit');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('History');
});

test('a long list mounts only its first rows', async () => {
  await renderApp({ schedules: [buildGeneratedSchedule({ sessionCount: 300 })], url: '/search' });

  expect(screen.getByText('150 courses')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/, Room \d+/)).toHaveLength(10);
});
