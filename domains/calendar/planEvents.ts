import { memoizeByIdentity } from '@/core/collections';
import { getEndInstant, getStartInstant } from '@/core/dates';
import type { NewCalendarEvent } from '@/core/services/systemCalendar';
import { ALL_DATES, listOccurrences, type Occurrence } from '@/domains/schedule/occurrences';
import type { Schedule } from '@/domains/schedule/schema';

import { computeChecksum, formatMarker } from './marker';

export interface PlannedEvent {
  occurrence: Occurrence;
  location: string | null;
  checksum: string;
}

/** One event for each class that takes place. */
export const planEvents = memoizeByIdentity((schedule: Schedule): PlannedEvent[] =>
  listOccurrences(schedule, ALL_DATES).map((occurrence) => {
    const { course, date, startMinute, endMinute, classroom, instructor, place } = occurrence;
    const location = [classroom, place?.placeName].filter(Boolean).join(', ') || null;
    const content = [course.name, date, startMinute, endMinute, location, instructor].join('\n');
    return { occurrence, location, checksum: computeChecksum(content) };
  }),
);

export function toCalendarEvent(
  { occurrence, location, checksum }: PlannedEvent,
  timeZone: string,
): NewCalendarEvent {
  const { course, instructor } = occurrence;
  const marker = formatMarker({ timetableId: course.timetableId, checksum });
  return {
    title: course.name,
    start: getStartInstant(occurrence),
    end: getEndInstant(occurrence),
    timeZone,
    location,
    notes: [instructor, `Added by Termbell ${marker}`].filter(Boolean).join('\n\n'),
  };
}
