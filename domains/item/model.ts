import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { isName } from '@/core/database/checks';
import { courses } from '@/domains/course/model';
import { createTimetableIdColumn } from '@/domains/timetable/model';

import { ITEM_KINDS } from './schema';

export const items = sqliteTable(
  'items',
  {
    id: text().primaryKey(),
    timetableId: createTimetableIdColumn(),
    courseId: text().references(() => courses.id, { onDelete: 'set null' }),
    kind: text({ enum: ITEM_KINDS }).notNull(),
    title: text().notNull(),
    start: text().notNull(),
    end: text(),
    note: text(),
    done: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('items_timetable').on(table.timetableId),
    index('items_course').on(table.courseId),
    check('items_kind', sql`${table.kind} IN ('event', 'reminder')`),
    check('items_title', isName(table.title)),
    check('items_end', sql`${table.end} > ${table.start}`),
  ],
);
