import { act, fireEvent, screen } from '@testing-library/react-native';

import { listIntegers } from '@/core/collections';
import { buildSchedule } from '@/test/builders/schedule';
import { pressControl } from '@/test/support/controls';
import { advanceTimers, renderApp, type RenderAppOptions } from '@/test/support/renderApp';

const ESSAY = { id: 'essay', kind: 'reminder', title: 'Essay' };

function renderItems(url: string, items = [], options: RenderAppOptions = {}) {
  return renderApp({
    schedules: [buildSchedule({ items })],
    url,
    permission: 'granted',
    ...options,
  });
}

async function saveWithTitle(title: string) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await advanceTimers();
  await pressControl('Save');
}

test('a new event shows in Today', async () => {
  await renderItems('/item/new?kind=event');

  await saveWithTitle('Study group');

  expect(
    screen.getByRole('button', { name: 'Study group · 08:00–09:00 · Event · in 1 h' }),
  ).toBeOnTheScreen();
});

test('an all-day event shows without times', async () => {
  await renderItems('/item/new?kind=event');

  await pressControl('All day', 'switch');
  await saveWithTitle('Careers fair');

  expect(screen.getByRole('button', { name: 'Careers fair · All day · Event' })).toBeOnTheScreen();
});

test('a first reminder asks for the permission and notifies at its course’s next class', async () => {
  const app = await renderItems('/item/new?kind=reminder', [], {
    permission: 'undetermined',
    now: new Date(2026, 8, 7, 9, 0),
  });

  await pressControl('Course, None');
  await pressControl('Math', 'radio');
  await pressControl('Next class', 'radio');
  await saveWithTitle('Essay');

  expect(app.notifier.listPending()).toMatchObject([
    { title: 'Essay', body: 'Math', fireAt: new Date(2026, 8, 14, 8, 0) },
  ]);
});

test('an end before the start is refused', async () => {
  const app = await renderItems('/item/new?kind=event');
  await pressControl(/^End time, /);
  await act(async () => app.datePicker.setValue('End time', new Date(2026, 8, 7, 7, 30)));

  await saveWithTitle('Study group');

  expect(screen.getAllByText('The end must be after the start')).toHaveLength(2);
  expect(app.getPathname()).toBe('/item/new');
});

test('a failed save keeps what was typed', async () => {
  const app = await renderItems('/item/new');
  app.sqliteClient.failAllWrites();

  await saveWithTitle('Study group');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Study group');
});

test('ticking a reminder cancels its notification', async () => {
  const app = await renderItems('/', [ESSAY]);
  expect(app.notifier.listPending()).toHaveLength(1);

  await pressControl('Essay done', 'checkbox');

  expect(app.notifier.listPending()).toEqual([]);
});

test('a tap on a reminder’s notification opens it', async () => {
  const app = await renderItems('/', [ESSAY]);
  await app.setNow(new Date(2026, 8, 7, 12, 30));

  await act(async () => app.notifier.tap(app.notifier.fired[0].id));
  await advanceTimers();

  expect(app.getPathname()).toBe('/item/essay');
});

test('Undo brings back a deleted item', async () => {
  await renderItems('/item/essay', [ESSAY]);
  await pressControl('Delete reminder');
  await pressControl('Delete');
  expect(screen.queryByRole('button', { name: /^Essay/ })).toBeNull();

  await pressControl('Undo');

  expect(screen.getByRole('button', { name: 'Essay · 12:30 · Reminder' })).toBeOnTheScreen();
});

test('the list has overdue items, then coming ones, then past ones', async () => {
  await renderItems('/settings/items', [
    { title: 'Item past', start: '2026-09-01T10:00' },
    { title: 'Item later', start: '2026-10-01T10:00' },
    { title: 'Item sooner' },
    { title: 'Item overdue', kind: 'reminder', start: '2026-09-02T10:00' },
  ]);

  expect(screen.getAllByText(/^Item /).map(({ props }) => props.children)).toEqual([
    'Item overdue',
    'Item sooner',
    'Item later',
    'Item past',
  ]);
});

test('the list renders only the first rows of 1,000 items', async () => {
  await renderItems(
    '/settings/items',
    listIntegers(1, 1000).map((number) => ({ title: `Item ${number}` })),
  );

  expect(screen.getAllByText(/^Item /).length).toBeLessThan(30);
});
