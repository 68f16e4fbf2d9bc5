import type { Page } from 'playwright-core';

import { pressButton } from '../controls';
import type { ScreenState } from '../state';

const query = { sample: 'typical,edge-cases' };

async function chooseAction(page: Page, action: string) {
  await pressButton(page, /, active,/);
  await pressButton(page, action);
}

async function chooseTuesdayStart(page: Page) {
  await pressButton(page, /^First day/);
  await page.getByLabel('First day', { exact: true }).fill('2027-01-05');
  await pressButton(page, /^First day/);
  await page.getByRole('button', { name: /^Count from/ }).scrollIntoViewIfNeeded();
}

export const states: ScreenState[] = [
  { name: 'setup', route: '/timetable/new' },
  { name: 'setup-with-current', route: '/timetable/new', query },
  { name: 'setup-realignment', route: '/timetable/new', steps: chooseTuesdayStart },
  {
    name: 'setup-templates',
    route: '/timetable/new',
    steps: (page) => pressButton(page, /^Period template/),
  },
  {
    name: 'setup-custom-periods',
    route: '/timetable/new',
    async steps(page) {
      await pressButton(page, /^Period template/);
      await pressButton(page, 'Custom periods');
    },
  },
  {
    name: 'setup-invalid',
    route: '/timetable/new',
    async steps(page) {
      await page.getByRole('textbox', { name: 'Name' }).fill('');
      await page.getByRole('textbox', { name: 'Weeks' }).fill('31');
      await pressButton(page, 'Create timetable');
    },
  },
  {
    name: 'setup-discard',
    route: '/settings/timetables',
    query,
    async steps(page) {
      await pressButton(page, 'New timetable');
      await pressButton(page, 'Increase weeks');
      await pressButton(page, 'Close');
    },
  },
  { name: 'list', route: '/settings/timetables', query },
  {
    name: 'list-actions',
    route: '/settings/timetables',
    query,
    steps: (page) => pressButton(page, /weeks from/),
  },
  {
    name: 'list-rename',
    route: '/settings/timetables',
    query,
    steps: (page) => chooseAction(page, 'Rename'),
  },
  {
    name: 'list-delete',
    route: '/settings/timetables',
    query,
    steps: (page) => chooseAction(page, 'Delete'),
  },
  {
    name: 'edit-term',
    route: '/settings/timetables',
    query,
    steps: (page) => chooseAction(page, 'Edit term'),
  },
  {
    name: 'edit-term-shrink',
    route: '/settings/timetables',
    query,
    async steps(page) {
      await chooseAction(page, 'Edit term');
      await page.getByRole('textbox', { name: 'Weeks' }).fill('1');
      await pressButton(page, 'Save');
    },
  },
  { name: 'edit-term-not-found', route: '/timetable/unknown', query },
];
