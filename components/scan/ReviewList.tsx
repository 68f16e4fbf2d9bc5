import Plus from 'lucide-react-native/icons/plus';
import { type PropsWithChildren, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useScreenContentStyle } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { WeekPreview } from '@/components/week/WeekPreview';
import { useServices } from '@/core/services/context';
import { findCourseByName } from '@/domains/course/search';
import { buildPreview } from '@/domains/scan/addDrafts';
import type { ClassDraft } from '@/domains/scan/drafts';
import {
  groupByCourse,
  needsAttention,
  type ReviewCourse,
  type ReviewEntry,
} from '@/domains/scan/review';
import type { Schedule } from '@/domains/schedule/schema';
import { SPACING } from '@/tokens/layout';

import { DraftCourseCard } from './DraftCourseCard';
import type { OpenDraftSheet } from './DraftSheets';

type ListItem = { key: string; title?: string; course: ReviewCourse | null };

function listCourseItems(title: string, courses: readonly ReviewCourse[]): ListItem[] {
  return courses.map((course, index) => ({
    key: `course:${course.key}`,
    title: index === 0 ? title : undefined,
    course,
  }));
}

/** The courses to check, then the week preview, which has no `course`, then the other courses. */
function listItems(entries: readonly ReviewEntry[]): ListItem[] {
  if (entries.length === 0) return [];
  const courses = groupByCourse(entries);
  const isToCheck = (course: ReviewCourse) => course.entries.some(needsAttention);
  return [
    ...listCourseItems('Check these first', courses.filter(isToCheck)),
    { key: 'preview', title: 'Your week', course: null },
    ...listCourseItems(
      'Courses',
      courses.filter((course) => !isToCheck(course)),
    ),
  ];
}

interface ReviewListProps extends PropsWithChildren {
  entries: readonly ReviewEntry[];
  drafts: readonly ClassDraft[];
  schedule: Schedule;
  onOpenSheet: (sheet: OpenDraftSheet) => void;
  onAdd: () => void;
}

/** The children are the list's header. */
export function ReviewList(props: ReviewListProps) {
  const { entries, drafts, schedule, onOpenSheet, onAdd, children } = props;
  const { generateId } = useServices();
  const contentStyle = useScreenContentStyle();
  const items = useMemo(() => listItems(entries), [entries]);
  const preview = useMemo(
    () => buildPreview(schedule, drafts, generateId),
    [schedule, drafts, generateId],
  );

  return (
    <FlatList
      data={items}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListFooterComponent={
        <Button icon={Plus} label="Add a missing class" variant="tinted" onPress={onAdd} />
      }
      renderItem={({ item: { title, course } }) => (
        <Section title={title}>
          {course ? (
            <DraftCourseCard
              course={course}
              appearance={findCourseByName(preview, course.name)}
              onOpenSheet={onOpenSheet}
            />
          ) : (
            <WeekPreview schedule={preview} />
          )}
        </Section>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.lg } });
