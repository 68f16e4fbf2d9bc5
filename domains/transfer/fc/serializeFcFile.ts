import type { Schedule } from '@/domains/schedule/schema';

import { FC_FORMAT, FC_VERSION } from './envelope';

/** A shared file leaves out the items, which are personal. */
export function serializeFcFile(schedule: Schedule, purpose: 'share' | 'backup'): string {
  const { timetable, periods, courses, sessions, reminders, changes, items } = schedule;
  return JSON.stringify({
    format: FC_FORMAT,
    version: FC_VERSION,
    timetable,
    periods,
    courses,
    sessions,
    reminders,
    changes: changes.length > 0 ? changes : undefined,
    items: purpose === 'backup' ? items : undefined,
  });
}
