import { screen } from '@testing-library/react-native';

import { LIBRARY, SCIENCE_HALL } from '@/test/builders/places';
import { buildSchedule } from '@/test/builders/schedule';
import { renderApp } from '@/test/support/renderApp';

test('Today warns when the walk to the next class exceeds the break', async () => {
  const courses = [
    { name: 'Math', ...LIBRARY, sessions: [{ periodCount: 1 }] },
    { name: 'Physics', ...SCIENCE_HALL, lat: 0.008, sessions: [{ startPeriod: 2 }] },
  ];
  await renderApp({ schedules: [buildSchedule({ courses })] });
  expect(
    screen.getByText('Only 10 min free · about 15 min walk to Science Hall'),
  ).toBeOnTheScreen();
});
