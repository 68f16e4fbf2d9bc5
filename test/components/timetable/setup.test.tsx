import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { STORAGE_FAILED_MESSAGE } from '@/components/schedule/useSave';
import { buildSchedule } from '@/test/builders/schedule';
import { enterText, pickValue, pressControl } from '@/test/support/controls';
import { advanceTimers, renderApp } from '@/test/support/renderApp';

async function openSetupFromOnboarding(options = {}) {
  const app = await renderApp(options);
  await pressControl('Build manually');
  return app;
}

async function openSetupFromSettings() {
  const schedules = [buildSchedule({ timetable: { name: 'First year' } })];
  const app = await renderApp({ schedules, url: '/settings/timetables' });
  await pressControl('New timetable');
  return app;
}

describe('Onboarding', () => {
  it.each(['Scan timetable', 'Build manually', 'Import .fc'])('offers "%s"', async (name) => {
    await renderApp();
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it.each([
    ['Onboarding', openSetupFromOnboarding],
    ['Settings', openSetupFromSettings],
  ])('from %s leads to Week with no screen under it', async (_, openSetup) => {
    const app = await openSetup();
    await pressControl('Create timetable');
    expect(app.getPathname()).toBe('/week');
    expect(router.canDismiss()).toBe(false);
  });

  it('stores the defaults as the active timetable', async () => {
    const app = await openSetupFromOnboarding();
    await pressControl('Create timetable');
    await app.restart('/settings/timetables');
    expect(
      screen.getByRole('button', { name: /^Autumn 2026, active, 16 weeks from Mon,? 7 Sep/ }),
    ).toBeOnTheScreen();
  });

  it('creates one timetable on a double tap', async () => {
    const app = await openSetupFromOnboarding();
    const button = screen.getByRole('button', { name: 'Create timetable' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTimers();
    await app.restart('/settings/timetables');
    expect(screen.getAllByRole('button', { name: /weeks from/ })).toHaveLength(1);
  });

  it('keeps the form when the write fails', async () => {
    const app = await openSetupFromOnboarding();
    await enterText('Name', 'Second year');
    app.sqliteClient.failAllWrites();
    await pressControl('Create timetable');
    expect(screen.getByText(STORAGE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Second year');
  });

  it.each([
    ['Name', '  ', 'Enter a name for the timetable'],
    ['Weeks', '31', 'A term has 1 to 30 weeks'],
    ['Weeks', '', 'A term has 1 to 30 weeks'],
  ])('is refused when %s is "%s"', async (label, text, message) => {
    const app = await openSetupFromOnboarding();
    await enterText(label, text);
    await pressControl('Create timetable');
    expect(screen.getAllByText(message)[0]).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/timetable/new');
  });
});

describe('the term', () => {
  it('names today’s week for the chosen start', async () => {
    const app = await openSetupFromOnboarding({ now: new Date(2026, 9, 14, 9, 0) });
    await pickValue(app, 'First day', new Date(2026, 8, 7));
    expect(screen.getByText('Today is in week 6')).toBeOnTheScreen();
  });

  it('keeps a Tuesday start, so that Monday 7 September is in week 1', async () => {
    const app = await openSetupFromOnboarding();
    await pickValue(app, 'First day', new Date(2026, 8, 1));
    expect(screen.getByText('Weeks run Tuesday to Monday')).toBeOnTheScreen();
    await pressControl('Create timetable');
    await app.restart('/settings/timetables');
    expect(screen.getByRole('button', { name: /from Tue,? 1 Sep.*in week 1$/ })).toBeOnTheScreen();
  });

  it('counts from the preceding Monday when asked, so that 7 September is in week 2', async () => {
    const app = await openSetupFromOnboarding();
    await pickValue(app, 'First day', new Date(2026, 8, 1));
    await pressControl(/^Count from Mon,? 31 Aug/);
    await pressControl('Create timetable');
    await app.restart('/settings/timetables');
    expect(screen.getByRole('button', { name: /from Mon,? 31 Aug.*in week 2$/ })).toBeOnTheScreen();
  });
});

describe('the periods', () => {
  it('come from the chosen template', async () => {
    const app = await openSetupFromOnboarding();
    await pressControl(/^Period template/);
    await pressControl(/^Quarter past/, 'radio');
    await pressControl('Create timetable');
    await app.restart('/settings/periods');
    expect(screen.getByRole('button', { name: /^Period 2, 10:15–11:45/ })).toBeOnTheScreen();
  });

  it('can be custom', async () => {
    const app = await openSetupFromOnboarding();
    await pressControl(/^Period template/);
    await pressControl('Custom periods');
    await enterText('Duration', '40');
    await pressControl('Use these periods');
    await pressControl('Create timetable');
    await app.restart('/settings/periods');
    expect(screen.getByRole('button', { name: /^Period 2, 09:50–10:30/ })).toBeOnTheScreen();
  });
});

describe('with another timetable active', () => {
  it('says that saving pauses its reminders', async () => {
    await openSetupFromSettings();
    expect(screen.getByText(/saving pauses the reminders for First year/)).toBeOnTheScreen();
  });

  it('can keep it active', async () => {
    const app = await openSetupFromSettings();
    await pressControl('Keep my current timetable active', 'switch');
    await pressControl('Create timetable');
    await app.restart('/settings/timetables');
    expect(screen.getByRole('button', { name: /^First year, active/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Autumn 2026, 16 weeks/ })).toBeOnTheScreen();
  });
});

describe('closing with unsaved changes', () => {
  async function closeEditedSetup() {
    const app = await openSetupFromOnboarding();
    await enterText('Name', 'Second year');
    await pressControl('Close');
    return app;
  }

  it('keeps the input after "Keep editing"', async () => {
    await closeEditedSetup();
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Second year');
  });

  it('returns to Onboarding after "Discard"', async () => {
    const app = await closeEditedSetup();
    await pressControl('Discard');
    expect(app.getPathname()).toBe('/onboarding');
  });
});
