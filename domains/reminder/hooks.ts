import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useToday } from '@/core/clock';
import { toInstant } from '@/core/dates';
import { createRequiredContext } from '@/core/requiredContext';
import { useSchedule } from '@/domains/schedule/hooks';

import { findNextReminder } from './dueReminders';
import type { ReminderScheduler, ReminderStatus } from './scheduler';

export const [ReminderSchedulerContext, useReminderScheduler] =
  createRequiredContext<ReminderScheduler>('ReminderScheduler');

/** What keeps reminders from arriving. */
export type ReminderProblem = 'denied' | 'undetermined' | 'failed';

function selectProblem({ permission, hasFailed }: ReminderStatus): ReminderProblem | null {
  if (permission === 'denied' || permission === 'undetermined') return permission;
  return hasFailed ? 'failed' : null;
}

export function useReminderProblem(): ReminderProblem | null {
  return useStore(useReminderScheduler().status, selectProblem);
}

/** Null unless the active timetable has a reminder, today or later, that the problem affects. */
export function useScheduleReminderProblem(): ReminderProblem | null {
  const problem = useReminderProblem();
  const schedule = useSchedule();
  const today = useToday();
  return useMemo(
    () => (problem && findNextReminder(schedule, toInstant(today, 0)) ? problem : null),
    [problem, schedule, today],
  );
}
