import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createTimetableIdColumn } from '@/domains/timetable/model';

export const calendarLinks = sqliteTable(
  'calendar_links',
  {
    timetableId: createTimetableIdColumn(),
    // An extra class links by the id of its change. There is no foreign key, because a link
    // outlives its session until the event is removed.
    sessionId: text().notNull(),
    occurrenceDate: text().notNull(),
    systemEventId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.timetableId, table.sessionId, table.occurrenceDate] })],
);
