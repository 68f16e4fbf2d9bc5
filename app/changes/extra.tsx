import { useLocalSearchParams } from 'expo-router';

import { ExtraClassEditor } from '@/components/changes/ExtraClassEditor';
import { useStoredChange } from '@/components/changes/useStoredChange';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useSchedule } from '@/domains/schedule/hooks';

export default function ExtraClassRoute() {
  const { courseId } = useLocalSearchParams();
  const { courses } = useSchedule();
  const change = useStoredChange();
  const course = courses.find(({ id }) => id === courseId) ?? courses[0];

  if (!course) {
    return (
      <NotFoundScreen
        title="No courses yet"
        message="Add a course before giving it an extra class."
      />
    );
  }
  return (
    <ExtraClassEditor
      stored={change?.kind === 'extraClass' ? change : null}
      initialCourse={course}
    />
  );
}
