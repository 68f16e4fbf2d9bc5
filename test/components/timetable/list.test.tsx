import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { STORAGE_FAILED_MESSAGE } from '@/components/schedule/useSave';
import { buildSchedule } from '@/test/builders/schedule';
import { enterText, pressControl } from '@/test/support/controls';
import { advanceTimers, renderApp } from '@/test/support/renderApp';

const LIST_URL = '/settings/timetables';

const autumn = buildSchedule({ reminders: [{ courseId: 'math' }], items: [{}, {}] });
const spring = buildSchedule({
  timetable: { id: 'spring', name: 'Spring 2027', termStart: '2027-02-01' },
  courses: [{ name: 'Physics' }],
});

function openList(schedules = [autumn, spring]) {
  return renderApp({ schedules, url: LIST_URL, permission: 'granted' });
}

async function chooseAction(timetableName, action) {
  await pressControl(new RegExp(`^${timetableName},`));
  await pressControl(new RegExp(`^${action}`));
}

async function deleteTimetable(name) {
  await chooseAction(name, 'Delete');
  await pressControl('Delete timetable');
}

const getCard = (name) => screen.getByRole('button', { name });

it('sets another timetable active', async () => {
  const app = await openList();
  await chooseAction('Spring 2027', 'Set active');
  await app.restart(LIST_URL);
  expect(screen.getByRole('button', { name: /, active,/ })).toHaveTextContent(/Spring 2027/);
});

it('renames an inactive timetable', async () => {
  const app = await openList();
  await chooseAction('Spring 2027', 'Rename');
  await enterText('Name', ' Exchange term ');
  await pressControl('Save');
  await app.restart(LIST_URL);
  expect(getCard(/^Exchange term, 20 weeks/)).toBeOnTheScreen();
});

it('keeps the typed name when renaming fails', async () => {
  const app = await openList();
  await chooseAction('Spring 2027', 'Rename');
  await enterText('Name', 'Exchange term');
  app.sqliteClient.failAllWrites();
  await pressControl('Save');
  expect(screen.getByText(STORAGE_FAILED_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Exchange term');
});

it('asks before closing the rename sheet with a typed name', async () => {
  await openList();
  await chooseAction('Spring 2027', 'Rename');
  await enterText('Name', 'Exchange term');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Exchange term');
});

it('duplicates a timetable with its courses, as an inactive one', async () => {
  const app = await openList();
  await chooseAction('Autumn 2026', 'Duplicate');
  await app.restart(LIST_URL);
  expect(getCard(/^Autumn 2026 \(2\), 20 weeks.*1 course/)).toBeOnTheScreen();
});

describe('deleting', () => {
  it('names what goes', async () => {
    await openList();
    await chooseAction('Autumn 2026', 'Delete');
    expect(
      screen.getByText(/1 course, 1 class reminder and 2 events and reminders will be deleted/),
    ).toBeOnTheScreen();
  });

  it('the active timetable makes another active, also after a restart', async () => {
    const app = await openList();
    await deleteTimetable('Autumn 2026');
    await app.restart(LIST_URL);
    expect(screen.getByRole('button', { name: /weeks from/ })).toHaveAccessibleName(
      /^Spring 2027, active/,
    );
  });

  it('the active timetable cancels its notifications', async () => {
    const app = await openList();
    await advanceTimers(1000);
    expect(app.notifier.listPending()).not.toEqual([]);
    await deleteTimetable('Autumn 2026');
    await advanceTimers(1000);
    expect(app.notifier.listPending()).toEqual([]);
  });

  it('the last timetable returns to Onboarding, with Today and Week mounted below', async () => {
    const app = await renderApp({ schedules: [autumn] });
    act(() => router.navigate('/week'));
    act(() => router.push(LIST_URL));
    await advanceTimers();
    await deleteTimetable('Autumn 2026');
    expect(app.getPathname()).toBe('/onboarding');
    expect(screen.getByRole('button', { name: 'Build manually' })).toBeOnTheScreen();
  });

  it('the last timetable shows Onboarding after a restart', async () => {
    const app = await openList([autumn]);
    await deleteTimetable('Autumn 2026');
    await app.restart();
    expect(screen.getByRole('button', { name: 'Build manually' })).toBeOnTheScreen();
  });
});

describe('editing the term', () => {
  const withLab = buildSchedule({
    courses: [{ name: 'Math' }, { name: 'Lab', sessions: [{ weekday: 3, weeks: [19, 20] }] }],
  });

  async function shrinkTerm() {
    const app = await openList([withLab]);
    await chooseAction('Autumn 2026', 'Edit term');
    await enterText('Weeks', '18');
    await pressControl('Save');
    return app;
  }

  it('saves a longer term and returns to the list', async () => {
    await openList();
    await chooseAction('Spring 2027', 'Edit term');
    await enterText('Weeks', '22');
    await pressControl('Save');
    expect(getCard(/^Spring 2027, 22 weeks/)).toBeOnTheScreen();
  });

  it('names the class times that a shorter term leaves with no week', async () => {
    await shrinkTerm();
    expect(screen.getByText('Lab')).toBeOnTheScreen();
    expect(screen.getByText('Wed 08:00–09:40 · Weeks 19 and 20')).toBeOnTheScreen();
  });

  it.each([
    ['Remove and save', /^Autumn 2026, active, 18 weeks/],
    ['Cancel', /^Autumn 2026, active, 20 weeks/],
  ])('follows the answer "%s"', async (answer, expectedLabel) => {
    const app = await shrinkTerm();
    await pressControl(answer);
    await app.restart(LIST_URL);
    expect(getCard(expectedLabel)).toBeOnTheScreen();
  });

  it('says so when the link names no timetable', async () => {
    await renderApp({ schedules: [autumn], url: '/timetable/unknown' });
    expect(screen.getByText('Timetable not found')).toBeOnTheScreen();
  });
});
