import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildSchedule } from '@/test/builders/schedule';
import { enterText, openRoute, pressControl } from '@/test/support/controls';
import { advanceTimers, renderApp } from '@/test/support/renderApp';

async function openScreenOverSheet() {
  const app = await renderApp({ schedules: [buildSchedule()], url: '/week' });
  await pressControl(/Choose week$/);
  await openRoute('/settings/about');
  return app;
}

test('an open sheet does not cover a screen that a link opens', async () => {
  await openScreenOverSheet();

  expect(screen.queryByText('Go to week')).toBeNull();
  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

test('a hidden sheet does not intercept the back button', async () => {
  const app = await openScreenOverSheet();

  expect(app.lifecycle.pressBack()).toBe(false);
});

test('a hidden sheet shows again on the return to its screen', async () => {
  await openScreenOverSheet();

  await pressControl('Back');

  expect(screen.getByText('Go to week')).toBeOnTheScreen();
});

test('an editor under another screen still asks before it discards changes', async () => {
  await renderApp({ schedules: [buildSchedule()] });
  await openRoute('/course/new');
  await enterText('Name', 'Math');
  await openRoute('/settings/about');

  act(() => router.dismissAll());
  await advanceTimers();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
