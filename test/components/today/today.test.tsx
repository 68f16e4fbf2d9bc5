import { act, screen } from '@testing-library/react-native';

import { buildSchedule } from '@/test/builders/schedule';
import { renderApp } from '@/test/support/renderApp';
import { countRenders } from '@/test/support/renderCounts';

const schedule = buildSchedule({
  courses: [
    { name: 'Math', classroom: 'A101' },
    { name: 'Physics', sessions: [{ startPeriod: 3 }] },
    { name: 'History', sessions: [{ startPeriod: 5 }, { weekday: 2 }] },
  ],
});

function renderToday(now: Date) {
  return renderApp({ schedules: [schedule], now });
}

test('each class shows whether it is past, ongoing or upcoming', async () => {
  await renderToday(new Date(2026, 8, 7, 10, 25));

  expect(
    screen.getByRole('button', { name: 'Math · 08:00–09:40 · A101 · Past' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Physics · Ongoing · 10:00–11:40 · 1 h 15 min left' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'History · 14:00–15:40 · in 3 h 35 min' }),
  ).toBeOnTheScreen();
});

test('the ongoing class shows its progress', async () => {
  await renderToday(new Date(2026, 8, 7, 10, 25));

  expect(screen.getByRole('progressbar', { name: 'Physics progress' })).toHaveAccessibilityValue({
    now: 25,
  });
});

test('the next class is featured when the ongoing one ends', async () => {
  const app = await renderToday(new Date(2026, 8, 7, 9, 39));

  await app.advanceMinutes(1);

  expect(screen.getByText('Next · 10:00–11:40')).toBeOnTheScreen();
});

test('a clock tick renders only the cards whose text changes', async () => {
  const app = await renderToday(new Date(2026, 8, 7, 10, 25));

  const counts = await countRenders(() => app.advanceMinutes(1));

  expect([counts.Agenda, counts.FeaturedClassCard, counts.ClassCard]).toEqual([undefined, 1, 1]);
});

test('after the last class, the next class day is named', async () => {
  await renderToday(new Date(2026, 8, 7, 16, 0));

  expect(screen.getByText('Your next class day is Tuesday 8 Sept.')).toBeOnTheScreen();
});

test('the day before the term has no classes and names the first class day', async () => {
  await renderToday(new Date(2026, 8, 6, 9, 0));

  expect(screen.getByText('Sun 6 Sept · Not in term')).toBeOnTheScreen();
  expect(screen.getByText('No classes today')).toBeOnTheScreen();
  expect(screen.getByText('Your next class day is Monday 7 Sept.')).toBeOnTheScreen();
});

test('the day after the term has no next class day', async () => {
  await renderToday(new Date(2027, 0, 25, 9, 0));

  expect(screen.getByText('Mon 25 Jan · Not in term')).toBeOnTheScreen();
  expect(screen.queryByText(/next class day/)).toBeNull();
});

test('returning from the background after midnight shows the new day', async () => {
  const app = await renderToday(new Date(2026, 8, 7, 23, 58));

  await act(async () => {
    app.clock.setNow(new Date(2026, 8, 8, 7, 0));
    app.lifecycle.returnToForeground();
  });

  expect(screen.getByText('Tue 8 Sept · Week 1 of 20')).toBeOnTheScreen();
});

test('a timetable without courses offers to add one', async () => {
  await renderApp({ schedules: [buildSchedule({ courses: [] })] });

  expect(screen.getByRole('button', { name: 'Add a course' })).toBeOnTheScreen();
});
