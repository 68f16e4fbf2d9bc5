import type { z } from 'zod';

import type { Schedule } from '@/domains/schedule/schema';

export type RowKind = Exclude<keyof Schedule, 'timetable'>;

const MAX_QUOTED_LENGTH = 60;

const FIELD_LABELS: Partial<Record<PropertyKey, string>> = {
  abbreviatedName: 'short name',
  breakAfterMin: 'break',
  classroom: 'room',
  color: 'colour',
  courseId: 'course',
  customEnd: 'end time',
  customStart: 'start time',
  done: 'done mark',
  durationMin: 'length',
  enabled: 'on or off setting',
  endDate: 'last day',
  firstWeekday: 'first day of the week',
  index: 'number',
  lat: 'latitude',
  lng: 'longitude',
  minutesBefore: 'number of minutes',
  newDate: 'new date',
  periodCount: 'number of periods',
  placeName: 'place name',
  sessionId: 'class time',
  skipsWeeks: 'week numbering',
  sourceDate: 'original day',
  startPeriod: 'first period',
  termStart: 'term start',
  weekCount: 'number of weeks',
  weeks: 'list of weeks',
};

export function isRecord(value: unknown): value is Record<PropertyKey, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function getField(row: unknown, key: PropertyKey): unknown {
  return isRecord(row) ? row[key] : undefined;
}

function quoteText(text: string): string {
  const isLong = text.length > MAX_QUOTED_LENGTH;
  return `“${isLong ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

function quoteName(name: unknown): string | null {
  return typeof name === 'string' && name.trim() ? quoteText(name.trim()) : null;
}

/** Names a row that may be invalid as the student knows it: by its course, where it has one. */
export function describeRow(
  rows: Record<RowKind, readonly unknown[]>,
  kind: RowKind,
  rowIndex: number,
): string {
  const row = rows[kind][rowIndex];
  const position = rowIndex + 1;
  const ownName = quoteName(getField(row, 'name') ?? getField(row, 'title'));
  const courseId = getField(row, 'courseId');
  const course = rows.courses.find((candidate) => getField(candidate, 'id') === courseId);
  const courseName = quoteName(getField(course, 'name'));

  switch (kind) {
    case 'periods':
      return `Period ${position}`;
    case 'courses':
      return ownName ? `The course ${ownName}` : `Course ${position}`;
    case 'sessions':
      return courseName ? `A class time of ${courseName}` : `Class time ${position}`;
    case 'reminders':
      return courseName ? `A reminder for ${courseName}` : `Class reminder ${position}`;
    case 'items':
      return ownName ?? `Event ${position}`;
    case 'changes':
      return ownName ?? (courseName ? `A class of ${courseName}` : `Schedule change ${position}`);
  }
}

function describeValue(value: unknown): string {
  if (typeof value === 'string') return value.trim() ? ` (${quoteText(value)})` : '';
  return typeof value === 'number' ? ` (${value})` : '';
}

/** `issue.message` is the editor's hint for the field, or empty where the editor has none. */
function getHint(issue: z.core.$ZodIssue, value: unknown): string {
  // The editor picks dates from a calendar, so it has no hint for their format.
  const isDate = issue.code === 'invalid_format' && issue.format === 'date';
  if (isDate && !/^\d{4}-\d\d-\d\d$/.test(String(value))) return ' Write it like 2026-09-30.';
  return issue.message ? ` ${issue.message}.` : '';
}

export function describeIssue(subject: string, row: unknown, issue: z.core.$ZodIssue): string {
  const [key] = issue.path;
  if (key === undefined) return `${subject} is damaged.`;
  const label = FIELD_LABELS[key] ?? String(key);
  const value = getField(row, key);
  if (value === undefined || value === null) return `${subject} has no ${label}.`;
  return `${subject} has an invalid ${label}${describeValue(value)}.${getHint(issue, value)}`;
}
