import { getWeekStart, toIsoDate } from '@/core/dates';
import { EMPTY_SCHEDULE_ROWS, type Schedule } from '@/domains/schedule/schema';

import { suggestTimetableName } from './names';
import type { Timetable } from './schema';

const DEFAULT_WEEK_COUNT = 16;
const MONDAY = 1;

/** A schedule without rows whose week 1 is the week of `now`, so that a new course shows at once. */
export function createSchedule(id: string, now: Date, existing: readonly Timetable[]): Schedule {
  const today = toIsoDate(now);
  return {
    ...EMPTY_SCHEDULE_ROWS,
    timetable: {
      id,
      name: suggestTimetableName(today, existing),
      termStart: getWeekStart(today, MONDAY),
      weekCount: DEFAULT_WEEK_COUNT,
      firstWeekday: MONDAY,
      isActive: false,
      createdAt: now.toISOString(),
    },
  };
}
