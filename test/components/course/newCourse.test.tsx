import { fireEvent, screen } from '@testing-library/react-native';

import { STORAGE_FAILED_MESSAGE } from '@/components/schedule/useSave';
import { listIntegers } from '@/core/collections';
import { buildSchedule } from '@/test/builders/schedule';
import { enterText, pickValue, pressControl } from '@/test/support/controls';
import { advanceTimers, renderApp } from '@/test/support/renderApp';
import { readStoredSchedule } from '@/test/support/storedSchedule';

async function openEditor(name = 'Physics', schedule = buildSchedule()) {
  const app = await renderApp({
    schedules: [schedule],
    url: '/course/new?weekday=3&startPeriod=2',
  });
  await enterText('Name', name);
  return app;
}

async function saveAndReadSessions(app) {
  await pressControl('Save');
  return (await readStoredSchedule(app)).sessions.filter(({ courseId }) => courseId !== 'math');
}

test('a name and Save store a course in the tapped cell for every week', async () => {
  const app = await openEditor();

  expect(await saveAndReadSessions(app)).toMatchObject([
    { weekday: 3, startPeriod: 2, periodCount: 1, weeks: listIntegers(1, 20) },
  ]);
});

test.each([
  ['its name without outer spaces', { name: 'Physics' }],
  ['the least-used colour', { color: '#10B981' }],
  ['the icon that its name suggests', { icon: 'atom' }],
])('a new course takes %s', async (_, expected) => {
  const app = await openEditor('  Physics ');

  await pressControl('Save');

  expect((await readStoredSchedule(app)).courses[1]).toMatchObject(expected);
});

test('a picked icon stays when the name changes', async () => {
  await openEditor();
  await pressControl('Icon, Atom');
  await pressControl('Leaf', 'radio');

  await enterText('Name', 'Chemistry');

  expect(screen.getByRole('button', { name: 'Icon, Leaf' })).toBeOnTheScreen();
});

test('two double periods take four taps in the editor', async () => {
  const app = await openEditor();

  await pressControl('One period longer');
  await pressControl('Add another time');
  await pressControl('Friday, period 7, 16:00');

  expect(await saveAndReadSessions(app)).toMatchObject([
    { weekday: 3, startPeriod: 2, periodCount: 2 },
    { weekday: 5, startPeriod: 7, periodCount: 2 },
  ]);
});

test('the grid for another time says which periods are taken', async () => {
  await openEditor();

  await pressControl('Add another time');

  expect(screen.getByLabelText('Monday, period 2, 08:55, taken by Math')).toBeOnTheScreen();
});

test('a range, a pattern and single weeks combine', async () => {
  const app = await openEditor();

  await pressControl('Pick weeks', 'radio');
  await pressControl('Odd weeks', 'radio');
  await enterText('First week', '3');
  await enterText('Last week', '9');
  await pressControl('Week 5', 'checkbox');
  await pressControl('Done');

  expect(await saveAndReadSessions(app)).toMatchObject([{ weeks: [3, 7, 9] }]);
});

test('a class time without weeks is refused beside its field', async () => {
  const app = await openEditor();
  await pressControl('Pick weeks', 'radio');
  await pressControl('Clear');
  await pressControl('Done');

  expect(await saveAndReadSessions(app)).toEqual([]);
  expect(screen.getByText('Choose at least one week')).toBeOnTheScreen();
});

test('a blank name is refused beside its field', async () => {
  const app = await openEditor('  ');

  expect(await saveAndReadSessions(app)).toEqual([]);
  expect(screen.getByText('Enter a name for the course')).toBeOnTheScreen();
});

test('an overlap is named before saving', async () => {
  await openEditor();

  await pressControl('Monday', 'radio');

  expect(screen.getByText('Overlaps Math in weeks 1–16')).toBeOnTheScreen();
});

test('an overlap can be saved anyway', async () => {
  const app = await openEditor();

  await pressControl('Monday', 'radio');
  await pressControl('Save anyway');

  expect((await readStoredSchedule(app)).courses).toHaveLength(2);
});

test('the name of an existing course offers to add the time to it', async () => {
  const app = await openEditor('math');

  await pressControl('Add this time to it');

  expect(await readStoredSchedule(app)).toMatchObject({
    courses: [{ id: 'math' }],
    sessions: [{ weekday: 1 }, { courseId: 'math', weekday: 3 }],
  });
});

test('a class time can have its own start and end', async () => {
  const app = await openEditor();

  await pressControl('Set exact times');
  await pickValue(app, 'Starts', new Date(2026, 0, 1, 12, 15));

  expect(await saveAndReadSessions(app)).toMatchObject([
    { customStart: '12:15', customEnd: '13:00' },
  ]);
});

test('an end before the start is refused beside its field', async () => {
  const app = await openEditor();

  await pressControl('Set exact times');
  await pickValue(app, 'Ends', new Date(2026, 0, 1, 7, 0));

  expect(await saveAndReadSessions(app)).toEqual([]);
  expect(screen.getByText('The end must be after the start')).toBeOnTheScreen();
});

test('a class time can start in another period', async () => {
  const app = await openEditor();

  await pressControl(/^Period 2,/);
  await pressControl(/^Period 6,/, 'radio');

  expect(await saveAndReadSessions(app)).toMatchObject([{ startPeriod: 6 }]);
});

test('a double tap on Save stores one course', async () => {
  const app = await openEditor();
  const button = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTimers();

  expect(
    app.sqliteClient.statements.filter((sql) => /insert into "courses"/i.test(sql)),
  ).toHaveLength(1);
});

test('a failed write says so and keeps the input', async () => {
  const app = await openEditor();
  app.sqliteClient.failAllWrites();

  await pressControl('Save');

  expect(screen.getByText(STORAGE_FAILED_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Physics');
});

test('a course past the limit is refused with the limit named', async () => {
  const courses = listIntegers(1, 500).map((index) => ({ name: `Course ${index}`, sessions: [] }));
  await openEditor('Physics', buildSchedule({ courses }));

  await pressControl('Save');

  expect(screen.getByText('A timetable can hold at most 500 courses.')).toBeOnTheScreen();
});
