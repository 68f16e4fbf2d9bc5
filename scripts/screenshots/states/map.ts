import type { Page } from 'playwright-core';

import { pressButton } from '../controls';
import type { ScreenState } from '../state';

const THURSDAY = { sample: 'typical', now: '2027-01-14T08:30' };
const SUNDAY = { sample: 'typical', now: '2027-01-17T10:00' };

const chooseScope = (page: Page, name: string) => page.getByRole('radio', { name }).click();

/** The tab opens as a map or as a list, depending on the font scale. */
async function chooseView(page: Page, view: 'map' | 'list') {
  const toggle = page.getByRole('button', { name: `Show as ${view}` });
  if (await toggle.isVisible()) await toggle.click();
  if (view === 'map') await page.frameLocator('iframe').locator('.pin').first().waitFor();
}

function pressOnMap(page: Page, name: string, clickCount = 1) {
  return page.frameLocator('iframe').getByRole('button', { name }).click({ clickCount });
}

export const states: ScreenState[] = [
  { name: 'today', route: '/map', query: THURSDAY, steps: (page) => chooseView(page, 'map') },
  { name: 'all-courses', route: '/map', query: SUNDAY, steps: (page) => chooseView(page, 'map') },
  {
    name: 'shared-pin',
    route: '/map',
    query: SUNDAY,
    steps: async (page) => {
      await chooseView(page, 'map');
      await pressOnMap(page, 'Pin for Organic Chemistry');
    },
  },
  {
    name: 'zoomed-out',
    route: '/map',
    query: SUNDAY,
    steps: async (page) => {
      await chooseView(page, 'map');
      await pressOnMap(page, 'Zoom out', 10);
    },
  },
  {
    name: 'edge-cases',
    route: '/map',
    query: { sample: 'edge-cases' },
    steps: (page) => chooseView(page, 'map'),
  },
  {
    name: 'today-list',
    route: '/map',
    query: { sample: 'typical' },
    steps: (page) => chooseView(page, 'list'),
  },
  {
    name: 'all-courses-list',
    route: '/map',
    query: SUNDAY,
    steps: (page) => chooseView(page, 'list'),
  },
  {
    name: 'no-classes-today',
    route: '/map',
    query: SUNDAY,
    steps: (page) => chooseScope(page, 'Today'),
  },
  { name: 'no-locations', route: '/map', query: { sample: 'large' } },
  {
    name: 'add-locations',
    route: '/map',
    query: { sample: 'large' },
    steps: (page) => pressButton(page, 'Add a location'),
  },
];
