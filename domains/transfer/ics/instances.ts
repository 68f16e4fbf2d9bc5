import ICAL from 'ical.js';

import { groupBy } from '@/core/collections';
import { MINUTES_PER_DAY } from '@/core/dates';

import { InvalidFileError } from '../parseResult';
import { createLimitProblem } from '../problems';
import { isTimingLine } from './contentLines';
import { type EventDetails, readEventDetails, readText } from './eventDetails';
import {
  createTimeMatcher,
  type EventTime,
  fillClockTime,
  readDuration,
  readEventTimes,
  toPhoneTime,
} from './eventTimes';
import type { Remark, RemarkKind } from './notes';
import { MALFORMED_LINE_PROPERTY } from './properties';
import { isSupportedRule, isWeeklyOrDaily, iterateRule } from './recurrence';
import type { ZoneResolver } from './timeZones';
import { toWallTime, type WallTime } from './wallTime';

/** One date of an event, on the phone's clock. */
export interface Instance {
  details: EventDetails;
  start: WallTime;
  end: WallTime;
  isAllDay: boolean;
  /** Null for an event without a rule. `weekly` includes daily. */
  repetition: 'weekly' | 'other' | null;
  /** The start that its series gave it, if RECURRENCE-ID has replaced that instance. */
  originalStart: WallTime | null;
}

const MAX_INSTANCE_COUNT = 100_000;
/** How far past its start, or past today if that is later, a rule is expanded. */
const HORIZON_MINUTES = 2 * 366 * MINUTES_PER_DAY;
const FIRST_TIME = toWallTime('1971-01-01');
const LAST_TIME = toWallTime('2198-12-31');

const TOO_MANY_INSTANCES = createLimitProblem(
  `A calendar can have at most ${MAX_INSTANCE_COUNT.toLocaleString('en')} dates. Export one term, then try again.`,
);

function isOverride(event: ICAL.Component): boolean {
  return event.hasProperty('recurrence-id');
}

function listRules(event: ICAL.Component): ICAL.Recur[] {
  return event
    .getAllProperties('rrule')
    .map((property) => property.getFirstValue())
    .filter((rule) => rule instanceof ICAL.Recur);
}

function listMalformedLines(event: ICAL.Component): string[] {
  return event
    .getAllProperties(MALFORMED_LINE_PROPERTY)
    .map((property) => String(property.getFirstValue()));
}

function getRepetition(rules: readonly ICAL.Recur[]): Instance['repetition'] {
  if (rules.length === 0) return null;
  return rules.some(isWeeklyOrDaily) ? 'weekly' : 'other';
}

/** Expands each VEVENT. An event that gives no instance gives a remark that says why. */
export function expandEvents(events: ICAL.Component[], zones: ZoneResolver, today: WallTime) {
  const getUid = (event: ICAL.Component) => readText(event, 'uid');
  const overridesByUid = groupBy(events.filter(isOverride), getUid);
  const seriesByUid = groupBy(
    events.filter((event) => !isOverride(event)),
    getUid,
  );
  const remarks: Remark[] = [];
  let startCount = 0;

  function listStarts(event: ICAL.Component, start: EventTime, rules: ICAL.Recur[]): EventTime[] {
    const starts = [
      ...(rules.length === 0 ? [start] : []),
      ...readEventTimes(event, 'rdate', zones).map((time) => fillClockTime(time, start)),
    ];
    const horizon = Math.max(today, start.wallTime) + HORIZON_MINUTES;
    startCount += starts.length;
    for (const rule of rules) {
      for (const time of iterateRule(rule, start, horizon)) {
        starts.push(time);
        startCount += 1;
        if (startCount > MAX_INSTANCE_COUNT) break;
      }
    }
    if (startCount > MAX_INSTANCE_COUNT) throw new InvalidFileError(TOO_MANY_INSTANCES);
    return starts;
  }

  function listExceptions(event: ICAL.Component, uid: string | null): EventTime[] {
    const overrides = uid === null || isOverride(event) ? [] : (overridesByUid.get(uid) ?? []);
    return [
      ...readEventTimes(event, 'exdate', zones),
      ...overrides.flatMap((override) => readEventTimes(override, 'recurrence-id', zones)),
    ];
  }

  function expandEvent(event: ICAL.Component, details: EventDetails): Instance[] | RemarkKind {
    if (details.isCancelled) return 'cancelled';
    const [start] = readEventTimes(event, 'dtstart', zones);
    if (!start || listMalformedLines(event).some(isTimingLine)) return 'unreadable';
    const [original] = readEventTimes(event, 'recurrence-id', zones);
    // Some exporters copy the rule of the series into an event that replaces one instance.
    const rules = original ? [] : listRules(event);
    if (!rules.every(isSupportedRule) || event.hasProperty('exrule')) return 'unsupportedRule';
    const duration = readDuration(event, start, zones);
    if (start.wallTime < FIRST_TIME || start.wallTime + duration > LAST_TIME) return 'unreadable';

    const starts = listStarts(event, start, rules);
    if (starts.length === 0) return 'noDates';
    const isException = createTimeMatcher(listExceptions(event, details.uid), start);
    const repetition = getRepetition(rules);
    return starts
      .filter((time) => !isException(time))
      .map((time) => toPhoneTime(time, start))
      .filter((phoneTime) => phoneTime >= FIRST_TIME && phoneTime + duration <= LAST_TIME)
      .map((phoneTime) => ({
        details,
        start: phoneTime,
        end: phoneTime + duration,
        isAllDay: start.isDate,
        repetition,
        originalStart: original ? toPhoneTime(original, start) : null,
      }));
  }

  function tryExpandEvent(event: ICAL.Component, details: EventDetails): Instance[] | RemarkKind {
    try {
      return expandEvent(event, details);
    } catch (error) {
      if (error instanceof InvalidFileError) throw error;
      // ical.js throws a plain Error when it first reads a malformed value.
      return 'unreadable';
    }
  }

  const instances = events.flatMap((event) => {
    const series = isOverride(event) ? seriesByUid.get(getUid(event))?.[0] : undefined;
    const details = readEventDetails(event, series);
    const result = tryExpandEvent(event, details);
    const addRemark = (kind: RemarkKind) => remarks.push({ kind, subject: details.title });
    if (typeof result === 'string') addRemark(result);
    else if (event.hasProperty(MALFORMED_LINE_PROPERTY)) addRemark('malformedLine');
    if (details.isTextShortened) addRemark('shortened');
    if (event.getFirstProperty('recurrence-id')?.getParameter('range')) addRemark('rangeIgnored');
    return typeof result === 'string' ? [] : result;
  });
  return { instances, remarks };
}
