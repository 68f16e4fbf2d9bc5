import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/requiredContext';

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
