import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildSchedule } from '@/test/builders/schedule';
import { advanceTimers, renderApp } from '@/test/support/renderApp';

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers();
}

async function openRoute(href: string) {
  await act(async () => router.push(href));
  await advanceTimers();
}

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
  await pressButton('Export');

  await openRoute('/course/math/edit');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Algebra');
  await pressButton('Save');
  expect(screen.getByText('Out of date')).toBeOnTheScreen();
  await pressButton('Overwrite');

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
  await pressButton('Export');

  expect(app.calendar.getEvents()).toHaveLength(16);
  expect(screen.getByText('16 events are in your Courses calendar.')).toBeOnTheScreen();
});

test('Remove asks, then leaves no event', async () => {
  const app = await renderCalendarSettings();
  await pressButton('Export');

  await pressButton('Remove exported events');
  await pressButton('Remove events');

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

  await pressButton('Export');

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

  await pressButton('Export');
  await pressButton('Replace them');

  expect(app.calendar.getEvents()).toHaveLength(16);
});

test('deleting a timetable offers to remove its events', async () => {
  const app = await renderCalendarSettings();
  await pressButton('Export');
  await openRoute('/settings/timetables');

  await pressButton(/Autumn 2026/);
  await pressButton(/^Delete/);
  expect(screen.getByRole('switch', { name: 'Remove its 16 calendar events too' })).toBeChecked();
  await pressButton('Delete timetable');

  expect(app.calendar.getEvents()).toEqual([]);
});

describe("the phone's own events", () => {
  async function renderWithDentist() {
    const app = await renderCalendarSettings();
    app.calendar.addEvent({
      title: 'Dentist',
      start: new Date(2026, 8, 7, 12),
      end: new Date(2026, 8, 7, 13),
    });
    await pressButton('Export');
    return app;
  }

  test('are hidden by default', async () => {
    const app = await renderWithDentist();

    await app.restart();

    expect(screen.queryByText('Dentist')).toBeNull();
  });

  test('show in Today once turned on, without the exported classes', async () => {
    const app = await renderWithDentist();

    fireEvent.press(screen.getByRole('switch', { name: 'Show my calendar’s events' }));
    await advanceTimers();
    await app.restart();

    expect(screen.getAllByText(/^(Math|Dentist)$/).map(({ props }) => props.children)).toEqual([
      'Math',
      'Dentist',
    ]);
  });
});
