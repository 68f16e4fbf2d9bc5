import { groupBy } from '@/core/collections';
import {
  addDays,
  type IsoDate,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
  parseLocalDateTime,
  toInstant,
  toIsoDate,
} from '@/core/dates';
import type { NotificationStyle } from '@/core/services/notifier';
import type { Item } from '@/domains/item/schema';
import { isAllDay, MORNING_MINUTE } from '@/domains/item/timing';
import { ALL_DATES, listOccurrences, type Occurrence } from '@/domains/schedule/occurrences';
import type { Schedule } from '@/domains/schedule/schema';

import type { Reminder } from './schema';

/** One alert, for a class or for a reminder item. */
export type DueReminder = { fireTime: number; style: NotificationStyle } & (
  { occurrence: Occurrence } | { item: Item }
);

/** The enabled reminders, one for each `minutesBefore`. An alarm wins over a normal one. */
function listEffectiveReminders(reminders: readonly Reminder[]): Reminder[] {
  const byLeadTime = new Map<number, Reminder>();
  for (const reminder of reminders.filter(({ enabled }) => enabled)) {
    if (reminder.style === 'alarm' || !byLeadTime.has(reminder.minutesBefore)) {
      byLeadTime.set(reminder.minutesBefore, reminder);
    }
  }
  return [...byLeadTime.values()];
}

/** Whole days count on the calendar, so "1 day before" keeps its time across a clock change. */
function getClassFireTime({ date, startMinute }: Occurrence, minutesBefore: number): number {
  const remainder = minutesBefore % MINUTES_PER_DAY;
  const sameTimeEarlier = toInstant(date, startMinute - (minutesBefore - remainder));
  return sameTimeEarlier.getTime() - remainder * MILLISECONDS_PER_MINUTE;
}

export function getItemFireTime(item: Item): number {
  const { date, minute } = parseLocalDateTime(item.start);
  return toInstant(date, isAllDay(item) ? MORNING_MINUTE : minute).getTime();
}

function listClassReminders(
  schedule: Schedule,
  firstDate: IsoDate,
  endDate: IsoDate,
): DueReminder[] {
  const enabledReminders = schedule.reminders.filter(({ enabled }) => enabled);
  if (enabledReminders.length === 0) return [];

  const remindersByCourseId = new Map<string | null, Reminder[]>();
  for (const [courseId, reminders] of groupBy(
    schedule.reminders,
    (reminder) => reminder.courseId,
  )) {
    remindersByCourseId.set(courseId, listEffectiveReminders(reminders));
  }
  const defaults = remindersByCourseId.get(null) ?? [];

  const longestLeadTime = Math.max(...enabledReminders.map(({ minutesBefore }) => minutesBefore));
  const lastClassDate = addDays(endDate, Math.floor(longestLeadTime / MINUTES_PER_DAY));
  return listOccurrences(schedule, { start: firstDate, end: lastClassDate }).flatMap((occurrence) =>
    (remindersByCourseId.get(occurrence.course.id) ?? defaults).map(({ minutesBefore, style }) => ({
      fireTime: getClassFireTime(occurrence, minutesBefore),
      style,
      occurrence,
    })),
  );
}

function listItemReminders({ items }: Schedule): DueReminder[] {
  return items
    .filter(({ kind, done }) => kind === 'reminder' && !done)
    .map((item) => ({ fireTime: getItemFireTime(item), style: 'normal', item }));
}

/** The reminders that fire after `since` and before `endDate` begins, soonest first. */
export function listDueReminders(schedule: Schedule, since: Date, endDate: IsoDate): DueReminder[] {
  const sinceTime = since.getTime();
  const endTime = toInstant(endDate, 0).getTime();
  return [
    ...listClassReminders(schedule, toIsoDate(since), endDate),
    ...listItemReminders(schedule),
  ]
    .filter(({ fireTime }) => fireTime > sinceTime && fireTime < endTime)
    .sort((first, second) => first.fireTime - second.fireTime);
}

export function findNextReminder(schedule: Schedule, since: Date): DueReminder | null {
  // The next one is nearly always within a week, which spares expanding the rest of the term.
  return (
    listDueReminders(schedule, since, addDays(toIsoDate(since), 8))[0] ??
    listDueReminders(schedule, since, ALL_DATES.end)[0] ??
    null
  );
}
