import { addDays } from 'date-fns/addDays';
import * as Calendar from 'expo-calendar';
import { deleteEventAsync, updateCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { SystemCalendar, TimeRange } from '@/core/services/systemCalendar';

import { overlapsRange, toCalendarEvent } from './calendarEvents';
import { createPermissionGate } from './permission';

const ANDROID_ACCOUNT_NAME = 'Termbell';

/** Without the entity type, iOS also demands access to Reminders. */
function listCalendars() {
  return Calendar.getCalendars(Calendar.EntityTypes.EVENT);
}

function listSources(sourceType: string) {
  return Calendar.getSourcesSync().filter(({ type }) => type === sourceType);
}

/**
 * iCloud comes first because iOS hides local calendars while it is on. The default source is not
 * used, because a Google account refuses new calendars.
 */
async function createIosCalendar(title: string, color: string) {
  const accountSources = listSources(Calendar.SourceType.CALDAV);
  const candidates = [
    ...accountSources.filter(({ name }) => name === 'iCloud'),
    ...listSources(Calendar.SourceType.LOCAL),
    // An iCloud account that the student has renamed.
    ...accountSources.filter(({ name }) => name !== 'iCloud'),
  ];
  let lastError: unknown;
  for (const source of candidates) {
    try {
      const entityType = Calendar.EntityTypes.EVENT;
      return await Calendar.createCalendar({ title, color, entityType, sourceId: source.id });
    } catch (error) {
      lastError = error;
    }
  }
  throw new Error(`None of ${candidates.length} sources accepted the calendar "${title}"`, {
    cause: lastError,
  });
}

function createAndroidCalendar(title: string, color: string) {
  return Calendar.createCalendar({
    title,
    color,
    name: title,
    ownerAccount: ANDROID_ACCOUNT_NAME,
    accessLevel: Calendar.CalendarAccessLevel.OWNER,
    source: { isLocalAccount: true, name: ANDROID_ACCOUNT_NAME, type: Calendar.SourceType.LOCAL },
  });
}

async function listOverlappingEvents(calendars: Calendar.ExpoCalendar[], range: TimeRange) {
  // Both platforms read an empty list as "every calendar".
  if (calendars.length === 0) return [];
  // Android compares all-day events in UTC, which is up to a day away from local time.
  const events = await Calendar.listEvents(
    calendars,
    addDays(range.start, -1),
    addDays(range.end, 1),
  );
  return events.map(toCalendarEvent).filter((event) => overlapsRange(event, range));
}

/**
 * Android lists no event of a calendar that the student has hidden, so an overwrite would duplicate
 * them all. Such a calendar is visible for the duration of the query.
 */
async function listEventsIncludingHidden(calendars: Calendar.ExpoCalendar[], range: TimeRange) {
  const hiddenIds = calendars.filter(({ isVisible }) => isVisible === false).map(({ id }) => id);
  const setVisible = (isVisible: boolean) =>
    Promise.all(hiddenIds.map((id) => updateCalendarAsync(id, { isVisible })));
  try {
    await setVisible(true);
    return await listOverlappingEvents(calendars, range);
  } finally {
    await setVisible(false);
  }
}

export const systemCalendar: SystemCalendar = {
  ...createPermissionGate(
    () => Calendar.getCalendarPermissions(),
    () => Calendar.requestCalendarPermissions(),
  ),

  async findCalendarIds(title) {
    return (await listCalendars())
      .filter((calendar) => calendar.title === title && calendar.allowsModifications)
      .map(({ id }) => id);
  },

  async createCalendar(title, color) {
    const create = Platform.OS === 'ios' ? createIosCalendar : createAndroidCalendar;
    return (await create(title, color)).id;
  },

  async createEvent(calendarId, { title, start, end, location, notes, timeZone }) {
    const calendar = await Calendar.ExpoCalendar.get(calendarId);
    const event = await calendar.createEvent({
      title,
      startDate: start,
      endDate: end,
      location: location ?? '',
      notes,
      timeZone,
    });
    return event.id;
  },

  async listEvents(range, calendarIds) {
    const calendars = await listCalendars();
    if (!calendarIds) return listOverlappingEvents(calendars, range);
    return listEventsIncludingHidden(
      calendars.filter(({ id }) => calendarIds.includes(id)),
      range,
    );
  },

  // On iOS, `ExpoCalendarEvent.get` looks up a different identifier than `event.id` holds.
  deleteEvent: (id) => deleteEventAsync(id),
};
