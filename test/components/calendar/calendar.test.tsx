import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildSchedule } from '@/test/builders/schedule';
import { enterText, openRoute, pressControl } from '@/test/support/controls';
import { renderApp } from '@/test/support/renderApp';

function renderCalendarSettings(options = {}) {
  return renderApp({ schedules: [buildSchedule()], url: '/settings/calendar', ...options });
}

test('acceptance check 5: Overwrite shows a renamed course in the calendar, without duplicates', async () => {
  const names = ['Math', 'Physics', 'History', 'Art', 'Music'];
  const courses = names.map((name, index) => ({
    name,
    sessions: [{ weekday: index + 1, weeks: [1] }],
  }));
  const app = await renderCalendarSettings({ schedules: [buildSchedule({ courses })] });
  await pressControl('Export');

  await openRoute('/course/math/edit');
  await enterText('Name', 'Algebra');
  await pressControl('Save');
  expect(screen.getByText('Out of date')).toBeOnTheScreen();
  await pressControl('Overwrite');

  expect(app.calendar.getEvents('Courses').map(({ title }) => title)).toEqual([
    'Algebra',
    'Physics',
    'History',
    'Art',
    'Music',
  ]);
});

test('pressing Export twice writes 16 events', async () => {
  const app = await renderCalendarSettings();

  fireEvent.press(screen.getByRole('button', { name: 'Export' }));
  await pressControl('Export');

  expect(app.calendar.getEvents()).toHaveLength(16);
  expect(screen.getByText('16 events are in your Courses calendar.')).toBeOnTheScreen();
});

test('Remove asks, then leaves no event', async () => {
  const app = await renderCalendarSettings();
  await pressControl('Export');

  await pressControl('Remove exported events');
  await pressControl('Remove events');

  expect(app.calendar.getEvents()).toEqual([]);
});

test('a denied permission disables Export with an explanation', async () => {
  await renderCalendarSettings({ permission: 'denied' });

  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  expect(screen.getByText(/needs full access to your calendar/)).toBeOnTheScreen();
});

test('Export is enabled on return from allowing access', async () => {
  const app = await renderCalendarSettings({ permission: 'denied' });

  app.calendar.setPermission('granted');
  await act(async () => app.lifecycle.returnToForeground());

  expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled();
});

test('an interrupted export says that it did not finish', async () => {
  const app = await renderCalendarSettings();
  app.calendar.interruptAfter(5);

  await pressControl('Export');

  expect(screen.getByRole('alert')).toHaveTextContent(/^The export didn’t finish/);
});

test('events of an unknown timetable are replaced on request', async () => {
  const app = await renderCalendarSettings();
  const start = new Date(2026, 8, 7, 8);
  app.calendar.addEvent({
    calendarId: app.calendar.addCalendar('Courses'),
    title: 'Math',
    start,
    end: start,
    notes: '[termbell:former-id:1]',
  });

  await pressControl('Export');
  await pressControl('Replace them');

  expect(app.calendar.getEvents()).toHaveLength(16);
});

test('deleting a timetable offers to remove its events', async () => {
  const app = await renderCalendarSettings();
  await pressControl('Export');
  await openRoute('/settings/timetables');

  await pressControl(/Autumn 2026/);
  await pressControl(/^Delete/);
  expect(screen.getByRole('switch', { name: 'Remove its 16 calendar events too' })).toBeChecked();
  await pressControl('Delete timetable');

  expect(app.calendar.getEvents()).toEqual([]);
});

test('deleting a timetable waits until its events are counted', async () => {
  const app = await renderCalendarSettings({ url: '/settings/timetables', permission: 'granted' });
  jest.spyOn(app.calendar, 'findCalendarIds').mockReturnValue(new Promise(() => undefined));

  await pressControl(/Autumn 2026/);
  await pressControl(/^Delete/);

  expect(screen.getByRole('button', { name: 'Delete timetable' })).toBeDisabled();
});

test('deleting a timetable shows progress while its events are removed', async () => {
  const app = await renderCalendarSettings();
  await pressControl('Export');
  await openRoute('/settings/timetables');
  await pressControl(/Autumn 2026/);
  await pressControl(/^Delete/);
  jest.spyOn(app.calendar, 'deleteEvent').mockReturnValue(new Promise(() => undefined));

  await pressControl('Delete timetable');

  expect(screen.getByText('Removing calendar events')).toBeOnTheScreen();
});

describe("the phone's own events", () => {
  async function renderWithDentist() {
    const app = await renderCalendarSettings();
    app.calendar.addEvent({
      title: 'Dentist',
      start: new Date(2026, 8, 7, 12),
      end: new Date(2026, 8, 7, 13),
    });
    await pressControl('Export');
    return app;
  }

  test('are hidden by default', async () => {
    const app = await renderWithDentist();

    await app.restart();

    expect(screen.queryByText('Dentist')).toBeNull();
  });

  test('show in Today once turned on, without the exported classes', async () => {
    const app = await renderWithDentist();

    await pressControl('Show my calendar’s events', 'switch');
    await app.restart();

    expect(screen.getAllByText(/^(Math|Dentist)$/).map(({ props }) => props.children)).toEqual([
      'Math',
      'Dentist',
    ]);
  });
});
