import { pressButton } from '../controls';
import type { ScreenState } from '../state';

const typical = { sample: 'typical' } as const;
const withItems = { sample: 'with-changes' } as const;

export const states: ScreenState[] = [
  { name: 'none', route: '/settings/items', query: typical },
  { name: 'list', route: '/settings/items', query: { ...withItems, now: '2027-01-14T10:30' } },
  { name: 'today', route: '/', query: { ...withItems, now: '2027-01-13T19:00' } },
  { name: 'new-event', route: '/item/new', query: typical },
  { name: 'edit-reminder', route: '/item/item-2', query: withItems },
  { name: 'all-day', route: '/item/item-4', query: withItems },
  { name: 'with-course', route: '/item/item-3', query: withItems },
  {
    name: 'errors',
    route: '/item/new',
    query: typical,
    async steps(page) {
      await pressButton(page, /^End time, /);
      await page.getByLabel('End time', { exact: true }).fill('08:00');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'delete',
    route: '/item/item-3',
    query: withItems,
    steps: (page) => pressButton(page, 'Delete event'),
  },
  { name: 'not-found', route: '/item/deleted', query: typical },
];
