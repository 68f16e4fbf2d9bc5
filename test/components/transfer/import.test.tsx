import { readFileSync } from 'node:fs';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { openDatabase } from '@/core/database/open';
import { createScheduleStore } from '@/domains/schedule/store';
import { serializeFcFile } from '@/domains/transfer/fc/serializeFcFile';
import { buildCalendar, buildMorningEvent } from '@/test/builders/calendarFile';
import { buildSchedule } from '@/test/builders/schedule';
import { createFakeServices } from '@/test/fakes';
import { pressControl } from '@/test/support/controls';
import { advanceTimers, renderApp } from '@/test/support/renderApp';

const NOW = new Date(2026, 8, 7, 7, 0);
const VERSION_9 = { name: 'future.fc', content: readFileSync('test/fixtures/fc/version-9.fc') };

function buildDocument(name: string, timetable = {}) {
  const schedule = buildSchedule({
    timetable: { name, ...timetable },
    periods: [{ start: '08:30' }, { start: '09:25' }],
    courses: [{ name: 'Physics' }],
  });
  return { name: `${name}.FC`, content: serializeFcFile(schedule, 'backup') };
}

async function readState(app) {
  return createScheduleStore(await openDatabase(app.sqliteClient)).getState();
}

const listNames = async (app) => (await readState(app)).timetables.map(({ name }) => name);

async function importFromSettings(...documents) {
  const app = await renderApp({ schedules: [buildSchedule()], url: '/settings/data', now: NOW });
  app.files.queuePick(...documents);
  await pressControl(/^Import \.fc/);
  return app;
}

test('acceptance check 7: a shared file gives identical courses on a second install', async () => {
  const schedule = buildSchedule({
    courses: [
      { name: 'Math', classroom: 'A101', instructor: 'Okafor' },
      { name: 'Physics', sessions: [{ weekday: 4, startPeriod: 3, weeks: [1, 3] }] },
    ],
  });
  const sender = await renderApp({ schedules: [schedule], url: '/settings/data', now: NOW });
  await pressControl(/^Share \.fc file/);
  const [{ fileName, text }] = sender.files.shared;
  screen.unmount();

  const recipient = await renderApp({ now: NOW });
  recipient.files.queuePick({ name: fileName, content: text });
  await pressControl(/Import \.fc/);
  await pressControl('Add timetable');

  const { courses, sessions, timetable } = (await readState(recipient)).schedule;
  const newId = expect.not.stringMatching(/autumn|math|physics/);
  expect(recipient.getPathname()).toBe('/week');
  expect(timetable).toMatchObject({ id: newId, name: 'Autumn 2026' });
  expect(courses).toEqual(
    schedule.courses.map((row) => ({ ...row, id: newId, timetableId: newId })),
  );
  expect(sessions).toEqual(
    schedule.sessions.map((row) => ({ ...row, id: newId, courseId: newId })),
  );
});

test('acceptance check 8: version 9 shows "Unsupported file version" and changes nothing', async () => {
  const app = await importFromSettings(VERSION_9);

  expect(screen.getByRole('heading', { name: 'Unsupported file version' })).toBeOnTheScreen();
  expect((await readState(app)).schedule).toEqual(buildSchedule());
  expect(await listNames(app)).toEqual(['Autumn 2026']);
});

test('an imported course keeps the sender’s period times', async () => {
  await importFromSettings(buildDocument('Friend'));
  await pressControl('Add timetable');

  expect(screen.getByRole('button', { name: /Physics.*08:30/ })).toBeOnTheScreen();
});

test('another file can be chosen after a refusal', async () => {
  const app = await importFromSettings(VERSION_9);
  app.files.queuePick(buildDocument('Friend'));
  await pressControl('Choose another file');

  expect(screen.getByDisplayValue('Friend')).toBeOnTheScreen();
});

test('a file over 20 MB is refused without being read', async () => {
  const app = await importFromSettings({ name: 'video.mp4', content: '', size: 21 * 1024 * 1024 });

  expect(screen.getByText('This file is too large')).toBeOnTheScreen();
  expect(app.files.readUris).toEqual([]);
});

test('cancelling the picker stays in Settings', async () => {
  const app = await renderApp({ schedules: [buildSchedule()], url: '/settings/data' });
  await pressControl(/^Import \.fc/);

  expect(app.getPathname()).toBe('/settings/data');
});

test('an .ics file leads to Setup, which says what was left out', async () => {
  const content = buildCalendar(
    buildMorningEvent('Physics', '20260907', 'RRULE:FREQ=WEEKLY;COUNT=12'),
    buildMorningEvent('Lab', '20260908', 'STATUS:CANCELLED'),
  );
  await importFromSettings({ name: 'export.ics', content });
  expect(screen.getByText('1 cancelled event left out')).toBeOnTheScreen();
  await pressControl('Add timetable');

  expect(screen.getByRole('button', { name: /Physics.*09:00/ })).toBeOnTheScreen();
});

describe('several files', () => {
  const DOCUMENTS = [
    buildDocument('Spring', { isActive: true, createdAt: '2026-02-01T09:00:00.000Z' }),
    VERSION_9,
    buildDocument('Winter', { isActive: false, createdAt: '2026-01-01T09:00:00.000Z' }),
  ];

  test('are added in their old order after one confirmation', async () => {
    const app = await importFromSettings(...DOCUMENTS);
    await pressControl('Add 2 timetables');

    expect(await listNames(app)).toEqual(['Autumn 2026', 'Winter', 'Spring']);
  });

  test('activate the timetable that was active', async () => {
    const app = await importFromSettings(...DOCUMENTS);
    await pressControl('Add 2 timetables');

    expect((await readState(app)).schedule.timetable.name).toBe('Spring');
  });

  test.each([
    ['/onboarding', []],
    ['/settings', [buildSchedule()]],
  ])('lead to Week when the app started at %s', async (url, schedules) => {
    const app = await renderApp({ schedules, url, now: NOW });
    if (schedules.length > 0) await pressControl(/^Share, import/);
    app.files.queuePick(...DOCUMENTS);
    await pressControl(/^Import \.fc/);
    await pressControl('Add 2 timetables');

    expect(app.getPathname()).toBe('/week');
  });

  test('name the one that is skipped, with its problem', async () => {
    await importFromSettings(...DOCUMENTS);

    expect(screen.getByText('Skipped: future.fc')).toBeOnTheScreen();
    expect(screen.getByText(/^Unsupported file version/)).toBeOnTheScreen();
  });

  test('leave no temporary copy', async () => {
    const app = await importFromSettings(...DOCUMENTS);

    expect(app.files.listTemporaryUris()).toEqual([]);
  });

  test('stay on screen when the write fails', async () => {
    const app = await importFromSettings(...DOCUMENTS);
    app.sqliteClient.failAllWrites();
    await pressControl('Add 2 timetables');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/import');
  });
});

describe('a file opened from another app', () => {
  const openFile = (services, document) =>
    redirectSystemPath({ path: services.files.addIncomingFile(document, Platform.OS) });

  async function launchWithFile(schedules) {
    const services = createFakeServices({ now: NOW, platform: Platform.OS });
    return renderApp({ services, schedules, url: openFile(services, buildDocument('Friend')) });
  }

  test('imports from a cold start without a timetable', async () => {
    const app = await launchWithFile([]);
    await pressControl('Add timetable');

    expect(await listNames(app)).toEqual(['Friend']);
    expect(app.getPathname()).toBe('/week');
  });

  test.each([
    ['/onboarding', []],
    ['/', [buildSchedule()]],
  ])('closes to %s after a cold start', async (pathname, schedules) => {
    const app = await launchWithFile(schedules);
    await pressControl('Close');

    expect(app.getPathname()).toBe(pathname);
  });

  test('replaces the file that the running app is showing', async () => {
    const app = await importFromSettings(buildDocument('First'));
    act(() => router.navigate(openFile(app, buildDocument('Second'))));
    await advanceTimers();

    expect(screen.getByDisplayValue('Second')).toBeOnTheScreen();
  });

  test('cannot be named by a link', async () => {
    const services = createFakeServices({ platform: Platform.OS });
    const uri = encodeURIComponent(services.files.addIncomingFile(buildDocument('Private')));
    const url = redirectSystemPath({ path: `/import?request=${uri}&uri=${uri}` });
    await renderApp({ services, url });

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
    expect(services.files.readUris).toEqual([]);
    expect(services.files.listTemporaryUris()).toHaveLength(1);
  });
});
