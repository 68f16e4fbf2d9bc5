import * as ExpoCalendar from 'expo-calendar';
import { deleteEventAsync, updateCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { systemCalendar } from '@/device/systemCalendar';
import { describeInTimeZones } from '@/test/support/timeZones';

import { describeOnAndroid, describeOnIos } from './platform';

jest.mock('expo-calendar/legacy', () => ({
  deleteEventAsync: jest.fn(),
  updateCalendarAsync: jest.fn(),
}));

jest.mock('expo-calendar', () => {
  const { CalendarAccessLevel, EntityTypes, SourceType } =
    jest.requireActual('expo-calendar/legacy');
  return {
    CalendarAccessLevel,
    EntityTypes,
    SourceType,
    ExpoCalendar: { get: jest.fn() },
    createCalendar: jest.fn(),
    getCalendars: jest.fn(),
    getSourcesSync: jest.fn(),
    listEvents: jest.fn(),
  };
});

const Calendar = jest.mocked(ExpoCalendar);
const COURSES = { id: '1', title: 'Courses', allowsModifications: true };
const MONDAY = { start: new Date(2026, 8, 7), end: new Date(2026, 8, 8) };

function buildEvent(fields = {}) {
  return {
    id: '7',
    calendarId: '1',
    title: 'Dentist',
    notes: null,
    location: '',
    allDay: false,
    startDate: new Date(2026, 8, 7, 9).toISOString(),
    endDate: new Date(2026, 8, 7, 10).toISOString(),
    ...fields,
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  Calendar.getCalendars.mockResolvedValue([COURSES]);
  Calendar.createCalendar.mockResolvedValue({ id: 'new' });
  Calendar.listEvents.mockResolvedValue([buildEvent()]);
});

test('finds only writable calendars with the title', async () => {
  Calendar.getCalendars.mockResolvedValue([
    COURSES,
    { id: '2', title: 'Courses', allowsModifications: false },
    { id: '3', title: 'Home', allowsModifications: true },
  ]);
  expect(await systemCalendar.findCalendarIds('Courses')).toEqual(['1']);
});

test('asks only for event calendars, which needs no access to Reminders', async () => {
  await systemCalendar.findCalendarIds('Courses');
  expect(Calendar.getCalendars).toHaveBeenCalledWith('event');
});

test('creates an event with its notes and time zone', async () => {
  const createEvent = jest.fn().mockResolvedValue({ id: '8' });
  Calendar.ExpoCalendar.get.mockResolvedValue({ createEvent });
  const fields = { title: 'Math', location: 'Room 204', notes: 'marker', timeZone: 'Asia/Tokyo' };
  expect(await systemCalendar.createEvent('1', { ...fields, ...MONDAY })).toBe('8');
  expect(createEvent).toHaveBeenCalledWith({
    ...fields,
    startDate: MONDAY.start,
    endDate: MONDAY.end,
  });
});

test('deletes through the call that looks up the listed id', async () => {
  await systemCalendar.deleteEvent('7');
  expect(deleteEventAsync).toHaveBeenCalledWith('7');
});

test('lists an event with dates and without null text', async () => {
  expect(await systemCalendar.listEvents(MONDAY)).toEqual([
    {
      id: '7',
      calendarId: '1',
      title: 'Dentist',
      notes: '',
      location: null,
      isAllDay: false,
      start: new Date(2026, 8, 7, 9),
      end: new Date(2026, 8, 7, 10),
    },
  ]);
});

test('leaves out an event that ends as the range starts', async () => {
  Calendar.listEvents.mockResolvedValue([
    buildEvent({ startDate: new Date(2026, 8, 6, 23), endDate: MONDAY.start }),
  ]);
  expect(await systemCalendar.listEvents(MONDAY)).toEqual([]);
});

test('lists nothing, rather than every calendar, for a deleted calendar', async () => {
  expect(await systemCalendar.listEvents(MONDAY, ['deleted'])).toEqual([]);
});

describeInTimeZones(['America/New_York', 'Pacific/Auckland'], () => {
  const getDay = (day: number) => ({
    start: new Date(2026, 8, day),
    end: new Date(2026, 8, day + 1),
  });

  beforeEach(() => {
    const storedDates = Platform.select({
      ios: { startDate: new Date(2026, 8, 7), endDate: new Date(2026, 8, 7, 23, 59, 59) },
      android: { startDate: '2026-09-07T00:00:00.000Z', endDate: '2026-09-08T00:00:00.000Z' },
    });
    Calendar.listEvents.mockResolvedValue([buildEvent({ allDay: true, ...storedDates })]);
  });

  test('an all-day event runs between local midnights', async () => {
    expect(await systemCalendar.listEvents(getDay(7))).toMatchObject([getDay(7)]);
  });

  test.each([6, 8])('an all-day event on the 7th is not listed on the %ith', async (day) => {
    expect(await systemCalendar.listEvents(getDay(day))).toEqual([]);
  });
});

describeOnIos(() => {
  const GOOGLE = { id: 'google', type: 'caldav', name: 'Gmail' };
  const LOCAL = { id: 'local', type: 'local', name: 'Default' };
  const ICLOUD = { id: 'icloud', type: 'caldav', name: 'iCloud' };

  test('creates the calendar in iCloud', async () => {
    Calendar.getSourcesSync.mockReturnValue([GOOGLE, LOCAL, ICLOUD]);
    await systemCalendar.createCalendar('Courses', '#1A58D4');
    expect(Calendar.createCalendar.mock.calls).toEqual([
      [{ title: 'Courses', color: '#1A58D4', entityType: 'event', sourceId: 'icloud' }],
    ]);
  });

  test('creates a local calendar when iCloud refuses', async () => {
    Calendar.getSourcesSync.mockReturnValue([GOOGLE, LOCAL, ICLOUD]);
    Calendar.createCalendar.mockRejectedValueOnce(new Error('Not allowed'));
    expect(await systemCalendar.createCalendar('Courses', '#1A58D4')).toBe('new');
    expect(Calendar.createCalendar.mock.lastCall[0].sourceId).toBe('local');
  });

  test('rejects when every source refuses', async () => {
    Calendar.getSourcesSync.mockReturnValue([GOOGLE]);
    Calendar.createCalendar.mockRejectedValue(new Error('Not allowed'));
    await expect(systemCalendar.createCalendar('Courses', '#1A58D4')).rejects.toThrow(
      'None of 1 sources',
    );
  });
});

describeOnAndroid(() => {
  test('creates a calendar that a local account owns', async () => {
    await systemCalendar.createCalendar('Courses', '#1A58D4');
    expect(Calendar.createCalendar.mock.lastCall[0]).toMatchObject({
      title: 'Courses',
      name: 'Courses',
      ownerAccount: 'Termbell',
      accessLevel: 'owner',
      source: { isLocalAccount: true, name: 'Termbell' },
    });
  });

  test('shows a hidden calendar only while it lists the events', async () => {
    const steps = [];
    Calendar.getCalendars.mockResolvedValue([{ ...COURSES, isVisible: false }]);
    jest
      .mocked(updateCalendarAsync)
      .mockImplementation(async (_id, details) => steps.push(details));
    Calendar.listEvents.mockImplementation(async () => {
      steps.push('list');
      return [];
    });
    await systemCalendar.listEvents(MONDAY, ['1']);
    expect(steps).toEqual([{ isVisible: true }, 'list', { isVisible: false }]);
  });
});
