import { toIsoDate } from '@/core/dates';
import { MAX_NAME_LENGTH } from '@/core/limits';
import { findExceededLimit } from '@/domains/schedule/integrity';

import { InvalidFileError, type ParseResult, toParseResult } from '../parseResult';
import { createLimitProblem, PROBLEMS } from '../problems';
import { buildSchedule } from './buildSchedule';
import { readEventDetails, readText, shortenText } from './eventDetails';
import { expandEvents } from './instances';
import { type Remark, type RemarkKind, summarizeRemarks } from './notes';
import { parseCalendar } from './parseCalendar';
import { CALENDAR_NAME_PROPERTY } from './properties';
import { createZoneResolver } from './timeZones';
import { toWallTime } from './wallTime';

function listRemarks(kind: RemarkKind, subjects: Iterable<string>): Remark[] {
  return [...subjects].map((subject) => ({ kind, subject }));
}

function createNoEventsError(remarks: readonly Remark[]): InvalidFileError {
  const reasons = summarizeRemarks(remarks).map(({ message }) => message);
  const { title, message } = PROBLEMS.noEvents;
  return new InvalidFileError({ title, message: [...reasons, message].join(' ') });
}

/** Times become the phone's wall-clock times. `now` chooses the term of a longer calendar. */
export function parseIcsFile(bytes: Uint8Array, now: Date): ParseResult {
  return toParseResult(() => {
    const calendar = parseCalendar(bytes);
    const today = toWallTime(toIsoDate(now));
    const zones = createZoneResolver(calendar);
    const expanded = expandEvents(calendar.getAllSubcomponents('vevent'), zones, today);
    const tasks = calendar.getAllSubcomponents('vtodo').map((task) => readEventDetails(task).title);
    const omissions = [...expanded.remarks, ...listRemarks('task', tasks)];
    if (expanded.instances.length === 0) throw createNoEventsError(omissions);

    const name = readText(calendar, CALENDAR_NAME_PROPERTY);
    const shortName = name && shortenText(name, MAX_NAME_LENGTH);
    const { schedule, remarks } = buildSchedule(expanded.instances, shortName, today);
    const exceededLimit = findExceededLimit(schedule);
    if (exceededLimit) throw new InvalidFileError(createLimitProblem(exceededLimit));

    const notes = summarizeRemarks([
      ...omissions,
      ...remarks,
      ...listRemarks('unknownZone', zones.unknownZoneIds),
      ...listRemarks('shiftedZone', zones.shiftedZoneIds),
    ]);
    return { schedule, notes };
  });
}
