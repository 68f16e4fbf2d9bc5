import { View } from 'react-native';

import { openChangeEditor } from '@/components/changes/changeLinks';
import { createStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/core/locale';
import { formatCount } from '@/core/text';
import type { GridDay, GridLayout } from '@/domains/schedule/grid/layout';
import { BLOCK_GAP, type GridMetrics } from '@/domains/schedule/grid/metrics';
import { fitTitle } from '@/domains/schedule/grid/textFit';
import { SPACING } from '@/tokens/layout';

import { describeEntry } from './entryLabels';
import { useGridActions } from './gridActions';
import { GridText } from './GridText';

const PADDING = 3;

interface DayChipProps {
  text: string;
  label: string;
  tone: 'success' | 'warning' | 'text';
  metrics: GridMetrics;
  onPress: () => void;
}

function DayChip({ text, label, tone, metrics, onPress }: DayChipProps) {
  const styles = useStyles();
  const width = (metrics.columnWidth - BLOCK_GAP - 1.5 * PADDING) / metrics.fontSize;
  return (
    <Touchable
      testID="grid-chip"
      label={label}
      onPress={onPress}
      style={[styles.chip, styles[tone]]}
    >
      <GridText lines={fitTitle(text, { width, lineCount: 2 })} metrics={metrics} tone={tone} />
    </Touchable>
  );
}

function DayChips({ day, metrics }: { day: GridDay; metrics: GridMetrics }) {
  const { daysOff, makeUpDay, allDaySegments } = day;
  const formatter = useFormatter();
  const { openEntry, listEntries } = useGridActions();
  const dateText = formatter.formatDate(day.date, 'long');
  const [segment] = allDaySegments;

  return (
    <>
      {daysOff && (
        <DayChip
          text={daysOff.name}
          label={`${daysOff.name}, ${dateText}, day off`}
          tone="success"
          metrics={metrics}
          onPress={() => openChangeEditor(daysOff)}
        />
      )}
      {makeUpDay && (
        <DayChip
          text={`As ${formatter.formatDate(makeUpDay.sourceDate, 'short')}`}
          label={`Make-up day, ${dateText}, has the classes of ${formatter.formatDate(makeUpDay.sourceDate, 'long')}`}
          tone="warning"
          metrics={metrics}
          onPress={() => openChangeEditor(makeUpDay)}
        />
      )}
      {segment && allDaySegments.length === 1 && (
        <DayChip
          text={segment.item.title}
          label={describeEntry(segment, null, formatter)}
          tone="text"
          metrics={metrics}
          onPress={() => openEntry(segment)}
        />
      )}
      {allDaySegments.length > 1 && (
        <DayChip
          text={formatCount(allDaySegments.length, 'event')}
          label={`${formatCount(allDaySegments.length, 'all-day event')}, ${dateText}`}
          tone="text"
          metrics={metrics}
          onPress={() => listEntries(allDaySegments)}
        />
      )}
    </>
  );
}

/** Days off, make-up days and all-day events, under their day's header. */
export function AllDayRow({ layout: { days, metrics } }: { layout: GridLayout }) {
  const styles = useStyles();
  const hasChips = days.some(
    (day) => (day.daysOff ?? day.makeUpDay ?? day.allDaySegments[0]) !== undefined,
  );
  if (!hasChips) return null;
  return (
    <View style={[styles.row, { paddingLeft: metrics.axisWidth }]}>
      {days.map((day) => (
        <View key={day.date} style={[styles.day, { width: metrics.columnWidth }]}>
          <DayChips day={day} metrics={metrics} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', paddingTop: SPACING.xs },
  day: { gap: BLOCK_GAP, paddingHorizontal: BLOCK_GAP / 2 },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: PADDING,
    overflow: 'hidden',
    borderRadius: SPACING.sm,
  },
  success: { backgroundColor: colors.successTint },
  warning: { backgroundColor: colors.warningTint },
  text: {
    padding: PADDING - 1,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
