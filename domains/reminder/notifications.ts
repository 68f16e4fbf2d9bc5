import { toIsoDate } from '@/core/dates';
import type { Formatter } from '@/core/format';
import type { NotificationData, NotificationStyle } from '@/core/services/notifier';
import { joinDetails } from '@/core/text';
import type { Schedule } from '@/domains/schedule/schema';

import type { DueReminder } from './dueReminders';

export interface PlannedNotification {
  id: string;
  fireAt: Date;
  style: NotificationStyle;
  title: string;
  body: string;
  /** `courseId` with `date`, or `itemId`, names what a tap opens. An alarm also has `alarmId`. */
  data: NotificationData;
}

/** Neither platform loops a sound, so an alarm is three notifications with a 29-second sound. */
const RING_OFFSETS_MS = [0, 30_000, 60_000];
export const LAST_RING_OFFSET_MS = Math.max(...RING_OFFSETS_MS);

function getRingId(alarmId: string, offsetMs: number): string {
  return `${alarmId}+${offsetMs}`;
}

export function listRingIds(alarmId: string): string[] {
  return RING_OFFSETS_MS.map((offsetMs) => getRingId(alarmId, offsetMs));
}

/** A normal notification as it is, or an alarm as its rings. */
export function expandRings(notification: PlannedNotification): PlannedNotification[] {
  if (notification.style === 'normal') return [notification];
  const { id: alarmId, fireAt, data } = notification;
  return RING_OFFSETS_MS.map((offsetMs) => ({
    ...notification,
    id: getRingId(alarmId, offsetMs),
    fireAt: new Date(fireAt.getTime() + offsetMs),
    data: { ...data, alarmId },
  }));
}

/** The id holds the fire time, so a class that is moved after its alarm was stopped rings again. */
export function createNotification(
  reminder: DueReminder,
  schedule: Schedule,
  formatter: Formatter,
): PlannedNotification {
  const { fireTime, style } = reminder;
  const fireAt = new Date(fireTime);

  if ('item' in reminder) {
    const { id, title, note, courseId } = reminder.item;
    const course = schedule.courses.find((candidate) => candidate.id === courseId);
    const body = joinDetails(course?.name, note) || 'Reminder';
    return { id: `${id}@${fireTime}`, fireAt, style, title, body, data: { itemId: id } };
  }

  const { key, course, date, startMinute, classroom } = reminder.occurrence;
  const fireDate = toIsoDate(fireAt);
  const day = date === fireDate ? 'Starts' : formatter.formatRelativeDate(date, fireDate, 'long');
  return {
    id: `${key}@${fireTime}`,
    fireAt,
    style,
    title: course.name,
    body: joinDetails(`${day} at ${formatter.formatTime(startMinute)}`, classroom),
    data: { courseId: course.id, date },
  };
}

export const TEST_DELAY_SECONDS = 5;

export function createTestNotification(style: NotificationStyle, now: Date): PlannedNotification {
  const fireAt = new Date(now.getTime() + TEST_DELAY_SECONDS * 1000);
  return {
    id: `test@${fireAt.getTime()}`,
    fireAt,
    style,
    title: style === 'alarm' ? 'Test alarm' : 'Test reminder',
    body: 'This is how Termbell tells you about a class.',
    data: {},
  };
}
