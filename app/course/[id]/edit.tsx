import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CourseEditor } from '@/components/course/CourseEditor';
import { CourseNotFound } from '@/components/course/CourseNotFound';
import { findCourseDraft } from '@/domains/course/draft';
import { useSchedule } from '@/domains/schedule/hooks';

export default function EditCourseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const schedule = useSchedule();
  // Read once, so that the editor stays on screen while it closes after a deletion.
  const [draft] = useState(() => findCourseDraft(schedule, id));
  return draft ? <CourseEditor initialDraft={draft} isNew={false} /> : <CourseNotFound />;
}
