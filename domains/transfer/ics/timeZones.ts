import ICAL from 'ical.js';

import { MILLISECONDS_PER_MINUTE } from '@/core/dates';

import { formatWallTime, type WallTime } from './wallTime';

/** Converts a reading of one zone's clock to the reading of the phone's clock at that instant. */
export type ZoneConverter = (wallTime: WallTime) => WallTime;

/** The minutes by which a zone's clock is ahead of UTC when it shows `wallTime`. */
type OffsetGetter = (wallTime: WallTime) => number;

export const convertFloating: ZoneConverter = (wallTime) => wallTime;

export const convertUtc: ZoneConverter = (wallTime) =>
  wallTime - new Date(wallTime * MILLISECONDS_PER_MINUTE).getTimezoneOffset();

export function toIcalTime(wallTime: WallTime): ICAL.Time {
  return ICAL.Time.fromDateTimeString(`${formatWallTime(wallTime)}:00`);
}

function createZoneFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    // `timeZone` is not an IANA name.
    return null;
  }
}

function findIanaOffsetGetter(zoneId: string): OffsetGetter | null {
  const format = createZoneFormat(zoneId);
  if (!format) return null;

  const getOffsetAt = (utcTime: WallTime) => {
    const numbers = format.format(utcTime * MILLISECONDS_PER_MINUTE).split(/\D+/);
    const [month = 1, day, year = 0, hour = 0, minute] = numbers.map(Number);
    // Some engines write midnight as hour 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute) / MILLISECONDS_PER_MINUTE - utcTime;
  };
  // The first offset may be from the other side of a clock change, and the second corrects it.
  return (wallTime) => getOffsetAt(wallTime - getOffsetAt(wallTime));
}

function findDefinedOffsetGetter(zoneId: string, calendar: ICAL.Component): OffsetGetter | null {
  const definition = calendar
    .getAllSubcomponents('vtimezone')
    .find((candidate) => candidate.getFirstPropertyValue('tzid') === zoneId);
  const observances = definition?.getAllSubcomponents() ?? [];
  // ical.js expands a zone's rules without a bound, which is quick only for yearly ones.
  const isYearly = observances.every((observance) => {
    const rule = observance.getFirstPropertyValue('rrule');
    return !(rule instanceof ICAL.Recur) || rule.freq === 'YEARLY';
  });
  if (!definition || observances.length === 0 || !isYearly) return null;

  const zone = new ICAL.Timezone(definition);
  return (wallTime) => zone.utcOffset(toIcalTime(wallTime)) / 60;
}

export type ZoneResolver = ReturnType<typeof createZoneResolver>;

/**
 * Resolves a TZID as an IANA name, or else by the calendar's VTIMEZONE, as Windows names need. The
 * name comes first because exporters often write a VTIMEZONE that lacks the clock changes.
 */
export function createZoneResolver(calendar: ICAL.Component) {
  const converters = new Map<string, ZoneConverter>();
  const unknownZoneIds = new Set<string>();
  const shiftedZoneIds = new Set<string>();

  function createConverter(zoneId: string): ZoneConverter {
    const getOffset = findIanaOffsetGetter(zoneId) ?? findDefinedOffsetGetter(zoneId, calendar);
    if (!getOffset) {
      unknownZoneIds.add(zoneId);
      return convertFloating;
    }
    const phoneTimes = new Map<WallTime, WallTime>();
    return (wallTime) => {
      const phoneTime = phoneTimes.get(wallTime) ?? convertUtc(wallTime - getOffset(wallTime));
      phoneTimes.set(wallTime, phoneTime);
      if (phoneTime !== wallTime) shiftedZoneIds.add(zoneId);
      return phoneTime;
    };
  }

  function getConverter(zoneId: string): ZoneConverter {
    const converter = converters.get(zoneId) ?? createConverter(zoneId);
    converters.set(zoneId, converter);
    return converter;
  }

  return { getConverter, unknownZoneIds, shiftedZoneIds };
}
