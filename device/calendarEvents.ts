import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { ExpoCalendarEvent } from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarEvent, TimeRange } from '@/core/services/systemCalendar';

/** Both platforms return null for text that the library types as a string. */
type NativeEvent = Omit<ExpoCalendarEvent, 'title' | 'notes'> & {
  title: string | null;
  notes: string | null;
};

function toLocalMidnight(utcMidnight: Date) {
  return new Date(
    utcMidnight.getUTCFullYear(),
    utcMidnight.getUTCMonth(),
    utcMidnight.getUTCDate(),
  );
}

/** Android stores UTC midnights; iOS stores local midnight to 23:59:59 of the last day. */
function normalizeAllDayRange({ start, end }: TimeRange): TimeRange {
  if (Platform.OS === 'android')
    return { start: toLocalMidnight(start), end: toLocalMidnight(end) };
  const lastInstant = Math.max(start.getTime(), end.getTime() - 1);
  return { start: startOfDay(start), end: addDays(startOfDay(lastInstant), 1) };
}

export function toCalendarEvent(event: NativeEvent): CalendarEvent {
  const range = { start: new Date(event.startDate), end: new Date(event.endDate) };
  const isAllDay = event.allDay;
  return {
    id: event.id,
    calendarId: event.calendarId,
    title: event.title ?? '',
    notes: event.notes ?? '',
    location: event.location || null,
    isAllDay,
    ...(isAllDay ? normalizeAllDayRange(range) : range),
  };
}

/** An event without a duration overlaps the range that contains its start. */
export function overlapsRange(event: TimeRange, range: TimeRange) {
  return event.start < range.end && (event.end > range.start || event.start >= range.start);
}
