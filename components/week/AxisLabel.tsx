import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useClock } from '@/core/clock';
import { getMinuteOfDay } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import { BLOCK_LINE_HEIGHT, type GridMetrics } from '@/domains/schedule/grid/metrics';
import type { ScaleRow } from '@/domains/schedule/grid/scale';
import { SPACING } from '@/tokens/layout';

interface AxisLabelProps {
  row: ScaleRow;
  metrics: GridMetrics;
  /** Marks the row while the current time is in it. */
  showsNow: boolean;
}

/** An hour beside its line, or a period's number, start and end. */
export function AxisLabel({ row, metrics, showsNow }: AxisLabelProps) {
  const { formatTime, formatCompactTime } = useFormatter();
  const isCurrent = useClock((now) => {
    const minute = getMinuteOfDay(now);
    return showsNow && row.startMinute <= minute && minute < row.endMinute;
  });
  const textProps = { maxFontSizeMultiplier: Math.max(1, metrics.axisFontScale), isCentered: true };
  const times =
    row.kind === 'hour'
      ? formatTime(row.startMinute).replace(':00 ', ' ')
      : `${formatCompactTime(row.startMinute)}\n${formatCompactTime(row.endMinute)}`;
  const padding = row.height > metrics.minRowHeight + SPACING.xs ? SPACING.xs : SPACING.xxs;
  const top =
    row.top + (row.kind === 'hour' ? (-BLOCK_LINE_HEIGHT * metrics.axisFontScale) / 2 : padding);

  return (
    <View style={[styles.label, { top, width: metrics.axisWidth }]}>
      {row.periodIndex !== null && (
        <Text {...textProps} variant="small" font="bold" tone={isCurrent ? 'accent' : 'text'}>
          {row.periodIndex}
        </Text>
      )}
      <Text {...textProps} variant="axis" tone={isCurrent ? 'accent' : 'muted'}>
        {times}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', left: 0 } });
