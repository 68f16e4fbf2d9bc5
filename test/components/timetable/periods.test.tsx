import { screen } from '@testing-library/react-native';

import { STORAGE_FAILED_MESSAGE } from '@/components/schedule/useSave';
import { buildSchedule } from '@/test/builders/schedule';
import { enterText, openRoute, pickValue, pressControl } from '@/test/support/controls';
import { renderApp } from '@/test/support/renderApp';

const PERIODS_URL = '/settings/periods';

function openPeriods(schedule = buildSchedule()) {
  return renderApp({ schedules: [schedule], url: PERIODS_URL });
}

function buildWithMath(session, options = {}) {
  return buildSchedule({ courses: [{ name: 'Math', sessions: [session] }], ...options });
}

const createTime = (hours, minutes) => new Date(2026, 8, 7, hours, minutes);
const getButton = (name) => screen.getByRole('button', { name });

describe('editing a period', () => {
  it('acceptance check 2: a new start for period 3 moves its block', async () => {
    const periods = [
      { start: '08:00' },
      { start: '08:55' },
      { start: '09:50' },
      { start: '10:55' },
    ];
    const app = await openPeriods(buildWithMath({ startPeriod: 3, periodCount: 1 }, { periods }));
    await pressControl(/^Period 3,/);
    await pickValue(app, 'Start', createTime(10, 0));
    await pressControl('Save');
    await app.restart('/week');
    expect(getButton(/^Math.*10:00–10:45/)).toBeOnTheScreen();
  });

  it('refuses an overlap with the next period', async () => {
    await openPeriods();
    await pressControl(/^Period 1,/);
    await enterText('Duration', '60');
    expect(screen.getByText('Period 1 overlaps period 2')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('resolves an overlap with "Move later periods too"', async () => {
    const app = await openPeriods();
    await pressControl(/^Period 1,/);
    await enterText('Duration', '60');
    await pressControl('Move later periods too');
    await pressControl('Save');
    await app.restart(PERIODS_URL);
    expect(getButton(/^Period 2, 09:10–09:55/)).toBeOnTheScreen();
    expect(getButton(/^Period 12, 21:10–21:55/)).toBeOnTheScreen();
  });

  it('positions the later periods by an edited break', async () => {
    await openPeriods();
    await pressControl(/^Period 1,/);
    await enterText('Break after', '5');
    await pressControl('Save');
    expect(getButton(/^Period 2, 08:50–09:35/)).toBeOnTheScreen();
  });

  it('keeps a 140-minute lunch when the period before it is saved', async () => {
    await openPeriods();
    await pressControl(/^Period 4,/);
    await pressControl('Save');
    expect(getButton('Period 4, 10:55–11:40, 45 min · 2 h 20 min break')).toBeOnTheScreen();
  });

  it.each([
    ['Duration', '4', 'A period lasts 5 to 240 minutes'],
    ['Break after', '121', 'A break lasts 0 to 120 minutes'],
    ['Duration', '200', 'Period 12 must end by midnight'],
  ])('refuses a %s of %s for the last period', async (label, text, message) => {
    await openPeriods();
    await pressControl(/^Period 12,/);
    await enterText(label, text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('keeps the sheet and its input when the write fails', async () => {
    const app = await openPeriods();
    await pressControl(/^Period 1,/);
    await enterText('Duration', '50');
    app.sqliteClient.failAllWrites();
    await pressControl('Save');
    expect(screen.getByText(STORAGE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('50');
  });
});

it('keeps Math at 08:00–09:40 when a 07:10 period is inserted before period 1', async () => {
  const app = await openPeriods();
  await pressControl('Add period');
  await pickValue(app, 'Start', createTime(7, 10));
  await pressControl('Save');
  expect(getButton(/^Period 1, 07:10–07:55/)).toBeOnTheScreen();
  await app.restart('/week');
  expect(getButton(/^Math.*08:00–09:40/)).toBeOnTheScreen();
});

describe('removing a period', () => {
  it('keeps a later class at its clock time', async () => {
    const app = await openPeriods(buildWithMath({ startPeriod: 3, periodCount: 2 }));
    await pressControl(/^Period 1,/);
    await pressControl('Remove period');
    expect(getButton(/^Period 1, 08:55–09:40/)).toBeOnTheScreen();
    await app.restart('/week');
    expect(getButton(/^Math.*10:00–11:40/)).toBeOnTheScreen();
  });

  it('is refused when a course uses it, naming the course', async () => {
    await openPeriods();
    await pressControl(/^Period 2,/);
    await pressControl('Remove period');
    expect(screen.getByText('Math uses this period')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await openPeriods();
    await pressControl(/^Period 5,/);
    await pressControl('Remove period');
    await pressControl('Undo');
    expect(getButton(/^Period 5, 14:00–14:45/)).toBeOnTheScreen();
  });

  it.each([
    ['a sheet', () => pressControl(/^Period 1,/)],
    ['an editor', () => openRoute('/course/new')],
  ])('can no longer be undone once %s is open', async (_, openForm) => {
    await openPeriods();
    await pressControl(/^Period 5,/);
    await pressControl('Remove period');
    await openForm();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('is not offered for the only period', async () => {
    await openPeriods(buildSchedule({ periods: [{}], courses: [] }));
    await pressControl(/^Period 1,/);
    expect(screen.queryByRole('button', { name: 'Remove period' })).toBeNull();
  });
});

describe('Generate', () => {
  it('replaces the list', async () => {
    const app = await openPeriods();
    await pressControl(/^Generate/);
    await pickValue(app, 'First start', createTime(9, 0));
    await enterText('Periods', '2');
    await enterText('Duration', '50');
    await enterText('Break after', '15');
    await pressControl('Use these periods');
    await app.restart(PERIODS_URL);
    const rows = screen.getAllByRole('button', { name: /^Period \d/ });
    expect(rows).toHaveLength(2);
    expect(rows[1]).toHaveAccessibleName('Period 2, 10:05–10:55, 50 min');
  });

  it('refuses 10 periods when a course is in periods 11 and 12, naming the course', async () => {
    await openPeriods(buildWithMath({ startPeriod: 11, periodCount: 2 }));
    await pressControl(/^Generate/);
    await enterText('Periods', '10');
    expect(screen.getByText('Math uses a period after period 10')).toBeOnTheScreen();
    expect(getButton('Use these periods')).toBeDisabled();
  });
});

describe.each([
  ['a period', /^Period 1,/],
  ['Generate', /^Generate/],
])('closing the sheet of %s', (_, rowName) => {
  it('asks when a value was typed', async () => {
    await openPeriods();
    await pressControl(rowName);
    await enterText('Duration', '50');
    await pressControl('Close');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('does not ask when nothing changed', async () => {
    await openPeriods();
    await pressControl(rowName);
    await pressControl('Close');
    expect(screen.queryByLabelText('Duration')).toBeNull();
  });
});
