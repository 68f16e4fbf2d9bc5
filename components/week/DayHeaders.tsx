import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import type { IsoDate } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import type { GridLayout } from '@/domains/schedule/grid/layout';
import type { GridMetrics } from '@/domains/schedule/grid/metrics';
import { RADII, SIZES, SPACING } from '@/tokens/layout';

export function getDayHeaderHeight({ axisFontScale }: GridMetrics): number {
  return Math.round(SIZES.touchTarget * Math.max(1, axisFontScale));
}

/** Hidden from screen readers, for which each column introduces itself. */
export function DayHeaders({
  layout: { days, metrics },
  today,
}: {
  layout: GridLayout;
  today: IsoDate;
}) {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const textProps = {
    numberOfLines: 1,
    isCentered: true,
    maxFontSizeMultiplier: Math.max(1, metrics.axisFontScale),
  };
  const height = getDayHeaderHeight(metrics);
  const months = new Set(days.map(({ date }) => formatDate(date, 'month')));

  return (
    <View aria-hidden style={[styles.row, { height }]}>
      <View style={{ width: metrics.axisWidth }}>
        {[...months].map((month) => (
          <Text {...textProps} key={month} variant="micro" tone="muted">
            {month}
          </Text>
        ))}
      </View>
      {days.map(({ date }) => (
        <View key={date} style={[styles.cell, { width: metrics.columnWidth }]}>
          <View
            style={[
              styles.day,
              { height, minWidth: Math.min(height, metrics.columnWidth) },
              date === today && styles.today,
            ]}
          >
            <Text {...textProps} variant="micro" tone={date === today ? 'onAccent' : 'muted'}>
              {formatDate(date, 'weekdayShort')}
            </Text>
            <Text {...textProps} font="extrabold" tone={date === today ? 'onAccent' : 'text'}>
              {Number(date.slice(-2))}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { alignItems: 'center' },
  day: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingTop: SPACING.xxs,
    overflow: 'hidden',
    borderRadius: RADII.control,
  },
  today: { backgroundColor: colors.accentFill },
}));
