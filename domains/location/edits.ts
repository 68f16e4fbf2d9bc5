import type { Schedule } from '@/domains/schedule/schema';

import { NO_PLACE, type Place } from './schema';

export function setCoursePlace(
  schedule: Schedule,
  courseId: string,
  place: Place | null,
): Schedule {
  const courses = schedule.courses.map((course) =>
    course.id === courseId ? { ...course, ...(place ?? NO_PLACE) } : course,
  );
  return { ...schedule, courses };
}
