import { fireEvent, screen } from '@testing-library/react-native';

import { buildSchedule } from '@/test/builders/schedule';
import { pressControl } from '@/test/support/controls';
import { renderApp } from '@/test/support/renderApp';

const SCHEDULES = [
  buildSchedule({ timetable: { name: 'Autumn 2026/27' }, items: [{}] }),
  buildSchedule({
    timetable: { id: 'spring', name: 'Spring', createdAt: '2026-12-01T09:00:00.000Z' },
    courses: [{ name: 'Art' }],
  }),
];

const openScreen = () => renderApp({ schedules: SCHEDULES, url: '/settings/data' });

async function backUp() {
  await pressControl(/^Back up to cloud drive/);
  await pressControl('Continue');
}

test('sharing sends the active timetable without its items', async () => {
  const { files } = await openScreen();
  await pressControl(/^Share \.fc file/);

  expect(files.shared.map(({ fileName }) => fileName)).toEqual(['Autumn 2026-27.fc']);
  expect(JSON.parse(files.shared[0].text)).not.toHaveProperty('items');
});

test('a double tap shares once', async () => {
  const { files } = await openScreen();
  fireEvent.press(screen.getByRole('button', { name: /^Share \.fc file/ }));
  await pressControl(/^Share \.fc file/);

  expect(files.shared).toHaveLength(1);
  expect(screen.queryByText('Cloud drive not available')).toBeNull();
});

test('the .ics export sends a calendar', async () => {
  const { files } = await openScreen();
  await pressControl(/^Export \.ics file/);

  expect(files.shared).toEqual([
    {
      fileName: 'Autumn 2026-27.ics',
      mimeType: 'text/calendar',
      text: expect.stringContaining('SUMMARY:Math'),
    },
  ]);
});

test('a backup sends one file for each timetable, with its items', async () => {
  const { files } = await openScreen();
  await backUp();

  expect(
    files.shared.map(({ fileName, text }) => [fileName, JSON.parse(text).items.length]),
  ).toEqual([
    ['Autumn 2026-27 backup.fc', 1],
    ['Spring backup.fc', 0],
  ]);
});

test('a backup ends by asking the student to check their drive', async () => {
  await openScreen();
  await backUp();

  expect(screen.getByRole('heading', { name: 'Check your drive' })).toBeOnTheScreen();
  expect(screen.getByText('Spring backup.fc')).toBeOnTheScreen();
});

test.each(['unavailable', 'failed'])(
  'a share sheet that is %s shows "Cloud drive not available"',
  async (result) => {
    const { files } = await openScreen();
    files.setShareResult(result);
    await backUp();

    expect(screen.getByRole('heading', { name: 'Cloud drive not available' })).toBeOnTheScreen();
  },
);

test('a failed backup can be tried again', async () => {
  const { files } = await openScreen();
  files.setShareResult('failed');
  await backUp();
  files.setShareResult('closed');
  await pressControl('Try again');

  expect(files.shared).toHaveLength(2);
});
