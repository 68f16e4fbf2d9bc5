import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';

import { COURSE_ICONS } from '@/components/course/courseIcons';
import { CoursePickerSheet } from '@/components/course/CoursePickerSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useSchedule } from '@/domains/schedule/hooks';

interface ItemCourseRowProps {
  courseId: string | null;
  onChange: (courseId: string | null) => void;
}

export function ItemCourseRow({ courseId, onChange }: ItemCourseRowProps) {
  const { courses } = useSchedule();
  const [isPicking, setIsPicking] = useState(false);
  const course = courses.find(({ id }) => id === courseId);
  if (courses.length === 0) return null;

  return (
    <>
      <ListGroup>
        <ListRow
          icon={course ? COURSE_ICONS[course.icon] : BookOpen}
          iconColor={course?.color}
          title="Course"
          value={course?.name ?? 'None'}
          onPress={() => setIsPicking(true)}
        />
      </ListGroup>
      {isPicking && (
        <CoursePickerSheet
          selectedId={courseId}
          onSelect={onChange}
          onClear={() => onChange(null)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
