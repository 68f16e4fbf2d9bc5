import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { isDate, isOptionalInterval } from '@/core/database/checks';
import { courses, sessions } from '@/domains/course/model';
import { createTimetableIdColumn } from '@/domains/timetable/model';

import type { ScheduleChange } from './schema';

/** Holds every kind of `ScheduleChange`. The columns that a kind lacks are null. */
export const scheduleChanges = sqliteTable(
  'schedule_changes',
  {
    id: text().primaryKey(),
    timetableId: createTimetableIdColumn(),
    kind: text().$type<ScheduleChange['kind']>().notNull(),
    date: text().notNull(),
    name: text(),
    endDate: text(),
    skipsWeeks: integer({ mode: 'boolean' }),
    sourceDate: text(),
    sessionId: text().references(() => sessions.id, { onDelete: 'cascade' }),
    courseId: text().references(() => courses.id, { onDelete: 'cascade' }),
    newDate: text(),
    start: text(),
    end: text(),
    classroom: text(),
  },
  (table) => [
    index('schedule_changes_timetable').on(table.timetableId),
    index('schedule_changes_course').on(table.courseId),
    uniqueIndex('schedule_changes_one_per_class').on(table.sessionId, table.date),
    uniqueIndex('schedule_changes_one_make_up_per_date')
      .on(table.timetableId, table.date)
      .where(sql`kind = 'makeUpDay'`),
    check('schedule_changes_date', isDate(table.date)),
    check('schedule_changes_end_date', sql`${table.endDate} >= ${table.date}`),
    check('schedule_changes_times', isOptionalInterval(table.start, table.end)),
    check(
      'schedule_changes_kind',
      sql`CASE ${table.kind}
        WHEN 'daysOff' THEN ${table.name} IS NOT NULL AND ${table.endDate} IS NOT NULL
        WHEN 'makeUpDay' THEN ${table.sourceDate} IS NOT NULL
        WHEN 'cancellation' THEN ${table.sessionId} IS NOT NULL
        WHEN 'adjustment' THEN ${table.sessionId} IS NOT NULL
        WHEN 'extraClass' THEN ${table.courseId} IS NOT NULL AND ${table.start} IS NOT NULL
        ELSE 0 END`,
    ),
  ],
);
