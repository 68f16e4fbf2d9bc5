import { z } from 'zod';

import { addDays, DAYS_PER_WEEK, getWeekStart } from '@/core/dates';
import type { Session } from '@/domains/course/schema';
import { findWeekPattern, listPatternWeeks } from '@/domains/course/weeks';
import type { DaysOff, Schedule } from '@/domains/schedule/schema';

import { FIRST_WEEKDAYS, timetableSchema } from './schema';

const PRE_TERM_NAME = 'Before term';

/**
 * What the student enters about a term. With `isRealigned`, the stored term starts on the first
 * weekday before `termStart`, and the days in between are days off.
 */
export const termSettingsSchema = timetableSchema
  .pick({ name: true, termStart: true, weekCount: true })
  .extend({ firstWeekday: z.literal(FIRST_WEEKDAYS), isRealigned: z.boolean() });

export type TermSettings = z.output<typeof termSettingsSchema>;

/** The days off that an earlier realignment added. */
function findPreTermDays({ timetable, changes }: Schedule): DaysOff | undefined {
  const lastPossibleDate = addDays(timetable.termStart, DAYS_PER_WEEK - 2);
  return changes
    .filter((change) => change.kind === 'daysOff')
    .find(
      ({ name, date, endDate }) =>
        name === PRE_TERM_NAME && date === timetable.termStart && endDate <= lastPossibleDate,
    );
}

export function getTermSettings(schedule: Schedule): TermSettings {
  const { name, termStart, weekCount, firstWeekday } = schedule.timetable;
  const preTermDays = findPreTermDays(schedule);
  return {
    name,
    termStart: preTermDays ? addDays(preTermDays.endDate, 1) : termStart,
    weekCount,
    firstWeekday,
    isRealigned: preTermDays !== undefined,
  };
}

/** The sessions that have no week in a term of `weekCount` weeks. */
export function listSessionsWithoutWeeks({ sessions }: Schedule, weekCount: number): Session[] {
  return sessions.filter(({ weeks }) => weeks.every((week) => week > weekCount));
}

function resizeSession(session: Session, previousWeekCount: number, weekCount: number): Session {
  const pattern = findWeekPattern(session.weeks, previousWeekCount);
  const weeks = pattern
    ? listPatternWeeks(pattern, weekCount)
    : session.weeks.filter((week) => week <= weekCount);
  return weeks.length === session.weeks.length ? session : { ...session, weeks };
}

/** Sessions on every, odd or even weeks follow the new length. One left with no week is deleted. */
export function applyTermSettings(
  schedule: Schedule,
  { isRealigned, ...settings }: TermSettings,
  generateId: () => string,
): Schedule {
  const { timetable } = schedule;
  const termStart = isRealigned
    ? getWeekStart(settings.termStart, settings.firstWeekday)
    : settings.termStart;

  const previousPreTermDays = findPreTermDays(schedule);
  const changes = schedule.changes.filter((change) => change !== previousPreTermDays);
  if (termStart < settings.termStart) {
    changes.push({
      id: previousPreTermDays?.id ?? generateId(),
      timetableId: timetable.id,
      kind: 'daysOff',
      name: PRE_TERM_NAME,
      date: termStart,
      endDate: addDays(settings.termStart, -1),
      skipsWeeks: false,
    });
  }

  return {
    ...schedule,
    timetable: { ...timetable, ...settings, termStart },
    sessions: schedule.sessions
      .map((session) => resizeSession(session, timetable.weekCount, settings.weekCount))
      .filter(({ weeks }) => weeks.length > 0),
    changes,
  };
}

export function renameTimetable(schedule: Schedule, name: string): Schedule {
  return { ...schedule, timetable: { ...schedule.timetable, name } };
}
