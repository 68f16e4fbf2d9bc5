import { NotFoundScreen } from '@/components/ui/NotFoundScreen';

export function CourseNotFound() {
  return (
    <NotFoundScreen
      title="Course not found"
      message="It was deleted, or it belongs to another timetable."
    />
  );
}
