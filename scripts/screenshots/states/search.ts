import type { Page } from 'playwright-core';

import type { ScreenState } from '../state';

function enterQuery(page: Page, query: string) {
  return page.getByRole('textbox', { name: 'Search courses' }).fill(query);
}

export const states: ScreenState[] = [
  { name: 'idle', route: '/search', query: { sample: 'typical' } },
  {
    name: 'results',
    route: '/search',
    query: { sample: 'typical' },
    steps: (page) => enterQuery(page, 'room 204'),
  },
  {
    name: 'no-results',
    route: '/search',
    query: { sample: 'typical,edge-cases' },
    steps: (page) => enterQuery(page, 'statistik'),
  },
  {
    name: 'all-timetables',
    route: '/search',
    query: { sample: 'typical,edge-cases' },
    steps: async (page) => {
      await enterQuery(page, 'econom');
      await page.getByRole('switch', { name: 'All timetables' }).click();
    },
  },
  {
    name: 'large',
    route: '/search',
    query: { sample: 'large' },
    steps: (page) => enterQuery(page, 'course 1'),
  },
];
