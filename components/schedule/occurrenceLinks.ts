import { openCourse } from '@/components/course/courseLinks';
import type { Occurrence } from '@/domains/schedule/occurrences';

export function openCourseDetail({ course, date }: Occurrence): void {
  openCourse(course.id, { date });
}
