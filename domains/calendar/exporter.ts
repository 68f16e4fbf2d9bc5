import type { Database } from '@/core/database/open';
import { toIsoDate } from '@/core/dates';
import type { Services } from '@/core/services';
import type { Schedule } from '@/domains/schedule/schema';
import type { ScheduleStore } from '@/domains/schedule/store';
import { PALETTES } from '@/tokens/colors';

import {
  CALENDAR_TITLE,
  type ExportedEvent,
  findExportedEvents,
  isExportCurrent,
  selectUnknownEvents,
} from './exportedEvents';
import { planEvents, toCalendarEvent } from './planEvents';
import { type CalendarLink, readLinks, replaceLinks } from './repository';

export type ExportState =
  | { status: 'denied' | 'unreadable' }
  | {
      status: 'notExported' | 'upToDate' | 'outOfDate';
      eventCount: number;
      /** Events of this term from a timetable that the phone does not know. */
      unknownEventCount: number;
    };

/** A failed run can stop part-way. Running again completes it. */
export type RunResult =
  { status: 'done'; eventCount: number } | { status: 'failed'; cause: unknown };

export type ProgressListener = (completedCount: number, totalCount: number) => void;

export interface ExportOptions {
  replacesUnknownEvents?: boolean;
  onProgress?: ProgressListener;
}

/** Calls run one after another, so that two exports never interleave. */
export interface CalendarExporter {
  /** Never prompts for the permission. */
  readState(schedule: Schedule): Promise<ExportState>;
  /** Deletes the timetable's events, if it has any, and writes one for each class. */
  exportEvents(schedule: Schedule, options?: ExportOptions): Promise<RunResult>;
  removeEvents(schedule: Schedule, onProgress?: ProgressListener): Promise<RunResult>;
}

const NOT_EXPORTED: ExportState = { status: 'notExported', eventCount: 0, unknownEventCount: 0 };

export function createCalendarExporter(
  {
    calendar,
    clock,
    getLocaleSettings,
  }: Pick<Services, 'calendar' | 'clock' | 'getLocaleSettings'>,
  database: Database,
  store: ScheduleStore,
): CalendarExporter {
  let queue: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(
    task: () => Promise<Result>,
    toFailure: (cause: unknown) => Result,
  ): Promise<Result> {
    const result = queue.then(task).catch(toFailure);
    queue = result;
    return result;
  }

  function enqueueRun(run: () => Promise<number>): Promise<RunResult> {
    return enqueue<RunResult>(
      async () => ({ status: 'done', eventCount: await run() }),
      (cause) => ({ status: 'failed', cause }),
    );
  }

  /** The links tell where events were written before the term or its sessions changed. */
  async function findEvents(schedule: Schedule) {
    const { id, termStart } = schedule.timetable;
    const linkDates = readLinks(database, id).map(({ occurrenceDate }) => occurrenceDate);
    const changeDates = schedule.changes.map(
      (change) => ('newDate' in change && change.newDate) || change.date,
    );
    const events = await findExportedEvents(calendar, [
      termStart,
      toIsoDate(clock.getNow()),
      ...linkDates,
      ...changeDates,
    ]);
    const knownIds = store.getState().timetables.map((timetable) => timetable.id);
    return {
      ownEvents: events.filter(({ timetableId }) => timetableId === id),
      unknownEvents: selectUnknownEvents(events, schedule, knownIds),
    };
  }

  async function readState(schedule: Schedule): Promise<ExportState> {
    const permission = await calendar.getPermission();
    if (permission !== 'granted')
      return permission === 'denied' ? { status: 'denied' } : NOT_EXPORTED;

    const { ownEvents, unknownEvents } = await findEvents(schedule);
    const counts = { eventCount: ownEvents.length, unknownEventCount: unknownEvents.length };
    if (ownEvents.length === 0) return { status: 'notExported', ...counts };
    return { status: isExportCurrent(schedule, ownEvents) ? 'upToDate' : 'outOfDate', ...counts };
  }

  async function deleteEvents(events: ExportedEvent[], onDeleted: (count: number) => void) {
    for (const [index, event] of events.entries()) {
      await calendar.deleteEvent(event.id);
      onDeleted(index + 1);
    }
  }

  async function exportEvents(
    schedule: Schedule,
    { replacesUnknownEvents, onProgress }: ExportOptions,
  ) {
    const timetableId = schedule.timetable.id;
    const { ownEvents, unknownEvents } = await findEvents(schedule);
    const oldEvents = replacesUnknownEvents ? [...ownEvents, ...unknownEvents] : ownEvents;
    const plannedEvents = planEvents(schedule);
    const totalCount = oldEvents.length + plannedEvents.length;
    await deleteEvents(oldEvents, (count) => onProgress?.(count, totalCount));

    const [existingId] = await calendar.findCalendarIds(CALENDAR_TITLE);
    const calendarId =
      existingId ?? (await calendar.createCalendar(CALENDAR_TITLE, PALETTES.light.accentFill));
    const { timeZone } = getLocaleSettings();
    const links: CalendarLink[] = [];
    try {
      for (const planned of plannedEvents) {
        const { session, key, scheduledDate } = planned.occurrence;
        const systemEventId = await calendar.createEvent(
          calendarId,
          toCalendarEvent(planned, timeZone),
        );
        links.push({
          timetableId,
          sessionId: session?.id ?? key,
          occurrenceDate: scheduledDate,
          systemEventId,
        });
        onProgress?.(oldEvents.length + links.length, totalCount);
      }
    } finally {
      replaceLinks(database, timetableId, links);
    }
    return links.length;
  }

  async function removeEvents(schedule: Schedule, onProgress?: ProgressListener) {
    const { ownEvents } = await findEvents(schedule);
    await deleteEvents(ownEvents, (count) => onProgress?.(count, ownEvents.length));
    replaceLinks(database, schedule.timetable.id, []);
    return ownEvents.length;
  }

  return {
    readState: (schedule) =>
      enqueue(
        () => readState(schedule),
        () => ({ status: 'unreadable' }),
      ),
    exportEvents: (schedule, options = {}) => enqueueRun(() => exportEvents(schedule, options)),
    removeEvents: (schedule, onProgress) => enqueueRun(() => removeEvents(schedule, onProgress)),
  };
}
