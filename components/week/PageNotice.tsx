import { router } from 'expo-router';
import BookPlus from 'lucide-react-native/icons/book-plus';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { MAX_EYEBROW_FONT_SCALE } from '@/components/ui/Headers';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/core/locale';
import type { GridPage } from '@/domains/schedule/grid/pages';
import { useSchedule } from '@/domains/schedule/hooks';
import { getTermRange } from '@/domains/schedule/term';
import { RADII, SCREEN_INSET, SPACING } from '@/tokens/layout';

interface NoticeProps {
  icon: IconComponent;
  title: string;
  action: string;
  onPress: () => void;
}

function Notice({ icon, title, action, onPress }: NoticeProps) {
  const styles = useStyles();
  return (
    <Touchable label={`${title}. ${action}`} onPress={onPress} style={styles.notice}>
      <Icon icon={icon} tone="accent" />
      <View style={styles.text}>
        <Text variant="label" maxFontSizeMultiplier={MAX_EYEBROW_FONT_SCALE}>
          {title}
        </Text>
        <Text
          variant="caption"
          font="semibold"
          tone="accent"
          maxFontSizeMultiplier={MAX_EYEBROW_FONT_SCALE}
        >
          {action}
        </Text>
      </View>
      <Icon icon={ChevronRight} size="small" tone="accent" />
    </Touchable>
  );
}

/** Says why a page has no classes, and what to do about it. */
export function PageNotice({
  page,
  onShowWeek,
}: {
  page: GridPage;
  onShowWeek: (weekNumber: number) => void;
}) {
  const schedule = useSchedule();
  const { formatDate } = useFormatter();
  const term = getTermRange(schedule);

  if (schedule.courses.length === 0) {
    return (
      <Notice
        icon={BookPlus}
        title="Add your first course"
        action="Tap its day and time in the grid"
        onPress={() => router.push('/course/new')}
      />
    );
  }
  const isBeforeTerm = page.dates.every((date) => date < term.start);
  const isAfterTerm = page.dates.every((date) => date > term.end);
  if (!isBeforeTerm && !isAfterTerm) return null;
  return (
    <Notice
      icon={isBeforeTerm ? CalendarRange : CalendarCheck}
      title={
        isBeforeTerm
          ? `Term starts ${formatDate(term.start)}`
          : `Last day of term: ${formatDate(term.end)}`
      }
      action="Go to week 1"
      onPress={() => onShowWeek(1)}
    />
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SCREEN_INSET,
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.sm + SPACING.xxs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
}));
