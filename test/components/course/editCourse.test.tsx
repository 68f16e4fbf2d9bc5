import { screen } from '@testing-library/react-native';

import { buildSchedule } from '@/test/builders/schedule';
import { enterText, openRoute, pressControl } from '@/test/support/controls';
import { renderApp } from '@/test/support/renderApp';
import { readStoredSchedule } from '@/test/support/storedSchedule';

const schedule = buildSchedule({
  courses: [
    {
      name: 'Physics',
      classroom: 'A101',
      instructor: 'Dr Chen',
      sessions: [{}, { weekday: 4, classroom: 'Lab 3' }],
    },
  ],
  changes: [{ kind: 'cancellation', sessionId: 'physics-2', date: '2026-09-17' }],
});

async function openEditor() {
  const app = await renderApp({ schedules: [schedule], url: '/settings/courses' });
  await pressControl(/^Physics/);
  await pressControl('Edit');
  return app;
}

test('renaming a course keeps the room of each class time', async () => {
  const app = await openEditor();

  await enterText('Name', 'Mechanics');
  await pressControl('Save');
  await app.restart('/settings/courses');

  expect(screen.getByRole('button', { name: /^Mechanics, A101 · Lab 3/ })).toBeOnTheScreen();
});

test('editing keeps session ids, and with them the schedule changes', async () => {
  const app = await openEditor();

  await enterText('Room for this time', 'Lab 4');
  await pressControl('Save');

  expect(await readStoredSchedule(app)).toMatchObject({
    sessions: [{ id: 'physics-1' }, { id: 'physics-2', classroom: 'Lab 4' }],
    changes: [{ sessionId: 'physics-2' }],
  });
});

test('a change of only the icon persists after a restart', async () => {
  const app = await openEditor();

  await pressControl('Icon, Atom');
  await pressControl('Globe', 'radio');
  await pressControl('Save');
  await app.restart('/course/physics/edit');

  expect(screen.getByRole('button', { name: 'Icon, Globe' })).toBeOnTheScreen();
});

test('clearing only the instructor persists after a restart', async () => {
  const app = await openEditor();

  await enterText('Instructor', '');
  await pressControl('Save');
  await app.restart('/course/physics/edit');

  expect(screen.getByLabelText('Instructor')).toHaveDisplayValue('');
});

test('removing a class time says that its schedule change went with it', async () => {
  await openEditor();

  await pressControl('Remove class time 2');
  await pressControl('Save');

  expect(screen.getByText(/Removed 1 schedule change/)).toBeOnTheScreen();
});

test('leaving without changes does not ask', async () => {
  const app = await openEditor();

  await pressControl('Close');

  expect(app.getPathname()).toBe('/course/physics');
});

test('leaving with unsaved changes asks, and Keep editing keeps them', async () => {
  await openEditor();
  await enterText('Room', 'B2');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Room')).toHaveDisplayValue('B2');
});

test('Discard leaves the editor without saving a changed class time', async () => {
  const app = await openEditor();
  await pressControl('Remove class time 1');

  await pressControl('Close');
  await pressControl('Discard');

  expect(app.getPathname()).toBe('/course/physics');
  expect((await readStoredSchedule(app)).sessions).toHaveLength(2);
});

test('deleting a course returns to the screen under its Course Detail', async () => {
  const app = await openEditor();

  await pressControl('Delete course');
  await pressControl('Delete');

  expect(app.getPathname()).toBe('/settings/courses');
  expect(screen.getByText('No courses yet')).toBeOnTheScreen();
});

test('Undo restores a deleted course with its class times and changes', async () => {
  const app = await openEditor();
  await pressControl('Delete course');
  await pressControl('Delete');

  await pressControl('Undo');

  expect(await readStoredSchedule(app)).toEqual(schedule);
});

test('"Same as the course" clears the room of a class time', async () => {
  const app = await openEditor();

  await pressControl('Same as the course');
  await pressControl('Save');

  expect((await readStoredSchedule(app)).sessions[1].classroom).toBeNull();
});

test('an open editor survives a switch to a timetable with fewer periods', async () => {
  const spring = buildSchedule({
    timetable: { id: 'spring', name: 'Spring 2027' },
    periods: [{}],
    courses: [],
  });
  await renderApp({ schedules: [schedule, spring], url: '/course/physics/edit' });
  await openRoute('/settings/timetables');

  await pressControl(/^Spring 2027,/);
  await pressControl(/^Set active/);
  await pressControl('Back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Physics');
});
