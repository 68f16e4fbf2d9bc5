import { fireEvent, screen } from '@testing-library/react-native';

import { LIBRARY } from '@/test/builders/places';
import { advanceTimers } from '@/test/support/renderApp';

import { renderWithMap } from './mapPage';

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers();
}

const openEditor = (url) => renderWithMap([{ name: 'Math', ...LIBRARY }], { url });

test('the course editor keeps its input while a location is picked', async () => {
  await openEditor('/course/new');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Art');
  await pressButton('Location, None');
  await pressButton('Library, Math');
  expect(screen.getByRole('button', { name: 'Location, Library' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Art');
});

test('a location can be renamed', async () => {
  await openEditor('/course/math/edit');
  await pressButton('Location, Library');
  await pressButton('Library, Move or rename');
  fireEvent.changeText(screen.getByDisplayValue('Library'), 'Old Library');
  await pressButton('Use location');
  expect(screen.getByRole('button', { name: 'Location, Old Library' })).toBeOnTheScreen();
});

test('a location can be removed', async () => {
  await openEditor('/course/math/edit');
  await pressButton('Location, Library');
  await pressButton('Remove location');
  expect(screen.getByRole('button', { name: 'Location, None' })).toBeOnTheScreen();
});
