import {
  addDays,
  countDaysBetween,
  type IsoDate,
  type LocalDateTime,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  parseLocalDateTime,
  toClockTime,
} from '@/core/dates';

import type { Item } from './schema';

export type ItemTiming = Pick<Item, 'start' | 'end'>;

/** When an all-day reminder notifies, and when an item starts if no time was given. */
export const MORNING_MINUTE = 9 * MINUTES_PER_HOUR;

/** A `minute` outside one day carries into the date. */
export function joinDateTime(date: IsoDate, minute: number): LocalDateTime {
  const dayCount = Math.floor(minute / MINUTES_PER_DAY);
  return `${addDays(date, dayCount)}T${toClockTime(minute - dayCount * MINUTES_PER_DAY)}`;
}

export function isAllDay({ start, end }: ItemTiming): boolean {
  return end !== null && start.endsWith('T00:00') && end.endsWith('T00:00');
}

/** The last date that the item covers. An end at midnight belongs to the day before. */
export function getLastDate({ start, end }: ItemTiming): IsoDate {
  const { date, minute } = parseLocalDateTime(end ?? start);
  return end !== null && minute === 0 ? addDays(date, -1) : date;
}

export function createAllDayTiming(firstDate: IsoDate, lastDate: IsoDate): ItemTiming {
  return { start: joinDateTime(firstDate, 0), end: joinDateTime(lastDate, MINUTES_PER_DAY) };
}

export function getDefaultEnd(start: LocalDateTime): LocalDateTime {
  const { date, minute } = parseLocalDateTime(start);
  return joinDateTime(date, minute + MINUTES_PER_HOUR);
}

/** An event lasts an hour, and a reminder has no end. */
export function createDefaultTiming(
  kind: Item['kind'],
  date: IsoDate,
  minute = MORNING_MINUTE,
): ItemTiming {
  const start = joinDateTime(date, minute);
  return { start, end: kind === 'event' ? getDefaultEnd(start) : null };
}

/** Moves the end with the start, so that the wall-clock length stays. */
export function moveStart(timing: ItemTiming, date: IsoDate, minute: number): ItemTiming {
  const start = joinDateTime(date, minute);
  if (timing.end === null) return { start, end: null };
  const previousStart = parseLocalDateTime(timing.start);
  const previousEnd = parseLocalDateTime(timing.end);
  const dayCount = countDaysBetween(previousStart.date, previousEnd.date);
  const minuteCount = dayCount * MINUTES_PER_DAY + previousEnd.minute - previousStart.minute;
  return { start, end: joinDateTime(date, minute + minuteCount) };
}
