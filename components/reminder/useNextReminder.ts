import { useMemo } from 'react';

import { useNow } from '@/core/clock';
import { type DueReminder, findNextReminder } from '@/domains/reminder/dueReminders';
import { useSchedule } from '@/domains/schedule/hooks';

export function useNextReminder(): DueReminder | null {
  const schedule = useSchedule();
  const now = useNow();
  return useMemo(() => findNextReminder(schedule, now), [schedule, now]);
}
