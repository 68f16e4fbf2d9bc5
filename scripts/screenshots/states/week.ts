import type { PreviewQuery } from '../../preview/page';
import { pressButton } from '../controls';
import type { ScreenState } from '../state';

function createState(name: string, query: PreviewQuery, steps?: ScreenState['steps']): ScreenState {
  return { name, route: '/week', query: { sample: 'typical', ...query }, steps };
}

const SEVEN_DAYS = { dayMode: 7 };

export const states: ScreenState[] = [
  createState('five-days', { now: '2027-01-13T10:52' }),
  createState('seven-days', { appearance: SEVEN_DAYS, now: '2027-01-13T10:52' }),
  createState('three-days', { appearance: { dayMode: 3 }, hourCycle: 12 }),
  createState('time-axis', { appearance: { timeAxis: true }, hourCycle: 12 }),
  createState('scrolling', {
    appearance: { verticalScroll: true, statusEmphasis: false },
    now: '2027-01-13T14:30',
  }),
  createState('changes', { sample: 'with-changes' }),
  createState('changes-seven-days', { sample: 'with-changes', appearance: SEVEN_DAYS }),
  createState('changes-three-days', {
    sample: 'with-changes',
    appearance: { dayMode: 3, timeAxis: true },
  }),
  createState('holiday', {
    sample: 'with-changes',
    appearance: SEVEN_DAYS,
    now: '2027-01-26T12:30',
  }),
  createState('week-off', { sample: 'with-changes', now: '2027-02-16T10:30' }),
  createState('edge-cases', { sample: 'edge-cases' }),
  createState('edge-cases-seven-days', {
    sample: 'edge-cases',
    appearance: { ...SEVEN_DAYS, timeAxis: true },
  }),
  createState('large', { sample: 'large' }),
  createState('large-three-days', { sample: 'large', appearance: { dayMode: 3 } }),
  createState('overlap-list', { sample: 'edge-cases' }, (page) => pressButton(page, /^高等数学/)),
  createState('next-week', {}, async (page) => {
    await pressButton(page, 'Next week');
    await page.getByRole('heading', { name: 'Week 3' }).waitFor();
  }),
  createState('not-in-term', { now: '2026-12-29T10:30' }),
  createState('after-term', { now: '2027-05-05T10:30', appearance: { dayMode: 3 } }),
  {
    name: 'no-courses',
    route: '/timetable/new',
    steps: async (page) => {
      await pressButton(page, 'Create timetable');
      await page.getByRole('button', { name: /^Add your first course/ }).waitFor();
    },
  },
  createState('week-selector', {}, (page) => pressButton(page, /Choose week/)),
  createState('view-options', {}, (page) => pressButton(page, 'View options')),
  createState('hidden-days', {}, (page) => pressButton(page, '1 class on Saturday')),
];
