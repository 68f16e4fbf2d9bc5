import type { Page } from 'playwright-core';

import { pressButton } from '../controls';
import type { ScreenState } from '../state';

const typical = { sample: 'typical' } as const;
const LINEAR_ALGEBRA_ID = '025b413f-8a9a-421e-a648-a7dd06839eb9';

const openCourseReminders = (page: Page) => pressButton(page, /^Reminders, /);

export const states: ScreenState[] = [
  { name: 'settings', route: '/settings/reminders', query: typical },
  { name: 'settings-none', route: '/settings/reminders', query: { sample: 'edge-cases' } },
  {
    name: 'settings-denied',
    route: '/settings/reminders',
    query: { ...typical, denied: 'notifications' },
  },
  {
    name: 'today-unasked',
    route: '/',
    query: { ...typical, now: '2027-01-16T10:30', undetermined: 'notifications' },
  },
  {
    name: 'new',
    route: '/settings/reminders',
    query: typical,
    steps: (page) => pressButton(page, 'Add a reminder'),
  },
  {
    name: 'custom-time',
    route: '/settings/reminders',
    query: typical,
    async steps(page) {
      await pressButton(page, /^10 min before/);
      await page.getByRole('radio', { name: 'Other' }).click();
    },
  },
  {
    name: 'course-own',
    route: `/course/${LINEAR_ALGEBRA_ID}/edit`,
    query: typical,
    steps: openCourseReminders,
  },
  { name: 'course-default', route: '/course/new', query: typical, steps: openCourseReminders },
  {
    name: 'course-none',
    route: '/course/new',
    query: { sample: 'edge-cases' },
    steps: openCourseReminders,
  },
];
