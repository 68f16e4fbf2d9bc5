import { sql } from 'drizzle-orm';
import { check, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { isBetween, isName, isOptionalInterval, isOptionalPoint } from '@/core/database/checks';
import { DAYS_PER_WEEK } from '@/core/dates';
import { MAX_ROW_COUNTS } from '@/core/limits';
import { createTimetableIdColumn } from '@/domains/timetable/model';

import type { CourseIconName } from './iconNames';

export const courses = sqliteTable(
  'courses',
  {
    id: text().primaryKey(),
    timetableId: createTimetableIdColumn(),
    name: text().notNull(),
    abbreviatedName: text(),
    instructor: text(),
    classroom: text(),
    note: text(),
    color: text().notNull(),
    icon: text().$type<CourseIconName>().notNull(),
    lat: real(),
    lng: real(),
    placeName: text(),
  },
  (table) => [
    index('courses_timetable').on(table.timetableId),
    check('courses_name', isName(table.name)),
    check('courses_color', sql`${table.color} LIKE '#______'`),
    check('courses_location', isOptionalPoint(table.lat, table.lng)),
  ],
);

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    courseId: text()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    weekday: integer().notNull(),
    startPeriod: integer().notNull(),
    periodCount: integer().notNull(),
    weeks: text({ mode: 'json' }).$type<number[]>().notNull(),
    customStart: text(),
    customEnd: text(),
    classroom: text(),
    instructor: text(),
    lat: real(),
    lng: real(),
    placeName: text(),
  },
  (table) => [
    index('sessions_course').on(table.courseId),
    check('sessions_weekday', isBetween(table.weekday, 1, DAYS_PER_WEEK)),
    check('sessions_start_period', isBetween(table.startPeriod, 1, MAX_ROW_COUNTS.periods)),
    check('sessions_period_count', isBetween(table.periodCount, 1, MAX_ROW_COUNTS.periods)),
    check('sessions_weeks', sql`json_array_length(${table.weeks}) > 0`),
    check('sessions_custom_times', isOptionalInterval(table.customStart, table.customEnd)),
    check('sessions_location', isOptionalPoint(table.lat, table.lng)),
  ],
);
