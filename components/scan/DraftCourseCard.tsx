import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { COURSE_ICONS } from '@/components/course/courseIcons';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { rowStyles } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { DEFAULT_COURSE_ICON } from '@/domains/course/iconNames';
import type { Course } from '@/domains/course/schema';
import type { ReviewCourse } from '@/domains/scan/review';
import { getDisplayName } from '@/domains/scan/wording';
import { SPACING } from '@/tokens/layout';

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
  const isLargeText = useIsLargeText();
  const name = getDisplayName(course);
  const [firstEntry] = course.entries;

  return (
    <ListGroup>
      <Touchable
        label={`Edit ${name}`}
        onPress={() => firstEntry && onOpenSheet({ kind: 'editor', draft: firstEntry.draft })}
        style={[rowStyles.row, styles.header]}
      >
        {!isLargeText && (
          <IconTile
            icon={COURSE_ICONS[appearance?.icon ?? DEFAULT_COURSE_ICON]}
            color={appearance?.color}
          />
        )}
        <Text variant="heading" style={styles.name}>
          {name}
        </Text>
        <Icon icon={Pencil} size="small" tone="muted" />
      </Touchable>
      {course.entries.map((entry) => (
        <DraftRow key={entry.draft.id} entry={entry} onOpenSheet={onOpenSheet} />
      ))}
    </ListGroup>
  );
});

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.sm, paddingRight: SPACING.xl },
  name: { flex: 1 },
});
