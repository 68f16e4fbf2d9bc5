import { screen } from '@testing-library/react-native';
import Check from 'lucide-react-native/icons/check';

import { buildSchedule } from '@/test/builders/schedule';
import { pressControl } from '@/test/support/controls';
import { renderApp } from '@/test/support/renderApp';

test('an appearance setting survives a restart', async () => {
  const app = await renderApp({ schedules: [buildSchedule()], url: '/settings/appearance' });

  await pressControl('Time axis', 'switch');
  await app.restart('/settings/appearance');

  expect(screen.getByRole('switch', { name: 'Time axis' })).toBeChecked();
});

test('the chosen theme also applies to the system’s dialogs', async () => {
  const setNativeTheme = jest.fn();
  await renderApp({
    schedules: [buildSchedule()],
    url: '/settings/appearance',
    services: { setNativeTheme },
  });

  await pressControl('Dark', 'radio');

  expect(setNativeTheme).toHaveBeenLastCalledWith('dark');
});

test('a setting that cannot be stored says so', async () => {
  const app = await renderApp({ schedules: [buildSchedule()], url: '/settings/appearance' });
  jest.spyOn(app.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));

  await pressControl('Dark', 'radio');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save this setting/);
});

test('acceptance check 12: status labels in Today take the dark theme’s colours and keep their icons', async () => {
  const schedule = buildSchedule({
    courses: [{ name: 'Math' }, { name: 'Physics', sessions: [{ startPeriod: 3 }] }],
  });
  await renderApp({
    schedules: [schedule],
    now: new Date(2026, 8, 7, 10, 25),
    url: '/settings/appearance',
  });

  await pressControl('Dark', 'radio');
  await pressControl('Back');

  expect(screen.getByText('Past')).toHaveStyle({ color: '#A1A1AA' });
  expect(screen.UNSAFE_getByType(Check).props.color).toBe('#A1A1AA');
});

test('About shows the version', async () => {
  await renderApp({
    schedules: [buildSchedule()],
    url: '/settings/about',
    services: { appVersion: '1.2.3' },
  });

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});
