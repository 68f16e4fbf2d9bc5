import { useMemo } from 'react';

import { useSchedule, useScheduleStore, useTimetables } from '@/domains/schedule/hooks';
import type { Schedule } from '@/domains/schedule/schema';

/** The active timetable first. The others are read once, when `includesInactive` turns on. */
export function useSearchedSchedules(includesInactive: boolean): Schedule[] {
  const store = useScheduleStore();
  const activeSchedule = useSchedule();
  const timetables = useTimetables();
  const inactiveSchedules = useMemo(
    () =>
      timetables
        .filter(({ isActive }) => includesInactive && !isActive)
        .map(({ id }) => store.getSchedule(id)),
    [store, timetables, includesInactive],
  );
  return [activeSchedule, ...inactiveSchedules];
}
