import { upsertById } from '@/core/collections';
import type { Schedule } from '@/domains/schedule/schema';

import type { Reminder } from './schema';

/** A reminder without its owner, as the editors hold it. */
export type ReminderSetting = Pick<Reminder, 'id' | 'minutesBefore' | 'style' | 'enabled'>;

export function listDefaultReminders({ reminders }: Schedule): Reminder[] {
  return reminders.filter(({ courseId }) => courseId === null);
}

export function saveDefaultReminders(
  schedule: Schedule,
  settings: readonly ReminderSetting[],
): Schedule {
  const owner = { timetableId: schedule.timetable.id, courseId: null };
  return {
    ...schedule,
    reminders: [
      ...schedule.reminders.filter(({ courseId }) => courseId !== null),
      ...settings.map((setting) => ({ ...setting, ...owner })),
    ],
  };
}

/** Adds or updates `setting`, replacing another one with the same `minutesBefore`. */
export function upsertSetting(
  settings: readonly ReminderSetting[],
  setting: ReminderSetting,
): ReminderSetting[] {
  const others = settings.filter(({ minutesBefore }) => minutesBefore !== setting.minutesBefore);
  return upsertById(others, [setting]);
}

/** Earliest first. */
export function sortSettings(settings: readonly ReminderSetting[]): ReminderSetting[] {
  return [...settings].sort((first, second) => second.minutesBefore - first.minutesBefore);
}

const SUGGESTED_LEAD_TIMES = [10, 30, 60, 5, 15];

/** A normal reminder at a lead time that `existing` lacks. */
export function createSetting(id: string, existing: readonly ReminderSetting[]): ReminderSetting {
  const usedLeadTimes = new Set(existing.map(({ minutesBefore }) => minutesBefore));
  const minutesBefore = SUGGESTED_LEAD_TIMES.find((leadTime) => !usedLeadTimes.has(leadTime)) ?? 0;
  return { id, minutesBefore, style: 'normal', enabled: true };
}
