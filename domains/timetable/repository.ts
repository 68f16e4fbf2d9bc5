import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/core/database/open';
import type { Transaction } from '@/core/database/transaction';

import { timetables } from './model';
import type { Timetable } from './schema';

/** In order of creation. */
export function readTimetables(database: Database | Transaction): Timetable[] {
  return database
    .select()
    .from(timetables)
    .orderBy(sql`rowid`)
    .all();
}

export function setActiveTimetable(transaction: Transaction, id: string): void {
  transaction.update(timetables).set({ isActive: false }).run();
  transaction.update(timetables).set({ isActive: true }).where(eq(timetables.id, id)).run();
}

/** Activates the newest timetable when none is active. */
export function ensureActiveTimetable(transaction: Transaction): void {
  const stored = readTimetables(transaction);
  const newest = stored.at(-1);
  if (newest && !stored.some(({ isActive }) => isActive)) {
    setActiveTimetable(transaction, newest.id);
  }
}

/** Foreign keys delete everything that belongs to the timetable. */
export function deleteTimetableRow(transaction: Transaction, id: string): void {
  transaction.delete(timetables).where(eq(timetables.id, id)).run();
}
