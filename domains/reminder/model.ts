import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { isBetween } from '@/core/database/checks';
import { courses } from '@/domains/course/model';
import { createTimetableIdColumn } from '@/domains/timetable/model';

import { MAX_MINUTES_BEFORE, REMINDER_STYLES } from './schema';

export const reminders = sqliteTable(
  'reminders',
  {
    id: text().primaryKey(),
    timetableId: createTimetableIdColumn(),
    courseId: text().references(() => courses.id, { onDelete: 'cascade' }),
    minutesBefore: integer().notNull(),
    style: text({ enum: REMINDER_STYLES }).notNull(),
    enabled: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('reminders_timetable').on(table.timetableId),
    index('reminders_course').on(table.courseId),
    check('reminders_minutes_before', isBetween(table.minutesBefore, 0, MAX_MINUTES_BEFORE)),
    check('reminders_style', sql`${table.style} IN ('normal', 'alarm')`),
  ],
);
