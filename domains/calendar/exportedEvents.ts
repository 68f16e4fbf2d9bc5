import { indexById, listIntegers } from '@/core/collections';
import { getStartInstant, type IsoDate, isInRange, toIsoDate } from '@/core/dates';
import type { CalendarEvent, SystemCalendar } from '@/core/services/systemCalendar';
import type { Schedule } from '@/domains/schedule/schema';
import { getTermRange } from '@/domains/schedule/term';

import { findMarker, type Marker } from './marker';
import { planEvents } from './planEvents';

export const CALENDAR_TITLE = 'Courses';

export type ExportedEvent = CalendarEvent & Marker;

/**
 * The events that carry a marker in the "Courses" calendars, within a year of any of `dates`.
 * Only these may be deleted: a stored id can have passed to someone else's event.
 */
export async function findExportedEvents(
  calendar: SystemCalendar,
  dates: readonly IsoDate[],
): Promise<ExportedEvent[]> {
  const calendarIds = await calendar.findCalendarIds(CALENDAR_TITLE);
  if (calendarIds.length === 0) return [];

  // One query per year, because iOS searches at most four years at once.
  const dateYears = new Set(dates.map((date) => Number(date.slice(0, 4))));
  const years = new Set([...dateYears].flatMap((year) => listIntegers(year - 1, year + 1)));
  const eventsByYear = await Promise.all(
    [...years].map((year) =>
      calendar.listEvents({ start: new Date(year, 0), end: new Date(year + 1, 0) }, calendarIds),
    ),
  );

  return [...indexById(eventsByYear.flat()).values()].flatMap((event) => {
    const marker = findMarker(event.notes);
    return marker ? { ...event, ...marker } : [];
  });
}

function getEventKey(checksum: string, start: Date): string {
  return `${checksum}:${start.getTime()}`;
}

/**
 * Whether `events` are exactly what exporting `schedule` would write. A checksum covers only
 * wall-clock times, so the start instant reveals an export from another time zone.
 */
export function isExportCurrent(schedule: Schedule, events: readonly ExportedEvent[]): boolean {
  const actualKeys = events.map(({ checksum, start }) => getEventKey(checksum, start));
  const expectedKeys = planEvents(schedule).map(({ checksum, occurrence }) =>
    getEventKey(checksum, getStartInstant(occurrence)),
  );
  return actualKeys.sort().join() === expectedKeys.sort().join();
}

/**
 * The events of timetables that this phone does not know and that run during this term: what an
 * export leaves behind when its timetable is restored under a new id.
 */
export function selectUnknownEvents(
  events: readonly ExportedEvent[],
  schedule: Schedule,
  knownIds: readonly string[],
): ExportedEvent[] {
  const term = getTermRange(schedule);
  const overlappingIds = new Set(
    events
      .filter(
        ({ timetableId, start }) =>
          !knownIds.includes(timetableId) && isInRange(toIsoDate(start), term),
      )
      .map(({ timetableId }) => timetableId),
  );
  return events.filter(({ timetableId }) => overlappingIds.has(timetableId));
}
