import type { PermissionGate } from './permission';

export interface TimeRange {
  start: Date;
  /** Exclusive. */
  end: Date;
}

export interface NewCalendarEvent extends TimeRange {
  title: string;
  location: string | null;
  notes: string;
  /** IANA identifier, such as "Europe/London". */
  timeZone: string;
}

/** An all-day event runs from local midnight to the local midnight after its last day. */
export interface CalendarEvent extends TimeRange {
  /**
   * Shared by the instances of a recurring event. A sync or restore can change it or give it to
   * another event, so trust only an id that `listEvents` has just returned.
   */
  id: string;
  calendarId: string;
  title: string;
  location: string | null;
  notes: string;
  isAllDay: boolean;
}

/** Every method other than the permission ones rejects unless the permission is granted. */
export interface SystemCalendar extends PermissionGate {
  /** The writable calendars named `title`. A sync or restore can leave more than one. */
  findCalendarIds(title: string): Promise<string[]>;
  /** Resolves with the new calendar's id. `color` is "#RRGGBB". */
  createCalendar(title: string, color: string): Promise<string>;
  /** Resolves with the new event's id. Rejects if the calendar no longer exists. */
  createEvent(calendarId: string, event: NewCalendarEvent): Promise<string>;
  /**
   * The events that overlap `range`, in no particular order, from `calendarIds` or else from every
   * calendar (on Android, every visible one). iOS searches only the first four years of a range.
   */
  listEvents(range: TimeRange, calendarIds?: string[]): Promise<CalendarEvent[]>;
  /** Deletes whichever event has `id`, in any calendar. An unknown `id` is ignored. */
  deleteEvent(id: string): Promise<void>;
}
