import { fireEvent, screen } from '@testing-library/react-native';

import { buildSchedule } from '@/test/builders/schedule';
import { enterText, pickValue, pressControl } from '@/test/support/controls';
import { advanceTimers, renderApp } from '@/test/support/renderApp';

async function chooseClassAction(name: string) {
  fireEvent(screen.getByRole('button', { name: /^Math · Next/ }), 'longPress');
  await advanceTimers();
  await pressControl(name);
}

function renderMath(url = '/', changes = []) {
  return renderApp({ schedules: [buildSchedule({ changes })], url });
}

test('a cancelled class is labelled in Today after a restart', async () => {
  const app = await renderMath();

  await chooseClassAction('Cancel this class');
  await app.restart();

  expect(screen.getByRole('button', { name: 'Math · 08:00–09:40 · Cancelled' })).toBeOnTheScreen();
});

test('Undo brings a cancelled class back', async () => {
  await renderMath();
  await chooseClassAction('Cancel this class');

  await pressControl('Undo');

  expect(screen.getByText('Next · 08:00–09:40')).toBeOnTheScreen();
});

test('a moved class says where it went', async () => {
  const app = await renderMath();
  await chooseClassAction('Move to another date or time');

  await pickValue(app, 'Date', new Date(2026, 8, 9));
  await pickValue(app, 'Starts', new Date(2026, 8, 9, 14, 0));
  await pressControl('Save');

  expect(screen.getByText('08:00–09:40 · Moved to Wed 9 Sept, 14:00–15:40')).toBeOnTheScreen();
});

test('a changed room shows in Today', async () => {
  await renderMath();
  await chooseClassAction('Change room');

  await enterText('Room', 'B204');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: /^Math .* B204 · New room$/ })).toBeOnTheScreen();
});

test('an end before the start is refused beside its field', async () => {
  const app = await renderMath('/changes/extra');

  await pickValue(app, 'Ends', new Date(2026, 8, 8, 7, 0));
  await pressControl('Save');

  expect(screen.getByText('The end must be after the start')).toBeOnTheScreen();
});

test('leaving after picking a date asks first', async () => {
  const app = await renderMath('/changes/extra');

  await pickValue(app, 'Date', new Date(2026, 8, 10));
  await pressControl('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('an extra class becomes the next class', async () => {
  const app = await renderMath('/changes/extra');

  await pressControl('Save');
  await app.setNow(new Date(2026, 8, 8, 7, 0));

  expect(screen.getByRole('button', { name: /^Math · Next .* Extra$/ })).toBeOnTheScreen();
});

test('Today names a holiday and has no classes on it', async () => {
  await renderMath('/changes/days-off');

  await enterText('Name', 'Labour Day');
  await pressControl('Save');

  expect(screen.getByText('Labour Day')).toBeOnTheScreen();
  expect(screen.getByText('No classes today')).toBeOnTheScreen();
});

test('a week that does not count previews the new end of the term', async () => {
  await renderMath('/changes/days-off');

  await pressControl('Doesn’t count as a teaching week', 'switch');

  expect(await screen.findByText(/the term ends on Sun, 31 Jan 2027/)).toBeOnTheScreen();
});

test('a break from Monday to the second Friday pauses the week numbers for two weeks', async () => {
  const app = await renderMath('/changes/days-off');
  await enterText('Name', 'Winter break');
  await pickValue(app, 'Last day', new Date(2026, 8, 18));
  await pressControl('Doesn’t count as a teaching week', 'switch');

  await pressControl('Save');
  await app.setNow(new Date(2026, 8, 21, 7, 0));

  expect(screen.getByText('Mon 21 Sept · Week 1 of 20')).toBeOnTheScreen();
});

test('a failed write keeps the form and says so', async () => {
  const app = await renderMath('/changes/days-off');
  await enterText('Name', 'Labour Day');
  app.sqliteClient.failAllWrites();

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Labour Day');
});

test('a make-up Sunday shows Monday’s class in Today', async () => {
  const app = await renderMath('/changes/make-up');

  await pickValue(app, 'Make-up day', new Date(2026, 8, 20));
  await pickValue(app, 'Classes of', new Date(2026, 8, 21));
  await pressControl('Save');
  await app.setNow(new Date(2026, 8, 20, 7, 0));

  expect(screen.getByRole('button', { name: /^Math · Next .* Make-up$/ })).toBeOnTheScreen();
});

test('giving a make-up day another source date returns the classes of the first', async () => {
  const app = await renderMath('/changes');
  await pressControl(/^Make-up day, A day/);
  await pressControl('Save');
  await pressControl(/^Make-up day, Tue 8 Sept/);

  await pickValue(app, 'Classes of', new Date(2026, 8, 9));
  await pressControl('Save');
  await app.restart();

  expect(screen.getByText('Next · 08:00–09:40')).toBeOnTheScreen();
});

test('a change is removed from the list of changes', async () => {
  await renderMath('/changes', [{ kind: 'cancellation', sessionId: 'math-1', date: '2026-09-14' }]);

  await pressControl('Remove Math, Mon 14 Sept · Cancelled');

  expect(screen.queryByText('Mon 14 Sept · Cancelled')).toBeNull();
});

test('a link to a class that does not exist says so', async () => {
  await renderMath('/changes/class?sessionId=math-1&date=2026-02-30');

  expect(screen.getByText('Class not found')).toBeOnTheScreen();
});
