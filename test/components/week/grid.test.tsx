import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Svg } from 'react-native-svg';

import { advanceTimers } from '@/test/support/renderApp';
import { countRenders } from '@/test/support/renderCounts';

import { press, renderWeek } from './weekScreen';

const TWO_CLASSES = {
  courses: [
    { name: 'Math', classroom: 'B204' },
    { name: 'Physics', classroom: 'A101', sessions: [{ startPeriod: 3 }] },
  ],
};
const DURING_PHYSICS = new Date(2026, 8, 7, 10, 55);
const SCROLLING_ROW_HEIGHT = 76.5;

function getBlock(name: string) {
  return screen.getByRole('button', { name: new RegExp(`^${name},`) });
}

beforeAll(() => Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 1 } }));

describe('status', () => {
  test('acceptance check 12: in the dark theme, blocks keep their status labels and icons', async () => {
    await renderWeek(TWO_CLASSES, { now: DURING_PHYSICS, appearance: { theme: 'dark' } });

    for (const [name, label] of [
      ['Math', 'Done'],
      ['Physics', 'Now'],
    ]) {
      const block = within(getBlock(name));
      expect(block.getByText(name)).toHaveStyle({ color: '#FAFAFA' });
      expect(block.getByText(label)).toBeOnTheScreen();
      expect(block.UNSAFE_getAllByType(Svg)).toHaveLength(1);
    }
  });

  test('without status emphasis, blocks have no status label', async () => {
    await renderWeek(TWO_CLASSES, { now: DURING_PHYSICS, appearance: { statusEmphasis: false } });
    expect(screen.queryByText(/^(Done|Now)$/)).toBeNull();
  });

  test('a screen reader reads each day, then its blocks with name, time, room and status', async () => {
    await renderWeek(TWO_CLASSES, { now: DURING_PHYSICS, appearance: { dayMode: 3 } });
    expect(screen.getAllByTestId(/^grid-/).map(({ props }) => props.accessibilityLabel)).toEqual([
      'Monday 7 Sept, today',
      'Math, Monday 7 Sept, 08:00–09:40, B204, Past',
      'Physics, Monday 7 Sept, 10:00–11:40, A101, Ongoing',
      'Tuesday 8 Sept, no classes',
      'Wednesday 9 Sept, no classes',
    ]);
  });

  test('a tick within a class re-renders the current-time line and no block', async () => {
    const app = await renderWeek(TWO_CLASSES, { now: DURING_PHYSICS });
    const counts = await countRenders(() => app.advanceMinutes(1));
    expect(counts.NowDot).toBe(1);
    expect(counts.EntryButton).toBeUndefined();
  });

  test('a tick that ends a class re-renders only its block', async () => {
    const app = await renderWeek(TWO_CLASSES, { now: new Date(2026, 8, 7, 9, 39) });
    expect((await countRenders(() => app.advanceMinutes(1))).EntryButton).toBe(1);
  });

  test('the current-time line enters a block only where it has no text', async () => {
    const app = await renderWeek(TWO_CLASSES, { now: new Date(2026, 8, 7, 10, 8) });
    expect(screen.queryByTestId('now-line-in-block')).toBeNull();

    await app.advanceMinutes(30);

    expect(screen.getByTestId('now-line-in-block')).toBeOnTheScreen();
  });
});

describe('blocks', () => {
  test('a tap opens Course Detail', async () => {
    const app = await renderWeek();
    await press(/^Math,/);
    expect(app.getPathname()).toBe('/course/math');
  });

  test('a long press offers to cancel the class', async () => {
    await renderWeek();
    fireEvent(getBlock('Math'), 'longPress');
    await advanceTimers();
    expect(screen.getByRole('button', { name: /^Cancel/ })).toBeOnTheScreen();
  });

  test('a long name leaves the room visible in 7 columns at 360 pt', async () => {
    const name = 'Introduction to Probability and Mathematical Statistics';
    await renderWeek({ courses: [{ name, classroom: 'B204' }] }, { appearance: { dayMode: 7 } });
    expect(within(getBlock(name)).getByText('B204')).toBeOnTheScreen();
  });

  test('an overlapping block too narrow to tap opens through a list', async () => {
    const courses = [
      { name: 'A', sessions: [{ periodCount: 6 }] },
      { name: 'B' },
      { name: 'C', sessions: [{ startPeriod: 5 }] },
    ];
    const app = await renderWeek({ courses }, { appearance: { dayMode: 7 } });

    await press(/^B,/);
    await press(/^C,/);

    expect(app.getPathname()).toBe('/course/c');
  });

  test('a tap on an event between the periods opens its editor', async () => {
    const app = await renderWeek({
      items: [{ id: 'lunch', title: 'Lunch', end: '2026-09-07T13:30' }],
    });
    await press('Lunch, Monday 7 Sept, 12:30–13:30, Event, Upcoming');
    expect(app.getPathname()).toBe('/item/lunch');
  });

  test('a cancelled class is labelled', async () => {
    await renderWeek({
      changes: [{ kind: 'cancellation', sessionId: 'math-1', date: '2026-09-07' }],
    });
    expect(within(getBlock('Math')).getByText('Cancelled')).toBeOnTheScreen();
  });

  test('a day off is named in its column, which has no classes', async () => {
    await renderWeek({
      changes: [{ kind: 'daysOff', name: 'Labour Day', date: '2026-09-07', endDate: '2026-09-07' }],
    });
    expect(
      screen.getByRole('button', { name: 'Labour Day, Monday 7 Sept, day off' }),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId('grid-block')).toBeNull();
  });
});

describe('empty cells', () => {
  async function tapTuesday(locationY: number) {
    const day = screen.getByRole('button', { name: /^Tuesday/ });
    fireEvent(day, 'pressIn', { nativeEvent: { locationY } });
    fireEvent.press(day);
    await advanceTimers();
  }

  test('a tap opens the editor with that day and period', async () => {
    await renderWeek({}, { appearance: { verticalScroll: true } });
    await tapTuesday(2.5 * SCROLLING_ROW_HEIGHT);
    expect(screen).toHavePathnameWithParams('/course/new?weekday=2&startPeriod=3&periodCount=1');
  });

  test('a tap on the time axis opens the editor with that time', async () => {
    await renderWeek({}, { appearance: { verticalScroll: true, timeAxis: true } });
    await tapTuesday(2.6 * SCROLLING_ROW_HEIGHT);
    expect(screen).toHavePathnameWithParams('/course/new?weekday=2&start=10%3A30');
  });

  test('a drag opens the editor with the periods that it covered', async () => {
    await renderWeek({}, { appearance: { verticalScroll: true } });
    act(() =>
      fireGestureHandler(getByGestureTestId('drag-2026-09-08'), [
        { y: 10, translationY: 0 },
        { y: 170, translationY: 160 },
      ]),
    );
    await advanceTimers();
    expect(screen).toHavePathnameWithParams('/course/new?weekday=2&startPeriod=1&periodCount=3');
  });

  test('a timetable without courses invites the student to add one', async () => {
    const app = await renderWeek({ courses: [] });
    await press(/^Add your first course/);
    expect(app.getPathname()).toBe('/course/new');
  });
});
