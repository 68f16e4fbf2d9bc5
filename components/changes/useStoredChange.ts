import { useLocalSearchParams } from 'expo-router';

import { useSchedule } from '@/domains/schedule/hooks';
import type { ScheduleChange } from '@/domains/schedule/schema';

/** The change that the route's `id` names, or null when the editor creates one. */
export function useStoredChange(): ScheduleChange | null {
  const { id } = useLocalSearchParams();
  return useSchedule().changes.find((change) => change.id === id) ?? null;
}
