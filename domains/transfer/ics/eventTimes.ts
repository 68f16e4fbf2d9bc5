import ICAL from 'ical.js';

import { MINUTES_PER_DAY } from '@/core/dates';

import { listRawValues } from './eventDetails';
import { convertFloating, convertUtc, type ZoneConverter, type ZoneResolver } from './timeZones';
import { getDayNumber, getWallMinute, parseWallTime, type WallTime } from './wallTime';

/** A DATE or DATE-TIME value, on the clock of its own zone. */
export interface EventTime {
  wallTime: WallTime;
  isDate: boolean;
  /** Null for a floating time and for a date. */
  convert: ZoneConverter | null;
}

// A date that lacks VALUE=DATE reaches here as "2026-09-07T::", and is read as a date.
const TIME_PATTERN = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d)|$|T::$)/;

/** Throws if `value` is not a date or a time that exists. */
export function parseEventTime(value: unknown, convert: ZoneConverter | null): EventTime {
  const text = String(value);
  const [, date, time] = TIME_PATTERN.exec(text) ?? [];
  const wallTime = parseWallTime(`${date ?? ''}T${time ?? '00:00'}`);
  if (Number.isNaN(wallTime)) throw new RangeError(`value "${text}" is not a date or a time`);
  if (!time) return { wallTime, isDate: true, convert: null };
  return { wallTime, isDate: false, convert: text.endsWith('Z') ? convertUtc : convert };
}

export function readEventTimes(
  event: ICAL.Component,
  name: string,
  zones: ZoneResolver,
): EventTime[] {
  return event.getAllProperties(name).flatMap((property) => {
    const zoneId: unknown = property.getParameter('tzid');
    const convert = typeof zoneId === 'string' ? zones.getConverter(zoneId) : null;
    return listRawValues(property)
      .filter((value) => !/^(--T::)?$/.test(String(value)))
      .map((value) => parseEventTime(value, convert));
  });
}

/** A floating `time` is in the zone of `start`, the DTSTART of its event. */
export function toPhoneTime(time: EventTime, start = time): WallTime {
  if (time.isDate) return time.wallTime;
  return (time.convert ?? start.convert ?? convertFloating)(time.wallTime);
}

/** In minutes, and 0 for an event without a valid end. */
export function readDuration(event: ICAL.Component, start: EventTime, zones: ZoneResolver): number {
  const [end] = readEventTimes(event, 'dtend', zones);
  const duration = event.getFirstPropertyValue('duration');
  const minDuration = start.isDate ? MINUTES_PER_DAY : 0;
  if (end) return Math.max(minDuration, toPhoneTime(end, start) - toPhoneTime(start));
  if (!(duration instanceof ICAL.Duration)) return minDuration;
  return Math.max(minDuration, Math.round(duration.toSeconds() / 60));
}

/** Gives a `time` that is a date the clock time and the zone of `start`. */
export function fillClockTime(time: EventTime, start: EventTime): EventTime {
  return time.isDate ? { ...start, wallTime: time.wallTime + getWallMinute(start.wallTime) } : time;
}

/**
 * Whether an instance is one of `times`. A date stands for the instance on that day, and so does
 * midnight on the clock of `start`, which is how some exporters write a date.
 */
export function createTimeMatcher(times: readonly EventTime[], start: EventTime) {
  const isMidnight = ({ wallTime, convert }: EventTime) =>
    getWallMinute(wallTime) === 0 && (convert === null || convert === start.convert);
  const isWholeDay = (time: EventTime) => start.isDate || isMidnight(time);
  const days = new Set(times.filter(isWholeDay).map(({ wallTime }) => getDayNumber(wallTime)));
  const phoneTimes = new Set(times.map((time) => toPhoneTime(time, start)));
  return (instance: EventTime) =>
    days.has(getDayNumber(instance.wallTime)) || phoneTimes.has(toPhoneTime(instance, start));
}
