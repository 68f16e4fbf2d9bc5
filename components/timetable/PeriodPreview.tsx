import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createStyles, useIsLargeText } from '@/components/ui/theme';
import { useFormatter } from '@/core/locale';
import { getPeriodEnd, getPeriodStart, type PeriodTimes } from '@/domains/timetable/schema';
import { formatPeriodTimes } from '@/domains/timetable/wording';
import { RADII, SPACING } from '@/tokens/layout';

/** Each period as a tile with its number, start and end, as on the grid's axis. */
export function PeriodPreview({ periods }: { periods: readonly PeriodTimes[] }) {
  const styles = useStyles();
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();

  return (
    <View role="list" aria-label="Preview of the periods" style={styles.tiles}>
      {periods.map((period, offset) => (
        <View
          key={period.start}
          accessible
          role="listitem"
          aria-label={`Period ${offset + 1}, ${formatPeriodTimes(period, formatter)}`}
          style={[styles.cell, isLargeText && styles.wideCell]}
        >
          <View style={styles.tile}>
            <Text variant="label" font="bold" tone="accent">
              {offset + 1}
            </Text>
            <Text variant="micro" font="mono">
              {formatter.formatCompactTime(getPeriodStart(period))}
            </Text>
            <Text variant="micro" font="mono" tone="muted">
              {formatter.formatCompactTime(getPeriodEnd(period))}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xxs },
  cell: { width: '20%', padding: SPACING.xxs },
  wideCell: { width: '33.3%' },
  tile: {
    alignItems: 'center',
    paddingVertical: SPACING.xs + SPACING.xxs,
    borderRadius: RADII.block,
    backgroundColor: colors.inset,
  },
}));
