import type { Page } from 'playwright-core';

import type { ScreenState } from '../state';

const route = '/settings/calendar';
const query = { sample: 'typical' } as const;

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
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
  { name: 'denied', route, query: { ...query, denied: 'calendar' } },
  { name: 'phone-events', route: '/', query: { ...query, appearance: { showsPhoneEvents: true } } },
];
