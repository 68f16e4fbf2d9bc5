import { View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { createStyles, useIsLargeText } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/core/clock';
import { listIntegers } from '@/core/collections';
import { useFormatter } from '@/core/locale';
import { useServices } from '@/core/services/context';
import { useSchedule } from '@/domains/schedule/hooks';
import { getWeekNumber, getWeekRange } from '@/domains/schedule/term';
import { RADII, SIZES, SPACING } from '@/tokens/layout';

interface WeekSelectorSheetProps {
  selectedWeeks: number[];
  onSelect: (weekNumber: number) => void;
  onClose: () => void;
}

export function WeekSelectorSheet({ selectedWeeks, onSelect, onClose }: WeekSelectorSheetProps) {
  const styles = useStyles();
  const schedule = useSchedule();
  const { haptics } = useServices();
  const { formatDate, formatDateRange } = useFormatter();
  const isLargeText = useIsLargeText();
  const currentWeek = getWeekNumber(schedule, useToday());

  function selectWeek(weekNumber: number) {
    haptics.play('selection');
    onClose();
    onSelect(weekNumber);
  }

  return (
    <Sheet title="Go to week" onClose={onClose}>
      <View role="radiogroup" aria-label="Week" style={styles.weeks}>
        {listIntegers(1, schedule.timetable.weekCount).map((weekNumber) => {
          const range = getWeekRange(schedule, weekNumber);
          const isSelected = selectedWeeks.includes(weekNumber);
          const isCurrent = weekNumber === currentWeek;
          const tone = isSelected ? 'onInverse' : isCurrent ? 'accent' : null;
          return (
            <View key={weekNumber} style={[styles.cell, isLargeText && styles.largeCell]}>
              <Touchable
                role="radio"
                label={`Week ${weekNumber}, ${formatDateRange(range)}${isCurrent ? ', this week' : ''}`}
                aria-checked={isSelected}
                onPress={() => selectWeek(weekNumber)}
                style={[styles.week, isCurrent && styles.current, isSelected && styles.selected]}
              >
                <Text variant="heading" tone={tone ?? 'text'}>
                  {weekNumber}
                </Text>
                <Text variant="micro" tone={tone ?? 'muted'} isCentered>
                  {isCurrent ? 'Now' : formatDate(range.start, 'short')}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  weeks: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '20%', padding: SPACING.xs },
  largeCell: { width: '33.3%' },
  week: {
    flexGrow: 1,
    minHeight: SIZES.row,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  current: { backgroundColor: colors.accentTint },
  selected: { backgroundColor: colors.inverse },
}));
