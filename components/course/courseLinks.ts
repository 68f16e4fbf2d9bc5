import { router } from 'expo-router';

import type { IsoDate } from '@/core/dates';

/** `date` selects one class. Without `timetableId`, the course is in the active timetable. */
export function openCourse(id: string, params?: { date?: IsoDate; timetableId?: string }): void {
  router.push({ pathname: '/course/[id]', params: { id, ...params } });
}
