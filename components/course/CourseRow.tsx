import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { rowStyles } from '@/components/ui/RowContent';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/core/locale';
import { joinDetails } from '@/core/text';
import type { CourseSummary } from '@/domains/course/search';
import { getSessionTimes } from '@/domains/course/sessionTimes';
import { SPACING } from '@/tokens/layout';

import { COURSE_ICONS } from './courseIcons';
import { openCourse } from './courseLinks';
import { HighlightedText } from './HighlightedText';

interface CourseRowProps {
  summary: CourseSummary;
  showsTimetable?: boolean;
}

/** A card in a list of courses. It opens Course Detail. */
export const CourseRow = memo(function CourseRow({
  summary,

  showsTimetable,
}: CourseRowProps) {
  const { course, schedule, sessions, classrooms, instructors } = summary;
  const { formatWeekday, formatTime } = useFormatter();
  const isLargeText = useIsLargeText();
  const details = joinDetails(...classrooms, ...instructors);
  const times = joinDetails(
    ...sessions.map((session) => {
      const { startMinute } = getSessionTimes(session, schedule.periods);
      return `${formatWeekday(session.weekday, 'short')}\u00a0${formatTime(startMinute)}`;
    }),
  );
  const timetableName = showsTimetable ? schedule.timetable.name : null;

  return (
    <Card isFlush>
      <Touchable
        label={[course.name, details, times, timetableName].filter(Boolean).join(', ')}
        onPress={() => openCourse(course.id, { timetableId: course.timetableId })}
        style={rowStyles.row}
      >
        {!isLargeText && <IconTile icon={COURSE_ICONS[course.icon]} color={course.color} />}
        <View style={styles.text}>
          <HighlightedText text={course.name} font="semibold" />
          {details ? <HighlightedText text={details} variant="caption" tone="muted" /> : null}
          {times ? (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {times}
            </Text>
          ) : null}
          {timetableName && <StatusLabel icon={Layers} label={timetableName} />}
        </View>
        <Icon icon={ChevronRight} size="small" tone="muted" />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({ text: { flex: 1, gap: SPACING.xxs } });
