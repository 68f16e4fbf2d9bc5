import { addDays as addDaysToDate } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';

/** A calendar date, `YYYY-MM-DD`. String order is date order. */
export type IsoDate = string;
/** A wall-clock time, `HH:mm`. */
export type ClockTime = string;
/** A wall-clock date and time, `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;

/** Both ends are included. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

/** Part of one day, in wall-clock minutes from midnight. */
export interface TimeSpan {
  date: IsoDate;
  startMinute: number;
  endMinute: number;
}

export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const MILLISECONDS_PER_MINUTE = 60_000;

// A clock change can skip midnight but never noon.
const NOON = 720;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** The instant at which the phone's clock shows `minute` on `date`. */
export function toInstant(date: IsoDate, minute: number = NOON): Date {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return new Date(year, monthIndex, Number(date.slice(8, 10)), 0, minute);
}

export function toIsoDate(instant: Date): IsoDate {
  const month = padTwoDigits(instant.getMonth() + 1);
  return `${instant.getFullYear()}-${month}-${padTwoDigits(instant.getDate())}`;
}

export function getMinuteOfDay(instant: Date): number {
  return instant.getHours() * MINUTES_PER_HOUR + instant.getMinutes();
}

export function parseClockTime(time: ClockTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}

export function toClockTime(minute: number): ClockTime {
  const hours = Math.floor(minute / MINUTES_PER_HOUR);
  return `${padTwoDigits(hours)}:${padTwoDigits(minute % MINUTES_PER_HOUR)}`;
}

export function toLocalDateTime(instant: Date): LocalDateTime {
  return `${toIsoDate(instant)}T${toClockTime(getMinuteOfDay(instant))}`;
}

export function parseLocalDateTime(dateTime: LocalDateTime): { date: IsoDate; minute: number } {
  return { date: dateTime.slice(0, 10), minute: parseClockTime(dateTime.slice(11)) };
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDaysToDate(toInstant(date), dayCount));
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return differenceInCalendarDays(toInstant(end), toInstant(start));
}

/** 1 is Monday and 7 is Sunday. */
export function getWeekday(date: IsoDate): number {
  return getISODay(toInstant(date));
}

/** The seven weekdays in order, beginning with `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, offset) => ((firstWeekday - 1 + offset) % DAYS_PER_WEEK) + 1,
  );
}

/** The latest date on or before `date` that falls on `firstWeekday`. */
export function getWeekStart(date: IsoDate, firstWeekday: number): IsoDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

export function listDates({ start, end }: DateRange): IsoDate[] {
  const length = countDaysBetween(start, end) + 1;
  return Array.from({ length }, (_, offset) => addDays(start, offset));
}

export function isInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.start && date <= range.end;
}

export function getStartInstant(span: TimeSpan): Date {
  return toInstant(span.date, span.startMinute);
}

export function getEndInstant(span: TimeSpan): Date {
  return toInstant(span.date, span.endMinute);
}

export function compareTimeSpans(first: TimeSpan, second: TimeSpan): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return first.startMinute - second.startMinute || first.endMinute - second.endMinute;
}
