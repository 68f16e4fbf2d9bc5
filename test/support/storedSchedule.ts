import { openDatabase } from '@/core/database/open';
import { createScheduleStore } from '@/domains/schedule/store';

/** The active timetable as the database holds it. */
export async function readStoredSchedule(app) {
  return createScheduleStore(await openDatabase(app.sqliteClient)).getState().schedule;
}
