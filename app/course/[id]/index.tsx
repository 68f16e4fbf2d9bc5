import { useLocalSearchParams } from 'expo-router';

import { CourseDetail } from '@/components/course/CourseDetail';
import { CourseNotFound } from '@/components/course/CourseNotFound';
import { useCourseSummary } from '@/components/course/useCourseSummary';
import { isoDateSchema } from '@/core/fieldSchemas';

export default function CourseScreen() {
  const { id, timetableId, date } = useLocalSearchParams<{
    id: string;
    timetableId?: string;
    date?: string;
  }>();
  const summary = useCourseSummary(id, timetableId);
  if (!summary) return <CourseNotFound />;
  return <CourseDetail summary={summary} date={isoDateSchema.safeParse(date).data} />;
}
