import { fireEvent, screen } from '@testing-library/react-native';

import { LIBRARY } from '@/test/builders/places';
import { pressControl } from '@/test/support/controls';

import { getLastScene, renderWithMap, sendFromPage } from './mapPage';

const COURSES = [
  { name: 'Math', ...LIBRARY },
  { name: 'Art', sessions: [{ startPeriod: 3 }] },
];

const enterQuery = (text) =>
  fireEvent.changeText(screen.getByLabelText('Town, coordinates or map link'), text);
const typeName = (text) => fireEvent.changeText(screen.getByLabelText('Name'), text);

async function openPicker(options = {}) {
  const app = await renderWithMap(COURSES, options);
  await pressControl('1 class without a location');
  await pressControl('Add a location to Art');
  return app;
}

/** Reads Art's location as the maps app receives it. */
async function getSavedLocation(app) {
  await pressControl('Navigate to Art');
  const { coordinates, label } = app.links.opened.at(-1);
  return { ...coordinates, label };
}

test('a location already used is chosen in one tap', async () => {
  const app = await openPicker();
  await pressControl('Library, Math');
  expect(await getSavedLocation(app)).toEqual({ lat: 0, lng: 0, label: 'Library' });
});

test('a pasted link gives the position and its name', async () => {
  const app = await openPicker();
  enterQuery('https://maps.apple.com/?ll=55.9239,-3.1757&q=Science%20Hall');
  await pressControl(/^Science Hall/);
  await pressControl('Use location');
  expect(await getSavedLocation(app)).toEqual({
    lat: 55.9239,
    lng: -3.1757,
    label: 'Science Hall',
  });
});

test('a short link is explained', async () => {
  await openPicker();
  enterQuery('https://maps.app.goo.gl/Xy12AbC');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Short share links hold no coordinates/);
});

test('a town centres the map and selects nothing', async () => {
  const app = await openPicker();
  enterQuery('edin');
  await pressControl('Edinburgh, United Kingdom');
  await sendFromPage(app, { type: 'ready' });
  expect(getLastScene(app).camera.points).toEqual([{ lat: 55.952, lng: -3.196 }]);
  expect(screen.getByRole('button', { name: 'Use location' })).toBeDisabled();
});

test('a tap on the map gives a position that the student can name', async () => {
  const app = await openPicker();
  await pressControl('Choose on the map');
  await sendFromPage(app, { type: 'positionPressed', lat: 0.00123456789, lng: 0 });
  typeName(' Studio ');
  await pressControl('Use location');
  expect(await getSavedLocation(app)).toEqual({ lat: 0.001235, lng: 0, label: 'Studio' });
});

test('a name of more than 200 characters is refused', async () => {
  await openPicker();
  enterQuery('1, 2');
  await pressControl('1.00000, 2.00000');
  typeName('x'.repeat(201));
  await pressControl('Use location');
  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 200 characters');
});

test('closing with an unsaved position asks first', async () => {
  await openPicker();
  enterQuery('1, 2');
  await pressControl('1.00000, 2.00000');
  await pressControl('Close');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a failed save keeps the picker and its input', async () => {
  const app = await openPicker();
  enterQuery('1, 2');
  await pressControl('1.00000, 2.00000');
  typeName('Studio');
  app.sqliteClient.failAllWrites();
  await pressControl('Use location');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Studio');
});

describe('“Use where I am now”', () => {
  test('asks for the permission and selects the phone’s position', async () => {
    const app = await openPicker();
    app.location.setPosition({ lat: 51.5, lng: -0.1 });
    await pressControl('Use where I am now');
    await pressControl('Use location');
    expect(await getSavedLocation(app)).toEqual({ lat: 51.5, lng: -0.1, label: 'Art' });
  });

  test('leads to Settings when the permission is denied', async () => {
    const app = await openPicker({ permission: 'denied' });
    await pressControl('Use where I am now');
    await pressControl('Open settings');
    expect(app.links.opened).toEqual([{ target: 'settings' }]);
  });

  test('says so when the phone has no position', async () => {
    await openPicker();
    await pressControl('Use where I am now');
    expect(screen.getByText('Couldn’t find where you are')).toBeOnTheScreen();
  });

  test('refuses a position that is kilometres off', async () => {
    const app = await openPicker();
    app.location.setPosition({ lat: 51.5, lng: -0.1 }, 3000);
    await pressControl('Use where I am now');
    expect(screen.getByText('Your position is too rough')).toBeOnTheScreen();
  });
});
