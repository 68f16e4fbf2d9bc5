import { useMemo } from 'react';

import { type CourseSummary, listCourseSummaries } from '@/domains/course/search';
import { useSchedule, useScheduleStore, useTimetables } from '@/domains/schedule/hooks';

/** Finds the course in the timetable `timetableId`, or without one in the active timetable. */
export function useCourseSummary(courseId: string, timetableId?: string): CourseSummary | null {
  const store = useScheduleStore();
  const activeSchedule = useSchedule();
  const inactiveTimetable = useTimetables().find(
    ({ id, isActive }) => id === timetableId && !isActive,
  );
  const inactiveSchedule = useMemo(
    () => inactiveTimetable && store.getSchedule(inactiveTimetable.id),
    [store, inactiveTimetable],
  );
  return (
    listCourseSummaries(inactiveSchedule ?? activeSchedule).find(
      ({ course }) => course.id === courseId,
    ) ?? null
  );
}
