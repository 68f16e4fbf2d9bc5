import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyles, useScheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { indexById } from '@/core/collections';
import { listWeekdays } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import type { Session } from '@/domains/course/schema';
import { listOccupants } from '@/domains/course/slots';
import type { Schedule } from '@/domains/schedule/schema';
import { getPeriodStart } from '@/domains/timetable/schema';
import { getCourseColors } from '@/tokens/courseColors';
import { RADII, SIZES, SPACING } from '@/tokens/layout';

import { COURSE_ICONS } from './courseIcons';

// The columns cannot grow with the text.
const MAX_FONT_SCALE = 1.2;

interface SlotGridProps {
  schedule: Schedule;
  courseId: string;
  /** The unsaved sessions of the course. */
  courseSessions: readonly Session[];
  onSelect: (weekday: number, startPeriod: number) => void;
}

/** A small week in which one tap chooses a day and a period. It marks the periods in use. */
export function SlotGrid({ schedule, courseId, courseSessions, onSelect }: SlotGridProps) {
  const { periods, timetable } = schedule;
  const styles = useStyles();
  const scheme = useScheme();
  const { formatWeekday, formatCompactTime, formatTime } = useFormatter();
  const otherCoursesById = indexById(schedule.courses.filter(({ id }) => id !== courseId));
  const sessions = [
    ...courseSessions,
    ...schedule.sessions.filter((session) => session.courseId !== courseId),
  ];

  function renderCell(weekday: number, occupant: Session | undefined, offset: number) {
    const course = occupant && otherCoursesById.get(occupant.courseId);
    const isOwn = occupant?.courseId === courseId;
    const colors = course && getCourseColors(course.color, scheme);
    const period = periods[offset];
    const label = [
      formatWeekday(weekday),
      `period ${offset + 1}`,
      period && formatTime(getPeriodStart(period)),
      occupant && `taken by ${course?.name ?? 'this course'}`,
    ];
    return (
      <Touchable
        key={offset}
        testID="grid-slot"
        label={label.filter(Boolean).join(', ')}
        onPress={() => onSelect(weekday, offset + 1)}
        style={styles.cell}
      >
        <View
          style={[styles.slot, isOwn && styles.ownSlot, colors && { backgroundColor: colors.tint }]}
        >
          {course && (
            <Icon icon={COURSE_ICONS[course.icon]} size="small" color={colors?.foreground} />
          )}
          {isOwn && <Icon icon={Check} size="small" tone="onInverse" />}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.axis}>
        {periods.map((period) => (
          <View key={period.id} style={styles.axisLabel}>
            <Text variant="small" font="bold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {period.index}
            </Text>
            <Text variant="axis" tone="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatCompactTime(getPeriodStart(period))}
            </Text>
          </View>
        ))}
      </View>
      {listWeekdays(timetable.firstWeekday).map((weekday) => (
        <View key={weekday} style={styles.day}>
          <Text
            aria-hidden
            variant="small"
            tone="muted"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.dayName}
          >
            {formatWeekday(weekday, 'short')}
          </Text>
          {listOccupants(sessions, weekday, periods).map((occupant, offset) =>
            renderCell(weekday, occupant, offset),
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  axis: { width: SIZES.iconTile, justifyContent: 'flex-end' },
  axisLabel: { height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  day: { flex: 1 },
  dayName: { paddingBottom: SPACING.xs },
  cell: { height: SIZES.touchTarget, padding: SPACING.xxs },
  slot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.block,
    borderWidth: 1,
    borderColor: colors.border,
  },
  ownSlot: { backgroundColor: colors.inverse },
}));
