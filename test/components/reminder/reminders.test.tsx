import { act, fireEvent, screen } from '@testing-library/react-native';

import { toLocalDateTime } from '@/core/dates';
import { buildSchedule } from '@/test/builders/schedule';
import { pressControl } from '@/test/support/controls';
import { advanceTimers, renderApp, type RenderAppOptions } from '@/test/support/renderApp';

function renderMath(reminders = [{}], options: RenderAppOptions = {}) {
  return renderApp({
    schedules: [buildSchedule({ reminders })],
    permission: 'granted',
    ...options,
  });
}

function getNextFireTime({ notifier }) {
  return toLocalDateTime(notifier.listPending()[0].fireAt);
}

async function respondToNotification(sendResponse: () => void) {
  await act(async () => sendResponse());
  await advanceTimers();
}

test('acceptance check 2: a new start for period 3 moves the block and its reminder', async () => {
  const periods = ['08:00', '08:55', '09:50', '10:55'].map((start) => ({ start }));
  const courses = [{ name: 'Math', sessions: [{ startPeriod: 3, periodCount: 1 }] }];
  const app = await renderApp({
    schedules: [buildSchedule({ periods, courses, reminders: [{}] })],
    permission: 'granted',
    url: '/settings/periods',
  });
  expect(getNextFireTime(app)).toBe('2026-09-07T09:40');

  await pressControl(/^Period 3, /);
  await pressControl(/^Start, /);
  await act(async () => app.datePicker.setValue('Start', new Date(2026, 8, 7, 10, 0)));
  await pressControl('Save');
  expect(getNextFireTime(app)).toBe('2026-09-07T09:50');

  await app.restart('/week');
  expect(screen.getByRole('button', { name: /^Math, .*10:00–10:45/ })).toBeOnTheScreen();
});

test('acceptance check 6: an alarm 10 minutes before a class in 11 minutes rings until Stop', async () => {
  const app = await renderMath([], {
    now: new Date(2026, 8, 7, 7, 49),
    permission: 'undetermined',
    url: '/course/math/edit',
  });
  await pressControl('Reminders, None');
  await pressControl('Add a reminder');
  await pressControl(/^Alarm/, 'radio');
  await pressControl('Add');
  await pressControl('Done');
  await pressControl('Save');

  await app.advanceMinutes(1);
  expect(app.notifier.fired).toMatchObject([
    { style: 'alarm', title: 'Math', body: 'Starts at 08:00' },
  ]);

  await respondToNotification(() => app.notifier.pressStop(app.notifier.fired[0].id));
  await app.advanceMinutes(5);
  expect(app.notifier.fired).toHaveLength(1);
  expect(app.notifier.listDisplayed()).toEqual([]);
});

describe('a tap on a notification', () => {
  test('opens the course', async () => {
    const app = await renderMath();
    await app.advanceMinutes(50);

    await respondToNotification(() => app.notifier.tap(app.notifier.fired[0].id));

    expect(app.getPathname()).toBe('/course/math');
  });

  test('from a cold start opens the course and ends the alarm', async () => {
    const app = await renderMath([{ style: 'alarm' }]);
    screen.unmount();
    app.clock.advanceMinutes(50);
    app.notifier.tap(app.notifier.fired[0].id);

    await app.restart();
    await app.advanceMinutes(5);

    expect(app.getPathname()).toBe('/course/math');
    expect(app.notifier.fired).toHaveLength(1);
  });

  test('says so when the course has been deleted', async () => {
    const app = await renderMath();
    await app.notifier.schedule('old', new Date(2026, 8, 7, 7, 1), 'normal', 'Art', '', {
      courseId: 'art',
    });
    await app.advanceMinutes(1);

    await respondToNotification(() => app.notifier.tap('old'));

    expect(screen.getByText('That course is not in your current timetable.')).toBeOnTheScreen();
  });
});

describe('the permission', () => {
  test('is asked for when the first default reminder is set', async () => {
    const app = await renderMath([], { permission: 'undetermined', url: '/settings/reminders' });
    expect(app.notifier.getPromptCount()).toBe(0);

    await pressControl('Add a reminder');
    await pressControl('30 min before', 'radio');
    await pressControl('Add');

    expect(getNextFireTime(app)).toBe('2026-09-07T07:30');
  });

  test('is offered in Today when an imported timetable has reminders', async () => {
    const app = await renderMath([{}], { permission: 'undetermined' });

    await pressControl('Allow notifications');

    expect(getNextFireTime(app)).toBe('2026-09-07T07:50');
  });

  test('when denied, shows a banner that opens the system settings and clears on return', async () => {
    const app = await renderMath([{}], { permission: 'denied' });
    await pressControl('Open settings');
    expect(app.links.opened).toEqual([{ target: 'settings' }]);

    app.notifier.setPermission('granted');
    await respondToNotification(() => app.lifecycle.returnToForeground());

    expect(screen.queryByText('Notifications are off')).toBeNull();
    expect(getNextFireTime(app)).toBe('2026-09-07T07:50');
  });

  test('needs no banner in a timetable without reminders', async () => {
    await renderMath([], { permission: 'denied' });

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

test('a failure to schedule shows a banner whose button tries again', async () => {
  const app = await renderMath();
  const schedule = jest
    .spyOn(app.notifier, 'schedule')
    .mockRejectedValue(new Error('Service unavailable'));
  await app.restart();
  schedule.mockRestore();

  await pressControl('Try again');

  expect(getNextFireTime(app)).toBe('2026-09-07T07:50');
});

test('"No reminders" keeps the default away from a course', async () => {
  const app = await renderMath([{}], { url: '/course/math' });

  await pressControl('Reminders, Default: 10 min before');
  await pressControl('No reminders', 'radio');

  expect(app.notifier.listPending()).toEqual([]);
});

describe('Settings', () => {
  test('shows the next reminder', async () => {
    await renderMath([{ style: 'alarm' }], { url: '/settings/reminders' });

    expect(screen.getByRole('button', { name: 'Math, Today · 07:50 · Alarm' })).toBeOnTheScreen();
  });

  test('sends a test notification', async () => {
    const app = await renderMath([], { permission: 'undetermined', url: '/settings/reminders' });

    await pressControl('Send a test notification');
    await app.advanceMinutes(1);

    expect(app.notifier.fired).toMatchObject([{ title: 'Test reminder' }]);
  });

  test('refuses a lead time over a week', async () => {
    await renderMath([{}], { url: '/settings/reminders' });
    await pressControl(/^10 min before/);
    await pressControl('Other', 'radio');

    fireEvent.changeText(screen.getByLabelText('Days'), '8');
    await advanceTimers();

    expect(screen.getByText('A reminder can be up to a week before class')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Update' })).toBeDisabled();
  });
});
