import { screen } from '@testing-library/react-native';

import { buildSchedule } from '@/test/builders/schedule';
import { createSqliteClient } from '@/test/fakes/sqliteClient';
import { pressControl } from '@/test/support/controls';
import { renderApp } from '@/test/support/renderApp';

test('a fresh install opens onboarding', async () => {
  const app = await renderApp();

  expect(app.getPathname()).toBe('/onboarding');
});

test('a stored timetable opens on Today after a restart', async () => {
  const app = await renderApp({ schedules: [buildSchedule()], url: '/week' });

  await app.restart();

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('a stale link says that the page was not found', async () => {
  await renderApp({ schedules: [buildSchedule()], url: '/no-such-screen' });

  expect(screen.getByText('Page not found')).toBeOnTheScreen();
});

test('Retry opens a database that failed to open', async () => {
  const openSqliteClient = jest.fn().mockRejectedValue(new Error('unable to open database file'));
  const app = await renderApp({ services: { openSqliteClient } });
  expect(screen.getByText('Couldn’t open your timetables')).toBeOnTheScreen();

  openSqliteClient.mockResolvedValue(await createSqliteClient());
  await pressControl('Retry');

  expect(app.getPathname()).toBe('/onboarding');
});
