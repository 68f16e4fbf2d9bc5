import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useScreenContentStyle } from '@/components/ui/Screen';
import type { CourseSummary } from '@/domains/course/search';
import { SPACING } from '@/tokens/layout';

import { CourseRow } from './CourseRow';

interface CourseListProps {
  summaries: readonly CourseSummary[];
  showsTimetable?: boolean;
  header?: ReactElement | null;
  emptyState: ReactElement;
}

export function CourseList({
  summaries,

  showsTimetable,
  header,
  emptyState,
}: CourseListProps) {
  return (
    <FlatList
      data={summaries}
      keyExtractor={({ course }) => course.id}
      renderItem={({ item }) => <CourseRow summary={item} showsTimetable={showsTimetable} />}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      // The text of each mounted row is drawn again on every keystroke of a search.
      windowSize={3}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[useScreenContentStyle(), styles.content]}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm } });
