import type { Page } from 'playwright-core';

import { pressButton } from '../controls';
import type { ScreenState } from '../state';

const typical = { sample: 'typical' } as const;
const withChanges = { sample: 'with-changes' } as const;
const LONG_PRESS_MS = 700;

function openClassActions(page: Page) {
  return page.getByRole('button', { name: /^Linear Algebra/ }).click({ delay: LONG_PRESS_MS });
}

export const states: ScreenState[] = [
  { name: 'none', route: '/changes', query: typical },
  { name: 'list', route: '/changes', query: withChanges },
  {
    name: 'days-off',
    route: '/changes',
    query: withChanges,
    steps: (page) => pressButton(page, /^Reading week/),
  },
  {
    name: 'days-off-error',
    route: '/changes/days-off',
    query: typical,
    steps: (page) => pressButton(page, 'Save'),
  },
  { name: 'make-up-day', route: '/changes/make-up', query: typical },
  { name: 'extra-class', route: '/changes/extra', query: typical },
  {
    name: 'course-picker',
    route: '/changes/extra',
    query: typical,
    steps: (page) => pressButton(page, /^Course, /),
  },
  { name: 'class-actions', route: '/', query: typical, steps: openClassActions },
  {
    name: 'move-class',
    route: '/',
    query: typical,
    async steps(page) {
      await openClassActions(page);
      await pressButton(page, 'Move to another date or time');
    },
  },
  {
    name: 'cancelled',
    route: '/',
    query: typical,
    async steps(page) {
      await openClassActions(page);
      await pressButton(page, 'Cancel this class');
    },
  },
];
