import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/core/database/open';
import { deleteRemovedRows, upsertChangedRows } from '@/core/database/rowChanges';
import type { Transaction } from '@/core/database/transaction';
import { courses, sessions } from '@/domains/course/model';
import { items } from '@/domains/item/model';
import { reminders } from '@/domains/reminder/model';
import { periods, timetables } from '@/domains/timetable/model';
import type { Timetable } from '@/domains/timetable/schema';

import { scheduleChanges } from './model';
import { EMPTY_SCHEDULE_ROWS, type Schedule, scheduleChangeSchema } from './schema';

/** Rows come in the order in which they were written. */
export function readSchedule(database: Database | Transaction, timetable: Timetable): Schedule {
  function readRows<Table extends SQLiteTable & { timetableId: SQLiteColumn }>(table: Table) {
    const query = database.select().from<SQLiteTable>(table);
    const rows = query
      .where(eq(table.timetableId, timetable.id))
      .orderBy(sql`rowid`)
      .all();
    return rows as Table['$inferSelect'][];
  }

  return {
    timetable,
    periods: readRows(periods).sort((first, second) => first.index - second.index),
    courses: readRows(courses),
    sessions: database
      .select(getTableColumns(sessions))
      .from(sessions)
      .innerJoin(courses, eq(courses.id, sessions.courseId))
      .where(eq(courses.timetableId, timetable.id))
      .orderBy(sql`${sessions}.rowid`)
      .all(),
    reminders: readRows(reminders),
    items: readRows(items),
    changes: readRows(scheduleChanges).map((row) => scheduleChangeSchema.parse(row)),
  };
}

/** Writes the difference between the stored schedule, or null for a new one, and `next`. */
export function writeSchedule(
  transaction: Transaction,
  stored: Schedule | null,
  next: Schedule,
): void {
  const previous = stored ?? EMPTY_SCHEDULE_ROWS;

  // Parents are written before their children and deleted after them, so that a row that moves
  // to another parent is never lost to a cascade.
  upsertChangedRows(transaction, timetables, stored ? [stored.timetable] : [], [next.timetable]);
  upsertChangedRows(transaction, courses, previous.courses, next.courses);
  upsertChangedRows(transaction, sessions, previous.sessions, next.sessions);
  upsertChangedRows(transaction, reminders, previous.reminders, next.reminders);
  upsertChangedRows(transaction, items, previous.items, next.items);

  deleteRemovedRows(transaction, scheduleChanges, previous.changes, next.changes);
  upsertChangedRows(transaction, scheduleChanges, previous.changes, next.changes);

  deleteRemovedRows(transaction, items, previous.items, next.items);
  deleteRemovedRows(transaction, reminders, previous.reminders, next.reminders);
  deleteRemovedRows(transaction, sessions, previous.sessions, next.sessions);
  deleteRemovedRows(transaction, courses, previous.courses, next.courses);

  // Renumbering periods row by row would violate their unique index, so all are rewritten.
  if (previous.periods !== next.periods) {
    deleteRemovedRows(transaction, periods, previous.periods, []);
    upsertChangedRows(transaction, periods, [], next.periods);
  }
}
