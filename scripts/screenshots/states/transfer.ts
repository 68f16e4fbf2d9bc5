import type { Page } from 'playwright-core';

import type { ScreenState } from '../state';

const SETTINGS = { route: '/settings/data', query: { sample: 'typical' } } as const;

const TYPICAL = 'dev/samples/typical.fc';
const EDGE_CASES = 'dev/samples/edge-cases.fc';
const CALENDAR = 'test/fixtures/ics/university.ics';
const VERSION_9 = 'test/fixtures/fc/version-9.fc';
const TRUNCATED = 'test/fixtures/fc/truncated.fc';

async function backUp(page: Page) {
  await page.getByRole('button', { name: /^Back up to cloud drive/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function importFiles(page: Page, ...filePaths: string[]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Import \.fc/ }).click();
  await (await chooser).setFiles(filePaths);
  await page.getByRole('button', { name: /^(Add .*timetable|Choose .*other file)/ }).waitFor();
}

function createImportState(name: string, ...filePaths: string[]): ScreenState {
  return { name, ...SETTINGS, steps: (page) => importFiles(page, ...filePaths) };
}

function createImportedWeekState(name: string, filePath: string): ScreenState {
  async function steps(page: Page) {
    await importFiles(page, filePath);
    await page.getByRole('button', { name: 'Add timetable' }).click();
    await page.waitForURL(/\/week/);
  }
  return { name, route: '/', steps };
}

export const states: ScreenState[] = [
  { name: 'settings', ...SETTINGS },
  {
    name: 'backup-prompt',
    ...SETTINGS,
    steps: (page) => page.getByRole('button', { name: /^Back up to cloud drive/ }).click(),
  },
  { name: 'backup-offered', ...SETTINGS, query: { sample: 'typical,edge-cases' }, steps: backUp },
  {
    name: 'backup-failed',
    ...SETTINGS,
    query: { sample: 'typical', fail: 'share' },
    steps: backUp,
  },
  { name: 'import-no-file', route: '/import' },
  createImportState('import-fc', EDGE_CASES),
  {
    name: 'import-ics-notes',
    ...SETTINGS,
    async steps(page) {
      await importFiles(page, CALENDAR);
      await page.getByText('1 event besides classes').scrollIntoViewIfNeeded();
    },
  },
  createImportState('import-unsupported-version', VERSION_9),
  createImportState('import-mistake', 'test/fixtures/fc/session-exceeds-periods.fc'),
  createImportState('import-several', TYPICAL, EDGE_CASES, TRUNCATED),
  createImportState('import-several-invalid', VERSION_9, TRUNCATED),
  createImportedWeekState('imported-typical', TYPICAL),
  createImportedWeekState('imported-edge-cases', EDGE_CASES),
  createImportedWeekState('imported-large', 'dev/samples/large.fc'),
  createImportedWeekState('imported-calendar', CALENDAR),
];
