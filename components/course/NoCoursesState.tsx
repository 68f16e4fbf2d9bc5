import { router } from 'expo-router';
import BookPlus from 'lucide-react-native/icons/book-plus';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoCoursesState() {
  return (
    <EmptyState
      icon={BookPlus}
      title="No courses yet"
      message="Add your courses one by one, or scan a picture of your timetable."
    >
      <Button label="Add a course" onPress={() => router.push('/course/new')} />
      <Button label="Scan timetable" variant="secondary" onPress={() => router.push('/scan')} />
    </EmptyState>
  );
}
