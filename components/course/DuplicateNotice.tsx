import { type Control, useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import type { CourseDraft } from '@/domains/course/draft';
import type { Course } from '@/domains/course/schema';
import { findCourseByName } from '@/domains/course/search';
import type { Schedule } from '@/domains/schedule/schema';

interface DuplicateNoticeProps {
  control: Control<CourseDraft>;
  schedule: Schedule;
  onAddTo: (course: Course) => void;
}

/** Offers the existing course that has the typed name, in place of a second one. */
export function DuplicateNotice({ control, schedule, onAddTo }: DuplicateNoticeProps) {
  const [id, name, sessions] = useWatch({
    control,
    name: ['course.id', 'course.name', 'sessions'],
  });
  const existing = findCourseByName(schedule, name);
  if (!existing || existing.id === id) return null;
  return (
    <Banner
      title={`You already have ${existing.name}`}
      message="It keeps its colour, note and reminders."
      action={{
        label: sessions.length > 1 ? 'Add these times to it' : 'Add this time to it',
        onPress: () => onAddTo(existing),
      }}
    />
  );
}
