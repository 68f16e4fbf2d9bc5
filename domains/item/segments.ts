import {
  compareTimeSpans,
  type DateRange,
  listDates,
  MINUTES_PER_DAY,
  parseLocalDateTime,
  type TimeSpan,
} from '@/core/dates';

import type { Item } from './schema';

/** One of the student's items, or a read-only event from the phone's own calendar. */
export interface AgendaItem extends Omit<Item, 'kind' | 'timetableId'> {
  kind: Item['kind'] | 'phoneEvent';
}

/** The part of an item that falls on one date. An item without an end has no length. */
export interface ItemSegment extends TimeSpan {
  key: string;
  item: AgendaItem;
  isAllDay: boolean;
}

function splitIntoSegments(item: AgendaItem, range: DateRange): ItemSegment[] {
  const start = parseLocalDateTime(item.start);
  const end = parseLocalDateTime(item.end ?? item.start);
  if (start.date > range.end || end.date < range.start) return [];

  const dates = listDates({
    start: start.date > range.start ? start.date : range.start,
    end: end.date < range.end ? end.date : range.end,
  });
  return dates.flatMap((date) => {
    const startMinute = date === start.date ? start.minute : 0;
    const endMinute = date === end.date ? end.minute : MINUTES_PER_DAY;
    // An item that ends at midnight has no part in the day that begins then.
    if (endMinute === 0 && date !== start.date) return [];
    const isAllDay = endMinute - startMinute === MINUTES_PER_DAY;
    return { key: `${item.id}:${date}`, item, date, startMinute, endMinute, isAllDay };
  });
}

/** In time order. */
export function listItemSegments(items: readonly AgendaItem[], range: DateRange): ItemSegment[] {
  return items.flatMap((item) => splitIntoSegments(item, range)).sort(compareTimeSpans);
}
