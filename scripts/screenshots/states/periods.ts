import type { Page } from 'playwright-core';

import { pressButton } from '../controls';
import type { ScreenState } from '../state';

const screen = { route: '/settings/periods', query: { sample: 'typical' } };

async function overlapNextPeriod(page: Page) {
  await pressButton(page, /^Period 1,/);
  await page.getByRole('textbox', { name: 'Duration' }).fill('90');
  await page.getByRole('button', { name: 'Save' }).scrollIntoViewIfNeeded();
}

export const states: ScreenState[] = [
  { ...screen, name: 'list' },
  { ...screen, name: 'add', steps: (page) => pressButton(page, 'Add period') },
  { ...screen, name: 'edit-overlap', steps: overlapNextPeriod },
  {
    ...screen,
    name: 'edit-move-later',
    async steps(page) {
      await overlapNextPeriod(page);
      await pressButton(page, 'Move later periods too');
    },
  },
  {
    ...screen,
    name: 'edit-discard',
    async steps(page) {
      await overlapNextPeriod(page);
      await pressButton(page, 'Close');
    },
  },
  {
    ...screen,
    name: 'remove-refused',
    async steps(page) {
      await pressButton(page, /^Period 1,/);
      await pressButton(page, 'Remove period');
    },
  },
  { ...screen, name: 'generate', steps: (page) => pressButton(page, /^Generate/) },
  {
    ...screen,
    name: 'generate-refused',
    async steps(page) {
      await pressButton(page, /^Generate/);
      await page.getByRole('textbox', { name: 'Periods' }).fill('4');
      await page.getByRole('button', { name: 'Use these periods' }).scrollIntoViewIfNeeded();
    },
  },
];
