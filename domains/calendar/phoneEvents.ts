import { type DateRange, MINUTES_PER_DAY, toInstant, toLocalDateTime } from '@/core/dates';
import type { CalendarEvent, SystemCalendar } from '@/core/services/systemCalendar';
import type { AgendaItem } from '@/domains/item/segments';

import { findMarker } from './marker';

function toAgendaItem(event: CalendarEvent): AgendaItem {
  const start = toLocalDateTime(event.start);
  const end = toLocalDateTime(event.end);
  return {
    // The instances of a recurring event share one id.
    id: `${event.id}:${start}`,
    kind: 'phoneEvent',
    courseId: null,
    title: event.title.trim() || 'Untitled event',
    start,
    end: end > start ? end : null,
    note: [event.location, event.notes].filter(Boolean).join('\n\n') || null,
    done: false,
  };
}

/** The phone's own events in `range`, without the classes that the app exported. */
export async function listPhoneEvents(
  calendar: SystemCalendar,
  range: DateRange,
): Promise<AgendaItem[]> {
  if ((await calendar.getPermission()) !== 'granted') return [];
  const events = await calendar.listEvents({
    start: toInstant(range.start, 0),
    end: toInstant(range.end, MINUTES_PER_DAY),
  });
  return events.filter(({ notes }) => findMarker(notes) === null).map(toAgendaItem);
}
