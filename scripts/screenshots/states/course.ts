import type { Page } from 'playwright-core';

import { pressButton } from '../controls';
import type { ScreenState } from '../state';

const TYPICAL = { sample: 'typical' };
const EDGE_CASES = { sample: 'edge-cases' };
const LINEAR_ALGEBRA = '/course/025b413f-8a9a-421e-a648-a7dd06839eb9';
const SPANISH = '/course/be6521cc-3e24-44e3-baf0-27bc08d6af57';
const LONG_NAME = '/course/f0e642f4-3328-4d08-8ded-3c9691eb79fa';
const FREE_CELL = '/course/new?weekday=3&startPeriod=1';

function enterName(page: Page, name: string) {
  return page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
}

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

export const states: ScreenState[] = [
  { name: 'editor-new', route: FREE_CELL, query: TYPICAL },
  {
    name: 'editor-overlap',
    route: '/course/new?weekday=2&startPeriod=3&periodCount=3',
    query: TYPICAL,
    steps: async (page) => {
      await enterName(page, 'Physics Lab');
      await page.getByRole('radio', { name: 'Odd weeks' }).click();
    },
  },
  {
    name: 'editor-duplicate',
    route: FREE_CELL,
    query: TYPICAL,
    steps: (page) => enterName(page, 'linear algebra'),
  },
  {
    name: 'editor-errors',
    route: FREE_CELL,
    query: TYPICAL,
    steps: (page) => pressButton(page, 'Save'),
  },
  {
    name: 'editor-icons',
    route: FREE_CELL,
    query: TYPICAL,
    steps: (page) => pressButton(page, 'Icon'),
  },
  {
    name: 'editor-add-time',
    route: FREE_CELL,
    query: TYPICAL,
    steps: (page) => pressButton(page, 'Add another time'),
  },
  {
    name: 'editor-add-time-large',
    route: FREE_CELL,
    query: { sample: 'large', locale: 'en-US' },
    steps: (page) => pressButton(page, 'Add another time'),
  },
  {
    name: 'editor-periods',
    route: FREE_CELL,
    query: TYPICAL,
    steps: (page) => pressButton(page, 'Period 1'),
  },
  {
    name: 'editor-weeks',
    route: FREE_CELL,
    query: TYPICAL,
    steps: async (page) => {
      await page.getByRole('radio', { name: 'Pick weeks' }).click();
      await page.getByRole('textbox', { name: 'Last week' }).fill('10');
      await page.getByRole('checkbox', { name: 'Week 6' }).click();
    },
  },
  {
    name: 'editor-own-times',
    route: FREE_CELL,
    query: TYPICAL,
    steps: async (page) => {
      await pressButton(page, 'Set exact times');
      await scrollToText(page, 'When');
    },
  },
  {
    name: 'editor-sessions',
    route: `${LINEAR_ALGEBRA}/edit`,
    query: { ...TYPICAL, locale: 'en-US' },
    steps: async (page) => {
      await pressButton(page, 'Different room or instructor');
      await scrollToText(page, 'When');
    },
  },
  {
    name: 'editor-end',
    route: `${LINEAR_ALGEBRA}/edit`,
    query: TYPICAL,
    steps: (page) => scrollToText(page, 'Delete course'),
  },
  { name: 'editor-edge-cases', route: `${LONG_NAME}/edit`, query: EDGE_CASES },
  {
    name: 'editor-delete',
    route: `${LINEAR_ALGEBRA}/edit`,
    query: TYPICAL,
    steps: (page) => pressButton(page, 'Delete course'),
  },
  {
    name: 'editor-write-failed',
    route: FREE_CELL,
    query: { ...TYPICAL, fail: 'writes', weather: 'none', offline: true },
    steps: async (page) => {
      await enterName(page, 'Physics');
      await pressButton(page, 'Save');
    },
  },
  { name: 'detail-ongoing', route: LINEAR_ALGEBRA, query: TYPICAL },
  { name: 'detail-tapped-class', route: `${SPANISH}?date=2027-01-26`, query: TYPICAL },
  {
    name: 'detail-end',
    route: LINEAR_ALGEBRA,
    query: TYPICAL,
    steps: (page) => scrollToText(page, 'Class times'),
  },
  {
    name: 'detail-after-term',
    route: LINEAR_ALGEBRA,
    query: { ...TYPICAL, now: '2027-06-01T10:00' },
  },
  { name: 'detail-edge-cases', route: LONG_NAME, query: EDGE_CASES },
  {
    name: 'detail-inactive',
    route: `${LINEAR_ALGEBRA}?timetableId=cd613e30-d8f1-4adf-91b7-584a2265b1f5`,
    query: { sample: 'edge-cases,typical' },
  },
  { name: 'detail-not-found', route: '/course/deleted', query: TYPICAL },
  { name: 'list', route: '/settings/courses', query: TYPICAL },
  { name: 'list-edge-cases', route: '/settings/courses', query: EDGE_CASES },
  {
    name: 'list-empty',
    route: '/timetable/new',
    async steps(page) {
      await page.getByRole('button', { name: 'Create timetable' }).click();
      await page.getByRole('tab', { name: 'Settings' }).click();
      await page.getByRole('button', { name: /^Courses/ }).click();
    },
  },
];
