import type { PermissionState } from '@/core/services/permission';
import type { CalendarEvent, NewCalendarEvent, TimeRange } from '@/core/services/systemCalendar';

import { createFakePermission } from './permission';

export type FakeCalendarEvent = CalendarEvent & { timeZone: string | null };
export type FakeCalendar = ReturnType<typeof createFakeCalendar>;

/** The student's own calendar, which exists from the start. */
const PERSONAL_CALENDAR_ID = 'calendar-personal';

const MAX_RANGE_MS = 4 * 365 * 24 * 60 * 60 * 1000;

export function createFakeCalendar(permissionState: PermissionState) {
  const permission = createFakePermission(permissionState);
  const calendarTitles = new Map([[PERSONAL_CALENDAR_ID, 'Personal']]);
  let events = new Map<string, FakeCalendarEvent>();
  let idCount = 0;
  let remainingWriteCount = Infinity;

  function assertGranted() {
    if (!permission.isGranted()) throw new Error('The calendar permission is not granted');
  }

  function assertWritable() {
    assertGranted();
    if (remainingWriteCount <= 0) throw new Error('The calendar write was interrupted');
    remainingWriteCount -= 1;
  }

  function addCalendar(title: string) {
    const id = `calendar-${++idCount}`;
    calendarTitles.set(id, title);
    return id;
  }

  function addEvent(fields: Partial<FakeCalendarEvent> & TimeRange & { title: string }) {
    const event: FakeCalendarEvent = {
      id: `event-${++idCount}`,
      calendarId: PERSONAL_CALENDAR_ID,
      location: null,
      notes: '',
      isAllDay: false,
      timeZone: null,
      ...fields,
    };
    if (!calendarTitles.has(event.calendarId)) {
      throw new Error(`No calendar has id "${event.calendarId}"`);
    }
    if (!(event.start <= event.end)) throw new Error(`"${event.title}" ends before it starts`);
    events.set(event.id, event);
    return event.id;
  }

  const listCalendarIds = (title: string) =>
    [...calendarTitles.keys()].filter((id) => calendarTitles.get(id) === title);

  return {
    ...permission,
    async findCalendarIds(title: string) {
      assertGranted();
      return listCalendarIds(title);
    },
    async createCalendar(title: string, _color: string) {
      assertWritable();
      return addCalendar(title);
    },
    async createEvent(calendarId: string, event: NewCalendarEvent) {
      assertWritable();
      const { title, start, end, location, notes, timeZone } = event;
      return addEvent({ calendarId, title, start, end, location, notes, timeZone });
    },
    async listEvents(range: TimeRange, calendarIds?: string[]): Promise<CalendarEvent[]> {
      assertGranted();
      const endMs = Math.min(+range.end, +range.start + MAX_RANGE_MS);
      return [...events.values()]
        .filter((event) => calendarIds?.includes(event.calendarId) ?? true)
        .filter(({ start, end }) => +start < endMs && (end > range.start || start >= range.start))
        .map(({ timeZone: _timeZone, ...event }) => event);
    },
    async deleteEvent(id: string) {
      assertWritable();
      events.delete(id);
    },

    addCalendar,
    /** Adds an event as another app does, to the personal calendar by default. Returns its id. */
    addEvent,
    listCalendarTitles: () => [...calendarTitles.values()],
    /** The events of the calendars named `calendarTitle`, or all events, by start. */
    getEvents: (calendarTitle?: string) =>
      [...events.values()]
        .filter((event) => !calendarTitle || calendarTitles.get(event.calendarId) === calendarTitle)
        .sort((first, second) => +first.start - +second.start),
    /** Deletes an event as the student does in the calendar app. */
    removeEvent: (id: string) => void events.delete(id),
    /** Deletes the calendars named `title`, with their events. */
    removeCalendar(title: string) {
      const ids = listCalendarIds(title);
      for (const id of ids) calendarTitles.delete(id);
      events = new Map([...events].filter(([, event]) => !ids.includes(event.calendarId)));
    },
    /** Gives every event a new id, as a full sync on iOS does. */
    renewEventIds() {
      const renewed = [...events.values()].map((event) => ({ ...event, id: `event-${++idCount}` }));
      events = new Map(renewed.map((event) => [event.id, event]));
    },
    /** Gives each event the id of the next one, as a restore to another phone can. */
    rotateEventIds() {
      const ids = [...events.keys()];
      const rotated = [...events.values()].map((event, index) => ({
        ...event,
        id: ids[(index + 1) % ids.length] ?? event.id,
      }));
      events = new Map(rotated.map((event) => [event.id, event]));
    },
    /** Lets `writeCount` more writes succeed, then rejects every write until `allowWrites`. */
    interruptAfter(writeCount: number) {
      remainingWriteCount = writeCount;
    },
    allowWrites() {
      remainingWriteCount = Infinity;
    },
  };
}
