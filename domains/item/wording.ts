import { type IsoDate, parseLocalDateTime } from '@/core/dates';
import type { Formatter } from '@/core/format';
import { joinDetails } from '@/core/text';

import type { AgendaItem, ItemSegment } from './segments';
import { getLastDate, isAllDay, type ItemTiming } from './timing';

export const ITEM_KIND_LABELS: Record<AgendaItem['kind'], string> = {
  event: 'Event',
  reminder: 'Reminder',
  phoneEvent: 'Phone calendar',
};

/** "08:30–09:30", "18:30", "All day", or across midnight "From 22:00" and "Until 02:00" */
export function describeSegmentTime(
  segment: ItemSegment,
  { formatTime, formatTimeRange }: Formatter,
): string {
  const { item, date, startMinute, endMinute } = segment;
  if (segment.isAllDay) return 'All day';
  if (item.end === null) return formatTime(startMinute);
  if (!item.start.startsWith(date)) return `Until ${formatTime(endMinute)}`;
  return getLastDate(item) > date ? `From ${formatTime(startMinute)}` : formatTimeRange(segment);
}

/** "Tomorrow · 08:30–09:30", "Fri 15 Jan · All day" or "Today 22:00 – Tomorrow 02:00" */
export function describeItemTime(timing: ItemTiming, today: IsoDate, formatter: Formatter): string {
  const { formatTime, formatTimeRange, formatRelativeDate } = formatter;
  const formatDay = (date: IsoDate) =>
    formatRelativeDate(date, today, date.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'withYear');
  const start = parseLocalDateTime(timing.start);
  const firstDay = formatDay(start.date);
  if (timing.end === null) return joinDetails(firstDay, formatTime(start.minute));

  const lastDate = getLastDate(timing);
  if (isAllDay(timing)) {
    return lastDate === start.date
      ? joinDetails(firstDay, 'All day')
      : `${firstDay} – ${formatDay(lastDate)}`;
  }
  const end = parseLocalDateTime(timing.end);
  if (end.date === start.date) {
    return joinDetails(
      firstDay,
      formatTimeRange({ startMinute: start.minute, endMinute: end.minute }),
    );
  }
  return `${firstDay} ${formatTime(start.minute)} – ${formatDay(end.date)} ${formatTime(end.minute)}`;
}
