import { screen } from '@testing-library/react-native';

import { openDatabase } from '@/core/database/open';
import { createScheduleStore } from '@/domains/schedule/store';
import { encodeBitmap } from '@/test/builders/scanCanvas';
import { buildScanInput, type TableOptions } from '@/test/builders/scanTable';
import { buildSchedule } from '@/test/builders/schedule';
import { pressControl } from '@/test/support/controls';
import { advanceTimers, renderApp } from '@/test/support/renderApp';

/** The periods that `buildScanInput` prints. */
const PERIODS = ['08:00', '09:00', '10:00', '11:00', '13:00', '14:00'].map((start) => ({
  start,
  durationMin: 50,
}));

export const CELLS = [
  { text: 'Physics\nA101', day: 0, slot: 0, slotCount: 2 },
  { text: 'History\nB204', day: 1, slot: 2 },
  { text: 'Physics\nA101', day: 3, slot: 1 },
];

export const MISREAD_CELL = { text: 'Phy$1c5', day: 4, slot: 3 };

/** Also runs the timers on which a scan yields between its stages. */
export async function pressButton(name: string | RegExp) {
  await pressControl(name);
  await advanceTimers(10);
}

/** Opens Scan from Settings, with an active timetable that has no courses. */
export async function openScan(scheduleOptions = {}, appOptions = {}) {
  const schedule = buildSchedule({ courses: [], periods: PERIODS, ...scheduleOptions });
  const app = await renderApp({ schedules: [schedule], url: '/settings', ...appOptions });
  await pressButton('Scan timetable');
  return app;
}

/** Makes the recognizer read the table, and returns its picture. */
export function preparePicture(app, options: Partial<TableOptions> = {}) {
  const { page, bitmap } = buildScanInput({ cells: CELLS, ...options });
  app.textRecognizer.setLines(page.lines);
  return { width: page.width, height: page.height, pngBytes: encodeBitmap(bitmap) };
}

export async function scanTable(app, options: Partial<TableOptions> = {}) {
  app.images.queuePick(preparePicture(app, options));
  await pressButton('Choose a picture');
}

export async function openReview(options: Partial<TableOptions> = {}, scheduleOptions = {}) {
  const app = await openScan(scheduleOptions);
  await scanTable(app, options);
  return app;
}

export function listDraftLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /^(?!Options).*, (Mon|Tue|Wed|Thu|Fri) · / })
    .map(({ props }) => props.accessibilityLabel);
}

export async function readStoredState(app) {
  return createScheduleStore(await openDatabase(app.sqliteClient)).getState();
}

/** The active timetable's sessions, as "name day weekday, startPeriod+periodCount". */
export async function listStoredClasses(app): Promise<string[]> {
  const { courses, sessions } = (await readStoredState(app)).schedule;
  return sessions
    .map(({ courseId, weekday, startPeriod, periodCount }) => {
      const { name } = courses.find(({ id }) => id === courseId);
      return `${name} day ${weekday}, ${startPeriod}+${periodCount}`;
    })
    .sort();
}
