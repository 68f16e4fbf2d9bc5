import type { Page } from 'playwright-core';

import type { ScreenState } from '../state';

const route = '/settings/calendar';
const query = { sample: 'typical' } as const;

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

async function changeExportedPeriods(page: Page) {
  await pressButtons(page, /^Calendar/, 'Export', 'Back', /^Periods/, /^Period 2,/);
  await pressButtons(page, 'Decrease duration', 'Save', 'Back', /^Calendar/);
  await page.getByRole('heading', { name: 'Out of date' }).waitFor();
}

/** A deleted timetable leaves its events to its copy, as a restore does. */
async function exportAfterDeletion(page: Page) {
  await pressButtons(page, /^Calendar/, 'Export', 'Back', /^Timetables/);
  await pressButtons(page, /, active,/, 'Duplicate', /, active,/, 'Delete');
  await page.getByRole('switch', { name: /^Remove its/ }).click();
  await pressButtons(page, 'Delete timetable', 'Back', /^Calendar/, 'Export');
}

export const states: ScreenState[] = [
  { name: 'not-exported', route, query },
  { name: 'exported', route, query, steps: (page) => pressButtons(page, 'Export') },
  {
    name: 'remove',
    route,
    query,
    steps: (page) => pressButtons(page, 'Export', 'Remove exported events'),
  },
  { name: 'out-of-date', route: '/settings', query, steps: changeExportedPeriods },
  { name: 'replace', route: '/settings', query, steps: exportAfterDeletion },
  {
    name: 'delete-timetable',
    route: '/settings',
    query,
    steps: (page) =>
      pressButtons(page, /^Calendar/, 'Export', 'Back', /^Timetables/, /, active,/, 'Delete'),
  },
  { name: 'denied', route, query: { ...query, denied: 'calendar' } },
  { name: 'phone-events', route: '/', query: { ...query, appearance: { showsPhoneEvents: true } } },
];
