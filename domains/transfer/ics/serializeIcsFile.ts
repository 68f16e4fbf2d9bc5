import ICAL from 'ical.js';

import { groupBy, listIntegers } from '@/core/collections';
import { ALL_DATES, listOccurrences, type Occurrence } from '@/domains/schedule/occurrences';
import type { Schedule } from '@/domains/schedule/schema';

import { CALENDAR_NAME_PROPERTY, COURSE_PROPERTY, INSTRUCTOR_PROPERTY } from './properties';
import { formatWallTime, MINUTES_PER_WEEK, toWallTime, type WallTime } from './wallTime';

/** RFC 7265: a name, parameters, a value type and the values. */
type JCalProperty = [string, object, string, ...unknown[]];

function createText(name: string, text: string | null): JCalProperty[] {
  // A carriage return would end the line, and ical.js escapes only line feeds.
  return text === null ? [] : [[name, {}, 'text', text.replace(/\r\n?/g, '\n')]];
}

/** A floating time, since a class keeps its clock time in any zone and across a clock change. */
function createTime(name: string, time: WallTime): JCalProperty {
  return [name, {}, 'date-time', `${formatWallTime(time)}:00`];
}

/** A weekly rule from the first to the last of `starts`, less the weeks without a class. */
function createRecurrence(firstStart: WallTime, starts: readonly WallTime[]): JCalProperty[] {
  const count = ((starts.at(-1) ?? firstStart) - firstStart) / MINUTES_PER_WEEK + 1;
  if (count === 1) return [];
  const exclusions = listIntegers(0, count - 1)
    .map((weekOffset) => firstStart + weekOffset * MINUTES_PER_WEEK)
    .filter((start) => !starts.includes(start))
    .map((start) => createTime('exdate', start));
  return [['rrule', {}, 'recur', { freq: 'WEEKLY', count }], ...exclusions];
}

/** A session's unchanged classes form one event, and each other class is an event of its own. */
function getEventKey({ variant, session, key }: Occurrence): string {
  return variant === 'regular' && session ? session.id : key;
}

function createEvent(eventKey: string, occurrences: readonly Occurrence[], now: Date) {
  const [first] = occurrences;
  if (!first) throw new RangeError(`occurrences of eventKey "${eventKey}" is empty`);
  const { course, classroom, instructor, place } = first;
  const start = toWallTime(first.date, first.startMinute);
  const starts = occurrences.map(({ date, startMinute }) => toWallTime(date, startMinute));

  const properties: JCalProperty[] = [
    ...createText('uid', `${eventKey}@termbell`),
    ['dtstamp', {}, 'date-time', `${now.toISOString().slice(0, 19)}Z`],
    createTime('dtstart', start),
    createTime('dtend', toWallTime(first.date, first.endMinute)),
    ...createRecurrence(start, starts),
    ...createText('summary', course.name),
    ...createText('location', classroom),
    ...createText('description', instructor),
    ...createText(COURSE_PROPERTY, course.id),
    ...createText(INSTRUCTOR_PROPERTY, instructor),
  ];
  if (place) properties.push(['geo', {}, 'float', [place.lat, place.lng]]);
  return ['vevent', properties, []];
}

/** The classes that take place, with every change applied. Items are personal and stay out. */
export function serializeIcsFile(schedule: Schedule, now: Date): string {
  const occurrencesByEvent = groupBy(listOccurrences(schedule, ALL_DATES), getEventKey);
  const events = [...occurrencesByEvent].map(([eventKey, occurrences]) =>
    createEvent(eventKey, occurrences, now),
  );
  const properties = [
    ...createText('version', '2.0'),
    ...createText('prodid', '-//Termbell//Termbell//EN'),
    ...createText(CALENDAR_NAME_PROPERTY, schedule.timetable.name),
  ];
  return ICAL.stringify(['vcalendar', properties, events]);
}
