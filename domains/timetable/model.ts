import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { isBetween, isDate, isName, isTime } from '@/core/database/checks';
import { MAX_ROW_COUNTS, MAX_WEEK_COUNT } from '@/core/limits';

import {
  type FirstWeekday,
  MAX_BREAK_DURATION,
  MAX_PERIOD_DURATION,
  MIN_PERIOD_DURATION,
} from './schema';

export const timetables = sqliteTable(
  'timetables',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    termStart: text().notNull(),
    weekCount: integer().notNull(),
    firstWeekday: integer().$type<FirstWeekday>().notNull(),
    isActive: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('timetables_one_active')
      .on(table.isActive)
      .where(sql`is_active = 1`),
    check('timetables_name', isName(table.name)),
    check('timetables_term_start', isDate(table.termStart)),
    check('timetables_week_count', isBetween(table.weekCount, 1, MAX_WEEK_COUNT)),
    check('timetables_first_weekday', sql`${table.firstWeekday} IN (1, 6, 7)`),
  ],
);

/** The foreign key of a row that is deleted with its timetable. */
export function createTimetableIdColumn() {
  return text()
    .notNull()
    .references(() => timetables.id, { onDelete: 'cascade' });
}

export const periods = sqliteTable(
  'periods',
  {
    id: text().primaryKey(),
    timetableId: createTimetableIdColumn(),
    index: integer().notNull(),
    start: text().notNull(),
    durationMin: integer().notNull(),
    breakAfterMin: integer().notNull(),
  },
  (table) => [
    uniqueIndex('periods_timetable_index').on(table.timetableId, table.index),
    check('periods_index', isBetween(table.index, 1, MAX_ROW_COUNTS.periods)),
    check('periods_start', isTime(table.start)),
    check(
      'periods_duration',
      isBetween(table.durationMin, MIN_PERIOD_DURATION, MAX_PERIOD_DURATION),
    ),
    check('periods_break', isBetween(table.breakAfterMin, 0, MAX_BREAK_DURATION)),
  ],
);
