import { fireEvent, screen } from '@testing-library/react-native';

import { LIBRARY } from '@/test/builders/places';
import { pressControl } from '@/test/support/controls';

import { renderWithMap } from './mapPage';

const openEditor = (url) => renderWithMap([{ name: 'Math', ...LIBRARY }], { url });

test('the course editor keeps its input while a location is picked', async () => {
  await openEditor('/course/new');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Art');
  await pressControl('Location, None');
  await pressControl('Library, Math');
  expect(screen.getByRole('button', { name: 'Location, Library' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Art');
});

test('a location can be renamed', async () => {
  await openEditor('/course/math/edit');
  await pressControl('Location, Library');
  await pressControl('Library, Move or rename');
  fireEvent.changeText(screen.getByDisplayValue('Library'), 'Old Library');
  await pressControl('Use location');
  expect(screen.getByRole('button', { name: 'Location, Old Library' })).toBeOnTheScreen();
});

test('a location can be removed', async () => {
  await openEditor('/course/math/edit');
  await pressControl('Location, Library');
  await pressControl('Remove location');
  expect(screen.getByRole('button', { name: 'Location, None' })).toBeOnTheScreen();
});
