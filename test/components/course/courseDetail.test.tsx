import { screen } from '@testing-library/react-native';

import { buildSchedule } from '@/test/builders/schedule';
import { pressControl } from '@/test/support/controls';
import { renderApp } from '@/test/support/renderApp';

const DURING_CLASS = new Date(2026, 8, 7, 9, 0);

function openDetail({ course = {}, now = DURING_CLASS, url = '/course/math', ...rows } = {}) {
  const schedule = buildSchedule({ courses: [{ name: 'Math', ...course }], ...rows });
  return renderApp({ schedules: [schedule], now, url });
}

test('Course Detail shows the fields of the course', async () => {
  await openDetail({
    course: {
      abbreviatedName: 'MA',
      classroom: 'A101',
      instructor: 'Dr Chen',
      note: 'Bring a ruler',
    },
  });

  expect(screen.getByText('MA · A101 · Dr Chen')).toBeOnTheScreen();
  expect(screen.getByText('Monday · 08:00–09:40')).toBeOnTheScreen();
  expect(screen.getByText('Periods 1–2 · Weeks 1–16 A101')).toBeOnTheScreen();
  expect(screen.getByText('Bring a ruler')).toBeOnTheScreen();
});

test('the next class takes the place of an ongoing one when it ends', async () => {
  const app = await openDetail();
  expect(screen.getByText('40 min left')).toBeOnTheScreen();

  await app.advanceMinutes(40);

  expect(screen.getByText('08:00–09:40 · Week 2')).toBeOnTheScreen();
});

test('the next class names its instructor when it has no room', async () => {
  await openDetail({ course: { sessions: [{ instructor: 'Dr Chen' }] } });

  expect(screen.getByText('Dr Chen')).toBeOnTheScreen();
});

test('a course whose weeks are over has no next class', async () => {
  await openDetail({ now: new Date(2027, 0, 4) });

  expect(screen.getByText('No more classes this term')).toBeOnTheScreen();
});

test('Navigate leads to the location of the next class', async () => {
  const sessions = [{ lat: 55.9, lng: -3.2, placeName: 'Lab Block' }];
  await openDetail({ course: { lat: 51.5, lng: 0, placeName: 'Main Hall', sessions } });

  expect(screen.getByRole('button', { name: 'Navigate to Lab Block' })).toBeOnTheScreen();
});

test('a course without a location offers to add one', async () => {
  await openDetail();

  expect(screen.getByRole('button', { name: 'Location, Add' })).toBeOnTheScreen();
});

test('the tapped class can be cancelled from Course Detail', async () => {
  await openDetail({ url: '/course/math?date=2026-11-02' });

  await pressControl(/^Monday,? 2 Nov.*Change$/);
  await pressControl(/^Cancel (this )?class/);

  expect(screen.getByRole('button', { name: /^Monday,? 2 Nov, Cancelled/ })).toBeOnTheScreen();
});

test.each(['/course/deleted', '/course/deleted/edit'])(
  '%s says that the course was not found',
  async (url) => {
    await openDetail({ url });

    expect(screen.getByText('Course not found')).toBeOnTheScreen();
  },
);
