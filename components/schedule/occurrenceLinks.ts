import { router } from 'expo-router';

import type { Occurrence } from '@/domains/schedule/occurrences';

export function openCourseDetail({ course, date }: Occurrence): void {
  router.push({ pathname: '/course/[id]', params: { id: course.id, date } });
}
