import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CourseEditor } from '@/components/course/CourseEditor';
import { useServices } from '@/core/services/context';
import { createCourseDraft } from '@/domains/course/draft';
import { parseSlot } from '@/domains/course/slots';
import { useSchedule } from '@/domains/schedule/hooks';

export default function NewCourseScreen() {
  const parameters = useLocalSearchParams();
  const schedule = useSchedule();
  const { generateId } = useServices();
  const [draft] = useState(() =>
    createCourseDraft(schedule, parseSlot(parameters, schedule), generateId),
  );
  return <CourseEditor initialDraft={draft} isNew />;
}
