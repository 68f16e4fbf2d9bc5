import ICAL from 'ical.js';

import { MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY } from '@/core/dates';

import { type EventTime, parseEventTime, toPhoneTime } from './eventTimes';
import { toIcalTime } from './timeZones';
import type { WallTime } from './wallTime';

const MAX_INTERVAL = 366;

// ical.js loops for ever on a rule that no date satisfies, such as daily on 30 February. It ends
// on every rule that has only these parts.
const SUPPORTED_PARTS: Partial<Record<string, string[]>> = {
  DAILY: ['BYDAY', 'BYHOUR', 'BYMINUTE', 'BYSECOND'],
  WEEKLY: ['BYDAY', 'BYHOUR', 'BYMINUTE', 'BYSECOND'],
  MONTHLY: ['BYDAY', 'BYMONTHDAY', 'BYSETPOS'],
  YEARLY: ['BYDAY', 'BYMONTH', 'BYMONTHDAY'],
};

export function isWeeklyOrDaily({ freq }: ICAL.Recur): boolean {
  return freq === 'WEEKLY' || freq === 'DAILY';
}

export function isSupportedRule(rule: ICAL.Recur): boolean {
  const supportedParts = SUPPORTED_PARTS[rule.freq];
  if (!supportedParts || rule.interval > MAX_INTERVAL) return false;
  if (!Object.keys(rule.parts).every((part) => supportedParts.includes(part))) return false;

  const weekdays = rule.parts.BYDAY;
  if (!weekdays || !isWeeklyOrDaily(rule)) return true;
  const staysOnOneWeekday = rule.freq === 'DAILY' && rule.interval % 7 === 0;
  return !staysOnOneWeekday && weekdays.every((weekday) => /^[A-Z]{2}$/.test(weekday));
}

function createUntilCheck(rule: ICAL.Recur, start: EventTime): (time: EventTime) => boolean {
  if (!rule.until) return () => true;
  const until = parseEventTime(rule.until.toString(), null);
  if (until.isDate) return ({ wallTime }) => wallTime < until.wallTime + MINUTES_PER_DAY;
  const lastPhoneTime = toPhoneTime(until, start);
  return (time) => toPhoneTime(time) <= lastPhoneTime;
}

/** Yields the starts that a supported `rule` gives, up to `horizon`. */
export function* iterateRule(
  rule: ICAL.Recur,
  start: EventTime,
  horizon: WallTime,
): Generator<EventTime> {
  // ical.js expands on the event's own clock. It knows too few zones to compare with UNTIL.
  const isWithinUntil = createUntilCheck(rule, start);
  const boundedRule = rule.clone();
  boundedRule.until = toIcalTime(horizon);
  const iterator = boundedRule.iterator(toIcalTime(start.wallTime));

  for (let next = iterator.next(); next; next = iterator.next()) {
    const { year, month, day, hour, minute } = next;
    const wallTime = Date.UTC(year, month - 1, day, hour, minute) / MILLISECONDS_PER_MINUTE;
    const time = { ...start, wallTime };
    if (!isWithinUntil(time)) return;
    yield time;
  }
}
