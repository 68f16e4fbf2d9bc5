import { memo } from 'react';

import { COURSE_ICONS } from '@/components/course/courseIcons';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { DEFAULT_COURSE_ICON } from '@/domains/course/iconNames';
import type { Course } from '@/domains/course/schema';
import type { ReviewCourse } from '@/domains/scan/review';
import { getDisplayName } from '@/domains/scan/wording';

import { DraftRow } from './DraftRow';
import type { OpenDraftSheet } from './DraftSheets';

interface DraftCourseCardProps {
  course: ReviewCourse;
  /** Null while none of the course's drafts is complete. */
  appearance: Pick<Course, 'icon' | 'color'> | null;
  onOpenSheet: (sheet: OpenDraftSheet) => void;
}

export const DraftCourseCard = memo(function DraftCourseCard({
  course,
  appearance,
  onOpenSheet,
}: DraftCourseCardProps) {
  return (
    <ListGroup>
      <ListRow
        title={getDisplayName(course)}
        icon={COURSE_ICONS[appearance?.icon ?? DEFAULT_COURSE_ICON]}
        iconColor={appearance?.color}
      />
      {course.entries.map((entry) => (
        <DraftRow key={entry.draft.id} entry={entry} onOpenSheet={onOpenSheet} />
      ))}
    </ListGroup>
  );
});
