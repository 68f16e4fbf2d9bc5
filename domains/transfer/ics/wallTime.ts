import {
  DAYS_PER_WEEK,
  type IsoDate,
  type LocalDateTime,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
} from '@/core/dates';
import { isoDateSchema } from '@/core/fieldSchemas';

/** A clock reading as minutes since 1970-01-01T00:00 on that clock. Every day has 1,440 of them. */
export type WallTime = number;

export const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;

/** NaN unless `dateTime` is a date and time that exists. */
export function parseWallTime(dateTime: LocalDateTime): WallTime {
  const wallTime = Date.parse(`${dateTime}:00Z`) / MILLISECONDS_PER_MINUTE;
  // Date.parse accepts 30 February as a day in March.
  const date = dateTime.slice(0, 10);
  return date.slice(8) > '28' && !isoDateSchema.safeParse(date).success ? NaN : wallTime;
}

export function formatWallTime(wallTime: WallTime): LocalDateTime {
  return new Date(wallTime * MILLISECONDS_PER_MINUTE).toISOString().slice(0, 16);
}

export function toWallTime(date: IsoDate, minute = 0): WallTime {
  return parseWallTime(`${date}T00:00`) + minute;
}

export function getWallDate(wallTime: WallTime): IsoDate {
  return formatWallTime(wallTime).slice(0, 10);
}

export function getWallMinute(wallTime: WallTime): number {
  return wallTime % MINUTES_PER_DAY;
}

/** Days since 1970-01-01. */
export function getDayNumber(wallTime: WallTime): number {
  return Math.floor(wallTime / MINUTES_PER_DAY);
}

/** 1 is Monday and 7 is Sunday. */
export function getWallWeekday(wallTime: WallTime): number {
  return new Date(wallTime * MILLISECONDS_PER_MINUTE).getUTCDay() || 7;
}
