import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/theme';
import { joinDetails } from '@/core/text';
import type { Course } from '@/domains/course/schema';
import { SPACING } from '@/tokens/layout';
import { MAX_FONT_SCALES } from '@/tokens/typography';

import { COURSE_ICONS } from './courseIcons';

/** Past this length, a name takes the screen's whole width. */
const MAX_INLINE_NAME_LENGTH = 40;
/** Such a word would break in the middle at the largest title size. */
const LONG_WORD = /\S{17}/;

export function CourseHeading({ course }: { course: Course }) {
  const isStacked = useIsLargeText() || course.name.length > MAX_INLINE_NAME_LENGTH;
  const details = joinDetails(course.abbreviatedName, course.classroom, course.instructor);
  return (
    <View style={[styles.heading, !isStacked && styles.inline]}>
      <IconTile icon={COURSE_ICONS[course.icon]} color={course.color} size="large" />
      <View style={styles.text}>
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={LONG_WORD.test(course.name) ? 1.1 : MAX_FONT_SCALES.title}
        >
          {course.name}
        </Text>
        {details ? <Text tone="muted">{details}</Text> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.lg },
  inline: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1, gap: SPACING.xxs },
});
