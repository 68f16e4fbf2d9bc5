import type { ScreenState } from '../state';

const typical = { sample: 'typical' } as const;
const withChanges = { sample: 'with-changes' } as const;

export const states: ScreenState[] = [
  { name: 'ongoing', route: '/', query: { ...typical, now: '2027-01-20T10:52' } },
  {
    name: 'before-classes',
    route: '/',
    query: { ...typical, now: '2027-01-14T07:20', locale: 'en-US', hourCycle: 12 },
  },
  { name: 'with-changes', route: '/', query: withChanges },
  { name: 'after-classes', route: '/', query: { ...typical, now: '2027-01-12T19:00' } },
  { name: 'no-classes', route: '/', query: { ...typical, now: '2027-01-17T09:00' } },
  { name: 'holiday', route: '/', query: { ...withChanges, now: '2027-02-16T09:00' } },
  { name: 'make-up-day', route: '/', query: { ...withChanges, now: '2027-01-30T07:30' } },
  { name: 'term-ended', route: '/', query: { ...typical, now: '2027-06-01T09:00' } },
  {
    name: 'no-courses',
    route: '/timetable/new',
    async steps(page) {
      await page.getByRole('button', { name: 'Create timetable' }).click();
      await page.getByRole('tab', { name: 'Today' }).click();
    },
  },
  { name: 'edge-cases', route: '/', query: { sample: 'edge-cases', now: '2027-01-11T09:00' } },
  { name: 'large', route: '/', query: { sample: 'large' } },
  {
    name: 'add-menu',
    route: '/',
    query: typical,
    steps: (page) => page.getByRole('button', { name: 'Add', exact: true }).click(),
  },
];
