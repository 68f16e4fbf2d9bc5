import type ICAL from 'ical.js';

import { MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY } from '@/core/dates';

import { type EventTime, parseEventTime, toPhoneTime } from './eventTimes';
import { toIcalTime } from './timeZones';
import { getWallWeekday, MINUTES_PER_WEEK, type WallTime } from './wallTime';

const MAX_INTERVAL = 366;
const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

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

/** Whether the rule only repeats its start every so many weeks, as nearly every class's does. */
function isPlainWeekly(rule: ICAL.Recur, start: WallTime): boolean {
  const ownWeekday = WEEKDAY_CODES[getWallWeekday(start) - 1];
  const values = Object.values(rule.parts).flat();
  return rule.freq === 'WEEKLY' && values.every((value) => value === ownWeekday);
}

/** ical.js steps through every day, which takes longer than all the rest of an import. */
function* iteratePlainWeekly(rule: ICAL.Recur, start: WallTime, horizon: WallTime) {
  const step = rule.interval * MINUTES_PER_WEEK;
  const last = rule.count ? Math.min(horizon, start + (rule.count - 1) * step) : horizon;
  for (let wallTime = start; wallTime <= last; wallTime += step) yield wallTime;
}

function* iterateWithLibrary(rule: ICAL.Recur, start: WallTime, horizon: WallTime) {
  const boundedRule = rule.clone();
  boundedRule.until = toIcalTime(horizon);
  const iterator = boundedRule.iterator(toIcalTime(start));
  // The library's types omit the null that ends the iteration.
  const getNext = (): ICAL.Time | null => iterator.next();

  for (let next = getNext(); next; next = getNext()) {
    const { year, month, day, hour, minute } = next;
    yield Date.UTC(year, month - 1, day, hour, minute) / MILLISECONDS_PER_MINUTE;
  }
}

/** Yields the starts that a supported `rule` gives, up to `horizon`. */
export function* iterateRule(
  rule: ICAL.Recur,
  start: EventTime,
  horizon: WallTime,
): Generator<EventTime> {
  // A rule runs on its event's own clock. ical.js knows too few zones to compare that with UNTIL.
  const isWithinUntil = createUntilCheck(rule, start);
  const iterate = isPlainWeekly(rule, start.wallTime) ? iteratePlainWeekly : iterateWithLibrary;
  for (const wallTime of iterate(rule, start.wallTime, horizon)) {
    const time = { ...start, wallTime };
    if (!isWithinUntil(time)) return;
    yield time;
  }
}
