import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { STORAGE_FAILED_MESSAGE } from '@/components/schedule/useSave';
import { listIntegers } from '@/core/collections';
import { renderApp } from '@/test/support/renderApp';

import {
  CELLS,
  listDraftLabels,
  listStoredClasses,
  openReview,
  pressButton,
  readStoredState,
  scanTable,
} from './support';

const EXPECTED_CLASSES = ['History day 2, 3+1', 'Physics day 1, 1+2', 'Physics day 4, 2+1'];
const NUMBERS_ONLY = { slots: ['1', '2', '3', '4', '5', '6'] };
const TWO_PERIODS = { periods: [{ start: '08:00' }, { start: '09:00' }] };
const UNTIL_WEEK_24 = { cells: [...CELLS, { text: 'Drama\nWeeks 1-24', day: 2, slot: 0 }] };

async function openSetupFromOnboarding(tableOptions = {}, appOptions = {}) {
  const app = await renderApp(appOptions);
  await pressButton('Scan timetable');
  await scanTable(app, tableOptions);
  await pressButton('Confirm');
  return app;
}

async function openSetupFromTab() {
  const app = await openReview();
  fireEvent.press(screen.getByRole('radio', { name: 'A new timetable' }));
  await pressButton('Confirm');
  return app;
}

describe('into the active timetable', () => {
  it('acceptance check 3: the drafts become courses in the correct cells', async () => {
    const app = await openReview();
    await pressButton('Confirm');
    expect(app.getPathname()).toBe('/week');
    expect(await listStoredClasses(app)).toEqual(EXPECTED_CLASSES);
  });

  it('places period numbers without times by number', async () => {
    const app = await openReview(NUMBERS_ONLY);
    await pressButton('Confirm');
    expect(await listStoredClasses(app)).toEqual(EXPECTED_CLASSES);
  });

  it('has nothing to add when the picture is scanned again', async () => {
    const app = await openReview();
    await pressButton('Confirm');
    await app.restart('/scan');
    await scanTable(app);
    expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();
    await pressButton('Done');
    expect(await listStoredClasses(app)).toEqual(EXPECTED_CLASSES);
  });

  it('keeps the review and stores nothing when a write fails', async () => {
    const app = await openReview();
    app.sqliteClient.failNthWrite(2);
    await pressButton('Confirm');
    expect(screen.getByText(STORAGE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(listDraftLabels()).toHaveLength(3);
    expect((await readStoredState(app)).schedule.courses).toEqual([]);
  });

  it('refuses more courses than a timetable holds', async () => {
    const courses = listIntegers(1, 499).map((index) => ({
      name: `Course ${index}`,
      sessions: [],
    }));
    await openReview({}, { courses });
    await pressButton('Confirm');
    expect(screen.getByText('A timetable can hold at most 500 courses.')).toBeOnTheScreen();
  });

  it('opens a draft whose period the timetable lacks, and stores nothing', async () => {
    const app = await openReview(NUMBERS_ONLY, TWO_PERIODS);
    await pressButton('Confirm');
    expect(screen.getByText('Needs a time: the timetable has periods 1 to 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('History');
    expect(await listStoredClasses(app)).toEqual([]);
  });

  it('says that weeks past the term will be left out', async () => {
    await openReview(UNTIL_WEEK_24);
    expect(screen.getByText('Weeks after week 20 will be left out')).toBeOnTheScreen();
  });
});

describe('into a new timetable', () => {
  it('takes the periods from the picture', async () => {
    const app = await openSetupFromOnboarding();
    await pressButton('Create timetable');
    const { periods } = (await readStoredState(app)).schedule;
    expect(periods.map(({ start }) => start).join(' ')).toBe('08:00 09:00 10:00 11:00 13:00 14:00');
    expect(await listStoredClasses(app)).toEqual(EXPECTED_CLASSES);
  });

  it('asks for the term start, so that 7 September gives week 6 on 14 October', async () => {
    const app = await openSetupFromOnboarding({}, { now: new Date(2026, 9, 14, 9) });
    expect(screen.getByText('When does your term start?')).toBeOnTheScreen();
    await pressButton(/^First day/);
    await act(async () => app.datePicker.setValue('First day', new Date(2026, 8, 7)));
    await pressButton('Create timetable');
    expect(screen.getByText('Week 6')).toBeOnTheScreen();
  });

  it('creates it beside the active timetable', async () => {
    const app = await openSetupFromTab();
    await pressButton('Create timetable');
    const { schedule, timetables } = await readStoredState(app);
    expect(timetables).toHaveLength(2);
    expect(schedule.timetable.id).not.toBe('autumn');
  });

  it.each([
    ['Onboarding', openSetupFromOnboarding],
    ['a tab', openSetupFromTab],
  ])('from %s leads to Week with no screen under it', async (_, openSetup) => {
    const app = await openSetup();
    await pressButton('Create timetable');
    expect(app.getPathname()).toBe('/week');
    expect(router.canDismiss()).toBe(false);
  });

  it('returns to the review from Timetable Setup', async () => {
    await openSetupFromOnboarding();
    await act(async () => router.back());
    expect(listDraftLabels()).toHaveLength(3);
  });

  it('makes the term as long as the picture’s weeks', async () => {
    await openSetupFromOnboarding(UNTIL_WEEK_24);
    expect(screen.getByLabelText('Weeks')).toHaveDisplayValue('24');
  });

  it('refuses a term that ends before the picture’s weeks', async () => {
    const app = await openSetupFromOnboarding(UNTIL_WEEK_24);
    await pressButton('Decrease weeks');
    await pressButton('Create timetable');
    expect(screen.getByText(/^Your classes run until week 24/)).toBeOnTheScreen();
    expect((await readStoredState(app)).timetables).toEqual([]);
  });
});
