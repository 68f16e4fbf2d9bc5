import { eq } from 'drizzle-orm';

import type { Database } from '@/core/database/open';
import { splitIntoBatches } from '@/core/database/rowChanges';
import { runTransaction } from '@/core/database/transaction';

import { calendarLinks } from './model';

export type CalendarLink = typeof calendarLinks.$inferSelect;

export function readLinks(database: Database, timetableId: string): CalendarLink[] {
  return database
    .select()
    .from(calendarLinks)
    .where(eq(calendarLinks.timetableId, timetableId))
    .all();
}

export function replaceLinks(
  database: Database,
  timetableId: string,
  links: readonly CalendarLink[],
): void {
  runTransaction(database, (transaction) => {
    transaction.delete(calendarLinks).where(eq(calendarLinks.timetableId, timetableId)).run();
    for (const batch of splitIntoBatches(links))
      transaction.insert(calendarLinks).values(batch).run();
  });
}
