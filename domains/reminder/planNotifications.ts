import {
  addDays,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_HOUR,
  toInstant,
  toIsoDate,
} from '@/core/dates';
import type { Formatter } from '@/core/format';
import type { Schedule } from '@/domains/schedule/schema';

import { type DueReminder, findNextReminder, listDueReminders } from './dueReminders';
import {
  createNotification,
  expandRings,
  LAST_RING_OFFSET_MS,
  type PlannedNotification,
} from './notifications';

/** Counted from today. */
const PLANNED_DAY_COUNT = 14;
/** 60 of the 64 on iOS. The rest is left for a test alarm. */
const USABLE_LIMIT_SHARE = 15 / 16;
const EVENING_MINUTE = 18 * MINUTES_PER_HOUR;

export const REFILL_NOTICE_ID = 'refill';

export interface PlanOptions {
  /** The platform's limit, `Notifier.pendingLimit`. */
  pendingLimit: number;
  formatter: Formatter;
}

/** Fires on the evening before `firstOmitted`, or after the last of `planned` if that is later. */
function createRefillNotice(
  planned: readonly PlannedNotification[],
  firstOmitted: DueReminder,
): PlannedNotification {
  const eveningBefore = toInstant(
    addDays(toIsoDate(new Date(firstOmitted.fireTime)), -1),
    EVENING_MINUTE,
  );
  const afterLast = (planned.at(-1)?.fireAt.getTime() ?? 0) + MILLISECONDS_PER_MINUTE;
  return {
    id: REFILL_NOTICE_ID,
    fireAt: new Date(Math.max(eveningBefore.getTime(), afterLast)),
    style: 'normal',
    title: 'Open Termbell to keep your reminders',
    body: 'Tap to schedule the next ones.',
    data: {},
  };
}

/**
 * What should be pending at `now`, soonest first. An alarm that has begun keeps its remaining
 * rings. When reminders remain beyond the plan, its last entry asks the student to open the app.
 */
export function planNotifications(
  schedule: Schedule,
  now: Date,
  { pendingLimit, formatter }: PlanOptions,
): PlannedNotification[] {
  const capacityBeforeNotice = Math.floor(pendingLimit * USABLE_LIMIT_SHARE) - 1;
  const endDate = addDays(toIsoDate(now), PLANNED_DAY_COUNT);
  const earliestRingingStart = new Date(now.getTime() - LAST_RING_OFFSET_MS);

  const planned: PlannedNotification[] = [];
  let firstOmitted: DueReminder | null = null;
  for (const reminder of listDueReminders(schedule, earliestRingingStart, endDate)) {
    const rings = expandRings(createNotification(reminder, schedule, formatter)).filter(
      ({ fireAt }) => fireAt > now,
    );
    if (planned.length + rings.length > capacityBeforeNotice) {
      firstOmitted = reminder;
      break;
    }
    planned.push(...rings);
  }
  planned.sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());

  firstOmitted ??= findNextReminder(schedule, new Date(toInstant(endDate, 0).getTime() - 1));
  return firstOmitted ? [...planned, createRefillNotice(planned, firstOmitted)] : planned;
}
