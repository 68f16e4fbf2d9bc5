import { toClockTime } from '@/core/dates';
import { ALL_DATES, listOccurrences } from '@/domains/schedule/occurrences';
import type { Schedule } from '@/domains/schedule/schema';
import { parseIcsFile } from '@/domains/transfer/ics/parseIcsFile';
import { buildCalendar } from '@/test/builders/calendarFile';

export function parseText(text: string, now = new Date(2026, 8, 1)) {
  return parseIcsFile(Buffer.from(text), now);
}

export function parseEvents(...components: string[]) {
  return parseText(buildCalendar(...components));
}

/** "2026-09-07 09:00–10:00 Math A101" for each class. */
export function listClasses(schedule: Schedule): string[] {
  return listOccurrences(schedule, ALL_DATES).map((occurrence) => {
    const times = `${toClockTime(occurrence.startMinute)}–${toClockTime(occurrence.endMinute)}`;
    return [occurrence.date, times, occurrence.course.name, occurrence.classroom].join(' ').trim();
  });
}

export function listDates(schedule: Schedule): string[] {
  return listOccurrences(schedule, ALL_DATES).map(({ date }) => date);
}
