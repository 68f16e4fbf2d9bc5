import { act, fireEvent, screen } from '@testing-library/react-native';

import { LIBRARY, SCIENCE_HALL } from '@/test/builders/places';
import { buildSchedule } from '@/test/builders/schedule';
import { pressControl } from '@/test/support/controls';
import { advanceTimers, renderApp } from '@/test/support/renderApp';

import { getLastScene, installMapAssets, renderWithMap, sendFromPage } from './mapPage';

const COURSES = [
  { name: 'Math', classroom: '204', ...LIBRARY },
  { name: 'Physics', ...SCIENCE_HALL, sessions: [{ startPeriod: 3 }] },
  { name: 'Art', ...LIBRARY, sessions: [{ weekday: 2 }] },
];
const SUNDAY = new Date(2026, 8, 13, 9, 0);

const listPinTitles = (app) =>
  getLastScene(app).pins.map((pin) => pin.entries.map((entry) => entry.title));

async function openMap(options = {}) {
  const app = await renderWithMap(COURSES, options);
  await sendFromPage(app, { type: 'ready' });
  return app;
}

describe('the map', () => {
  test('opens on today’s numbered stops and the walk between them', async () => {
    const app = await openMap();
    expect(getLastScene(app)).toMatchObject({
      pins: [
        { stopNumbers: [1], entries: [{ title: 'Math', detail: '08:00 · 204' }] },
        { stopNumbers: [2], entries: [{ title: 'Physics', detail: '10:00 · Science Hall' }] },
      ],
      legs: [{ text: '~10 min' }],
    });
  });

  test('“All courses” adds the courses of other days', async () => {
    const app = await openMap();
    fireEvent.press(screen.getByRole('radio', { name: 'All courses' }));
    expect(listPinTitles(app)).toEqual([['Math', 'Art'], ['Physics']]);
  });

  test('opens on all courses on a day without classes', async () => {
    await openMap({ now: SUNDAY });
    expect(screen.getByRole('radio', { name: 'All courses' })).toBeChecked();
  });

  test('“Today” says so when there are no classes', async () => {
    await openMap({ now: SUNDAY });
    fireEvent.press(screen.getByRole('radio', { name: 'Today' }));
    expect(screen.getByText('No classes today')).toBeOnTheScreen();
  });

  test('a pin with one course opens Course Detail', async () => {
    const app = await openMap();
    await sendFromPage(app, { type: 'coursesPressed', courseIds: ['physics'] });
    expect(app.getPathname()).toBe('/course/physics');
  });

  test('a shared pin asks which course to open', async () => {
    const app = await openMap();
    await sendFromPage(app, { type: 'coursesPressed', courseIds: ['math', 'art'] });
    await pressControl('Art');
    await advanceTimers();
    expect(app.getPathname()).toBe('/course/art');
  });

  test('is drawn again after the page’s process has died', async () => {
    const app = await openMap();
    act(() => app.webView.finishLoading());
    await sendFromPage(app, { type: 'ready' });
    expect(listPinTitles(app)).toEqual([['Math'], ['Physics']]);
  });

  test('can be retried after its page could not be read', async () => {
    const app = await renderWithMap(COURSES, { hasAssets: false });
    installMapAssets(app.files);
    await pressControl('Try again');
    await advanceTimers();
    expect(app.webView.isMounted()).toBe(true);
  });

  test('reads no asset at start-up', async () => {
    const readAssetText = jest.fn();
    await renderApp({
      schedules: [buildSchedule({ courses: COURSES })],
      services: { files: { readAssetText } },
    });
    expect(readAssetText).not.toHaveBeenCalled();
  });
});

describe('the list', () => {
  async function openList() {
    const app = await openMap();
    await pressControl('Show as list');
    await advanceTimers();
    return app;
  }

  test('has the same stops and the walk between them', async () => {
    await openList();
    expect(
      screen.getByRole('button', { name: /^Physics.*Stop 2 · Science Hall/s }),
    ).toBeOnTheScreen();
    expect(screen.getByText('20 min free · about 10 min walk to Science Hall')).toBeOnTheScreen();
  });

  test('replaces the map when the text is large', async () => {
    await renderWithMap(COURSES, { fontScale: 2 });
    expect(screen.getByRole('button', { name: 'Navigate to Math' })).toBeOnTheScreen();
  });

  test('Navigate hands the coordinates to the maps app', async () => {
    const app = await openList();
    await pressControl('Navigate to Math');
    await advanceTimers();
    expect(app.links.opened).toEqual([
      { target: 'maps', coordinates: { lat: 0, lng: 0 }, label: 'Library' },
    ]);
  });

  test('Navigate gives the coordinates when no maps app opens', async () => {
    const app = await openList();
    app.links.setResult('unavailable');
    await pressControl('Navigate to Physics');
    await advanceTimers();
    expect(
      screen.getByText('No maps app opened. The coordinates are 0.00500, 0.00000.'),
    ).toBeOnTheScreen();
  });
});

describe('without locations', () => {
  test('the empty state leads to the courses that need one', async () => {
    await renderWithMap([{ name: 'Math' }]);
    await pressControl('Add a location');
    expect(screen.getByRole('button', { name: 'Add a location to Math' })).toBeOnTheScreen();
  });

  test('the empty state of a timetable without courses leads to the course editor', async () => {
    const app = await renderWithMap([]);
    await pressControl('Add a course');
    await advanceTimers();
    expect(app.getPathname()).toBe('/course/new');
  });
});
