import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { openCourse } from '@/components/course/courseLinks';
import { useIsLargeText } from '@/components/ui/theme';
import type { MapContent } from '@/domains/location/mapMessages';
import { useSchedule } from '@/domains/schedule/hooks';
import { SCREEN_INSET, SIZES, SPACING } from '@/tokens/layout';

import { CourseChoiceSheet } from './CourseChoiceSheet';
import { MapCanvas } from './MapCanvas';

/** A map whose pins open their courses. The children go under it, unless large text needs the room. */
export function CourseMap({ content, children }: PropsWithChildren<{ content: MapContent }>) {
  const { courses } = useSchedule();
  const isLargeText = useIsLargeText();
  const [choiceIds, setChoiceIds] = useState<string[] | null>(null);

  function handleCoursesPress(courseIds: string[]) {
    const [onlyId] = courseIds;
    if (onlyId && courseIds.length === 1) openCourse(onlyId);
    else setChoiceIds(courseIds);
  }

  return (
    <>
      <MapCanvas
        content={content}
        accessibilityLabel="Map of your classes"
        onCoursesPress={handleCoursesPress}
      />
      {!isLargeText && <View style={styles.footer}>{children}</View>}
      {choiceIds && (
        <CourseChoiceSheet
          courses={courses.filter(({ id }) => choiceIds.includes(id))}
          onClose={() => setChoiceIds(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_INSET,
  },
});
