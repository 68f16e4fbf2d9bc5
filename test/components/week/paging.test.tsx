import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildSchedule } from '@/test/builders/schedule';
import { advanceTimers } from '@/test/support/renderApp';

import { listShownDays, press, renderWeek, swipeToPage } from './weekScreen';

const SATURDAY = new Date(2026, 8, 12, 9, 0);

test('acceptance check 9: switching from 7 to 3 days shows today and the next two', async () => {
  await renderWeek({}, { now: new Date(2026, 8, 9, 9, 0), appearance: { dayMode: 7 } });
  expect(listShownDays()).toEqual([7, 8, 9, 10, 11, 12, 13]);

  await press('View options');
  await press('3 days', 'radio');
  await press('Close');

  expect(listShownDays()).toEqual([9, 10, 11]);
});

test('a 3-day page that crosses into the next week shows its classes and both numbers', async () => {
  await renderWeek(
    { courses: [{ name: 'Math', sessions: [{ weeks: [2] }] }] },
    { now: SATURDAY, appearance: { dayMode: 3 } },
  );

  expect(screen.getByText('Weeks 1–2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Math, Monday,? 14/ })).toBeOnTheScreen();
});

test('a swipe in 3-day mode advances by three days', async () => {
  await renderWeek({}, { now: SATURDAY, appearance: { dayMode: 3 } });
  await swipeToPage(1);
  expect(listShownDays()).toEqual([15, 16, 17]);
});

test('a swipe shows the next week without running SQL', async () => {
  const app = await renderWeek();
  app.sqliteClient.statements.length = 0;

  await swipeToPage(1);

  expect(screen.getByText('Week 2')).toBeOnTheScreen();
  expect(app.sqliteClient.statements).toEqual([]);
});

test('one tap returns to today', async () => {
  await renderWeek();
  await swipeToPage(3);
  await press('Go to today');
  expect(listShownDays()).toEqual([7, 8, 9, 10, 11]);
});

test('the week selector opens the chosen week', async () => {
  await renderWeek();
  await press('Week 1. Choose week');
  await press(/^Week 7,/, 'radio');
  expect(listShownDays()).toEqual([19, 20, 21, 22, 23]);
});

test('before the term, "Not in term" leads to the classes of week 1', async () => {
  await renderWeek({}, { now: new Date(2026, 8, 6, 9, 0) });
  expect(screen.getByText('Not in term')).toBeOnTheScreen();

  await press(/Go to week 1/);

  expect(screen.getByRole('button', { name: /^Math,/ })).toBeOnTheScreen();
});

test('an item outside the term is still shown', async () => {
  await renderWeek(
    { items: [{ title: 'Resit', start: '2027-01-26T10:00' }] },
    { now: new Date(2027, 0, 25, 9, 0) },
  );
  expect(screen.getByRole('button', { name: /^Resit,/ })).toBeOnTheScreen();
});

test('the page follows midnight into a new week', async () => {
  const app = await renderWeek({}, { now: new Date(2026, 8, 13, 23, 59) });
  await app.advanceMinutes(1);
  expect(listShownDays()).toEqual([14, 15, 16, 17, 18]);
});

test('another timetable opens on today', async () => {
  const other = buildSchedule({
    timetable: { id: 'evening', name: 'Evening classes' },
    courses: [{ name: 'Pottery' }],
  });
  await renderWeek({}, { schedules: [buildSchedule(), other] });
  await swipeToPage(2);

  await press('Autumn 2026. Switch timetable');
  await press(/Evening classes/, 'radio');

  expect(screen.getByRole('button', { name: /^Pottery, Monday,? 7/ })).toBeOnTheScreen();
});

test('a link with a date opens its week', async () => {
  await renderWeek();
  act(() => router.navigate('/week?date=2026-09-23'));
  await advanceTimers();
  expect(screen.getByText('Week 3')).toBeOnTheScreen();
});

test('a link with an invalid date opens today', async () => {
  await renderWeek({}, { url: '/week?date=2026-02-31' });
  expect(screen.getByText('Week 1')).toBeOnTheScreen();
});

test('5-day mode lists the classes of the hidden days behind a chip', async () => {
  await renderWeek({ courses: [{ name: 'Rowing', sessions: [{ weekday: 6 }] }] });
  await press('1 class on Saturday');
  expect(screen.getByRole('button', { name: /^Rowing, Saturday/ })).toBeOnTheScreen();
});
