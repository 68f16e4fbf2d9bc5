import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/requiredContext';
import type { Timetable } from '@/domains/timetable/schema';

import type { Schedule } from './schema';
import type { ScheduleStore } from './store';

export const [ScheduleStoreContext, useScheduleStore] =
  createRequiredContext<ScheduleStore>('ScheduleStore');

export function useTimetables(): readonly Timetable[] {
  return useStore(useScheduleStore(), (state) => state.timetables);
}

export function useHasTimetable(): boolean {
  return useStore(useScheduleStore(), (state) => state.schedule !== null);
}

/** For the screens that also open before any timetable exists. */
export function useOptionalSchedule(): Schedule | null {
  return useStore(useScheduleStore(), (state) => state.schedule);
}

/** The active timetable. The root layout mounts its callers only while one exists. */
export function useSchedule(): Schedule {
  const schedule = useOptionalSchedule();
  if (!schedule) throw new Error('useSchedule was called while no timetable exists');
  return schedule;
}
