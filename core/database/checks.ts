import { type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { MAX_NAME_LENGTH } from '@/core/limits';

// Conditions for CHECK constraints, which cannot take bound parameters.

export function isBetween(value: SQLiteColumn | SQL, min: number, max: number): SQL {
  return sql`${value} BETWEEN ${sql.raw(String(min))} AND ${sql.raw(String(max))}`;
}

export function isName(column: SQLiteColumn): SQL {
  return isBetween(sql`length(${column})`, 1, MAX_NAME_LENGTH);
}

export function isDate(column: SQLiteColumn): SQL {
  return sql`${column} IS date(${column})`;
}

export function isTime(column: SQLiteColumn): SQL {
  return sql`${column} GLOB '[0-2][0-9]:[0-5][0-9]'`;
}

/** True when both columns are null, or when `end` is after `start`. */
export function isOptionalInterval(start: SQLiteColumn, end: SQLiteColumn): SQL {
  return sql`(${start} IS NULL) = (${end} IS NULL) AND ${end} > ${start}`;
}

/** True when both columns are null, or when they hold a point on the globe. */
export function isOptionalPoint(lat: SQLiteColumn, lng: SQLiteColumn): SQL {
  return sql`(${lat} IS NULL) = (${lng} IS NULL) AND abs(${lat}) <= 90 AND abs(${lng}) <= 180`;
}
