import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { useFormatter } from '@/core/locale';
import { formatList } from '@/core/text';
import type { GridBlock } from '@/domains/schedule/grid/columns';
import { computeGridLayout } from '@/domains/schedule/grid/layout';
import { computeGridMetrics, type GridMetrics } from '@/domains/schedule/grid/metrics';
import { getPreviewPage } from '@/domains/schedule/grid/preview';
import type { Schedule } from '@/domains/schedule/schema';
import { SCREEN_INSET, SPACING } from '@/tokens/layout';

import { getBlockRect } from './blockAppearance';
import { BlockFace } from './BlockFace';
import { GridCanvas } from './GridCanvas';
import { SummaryFace } from './SummaryFace';

function StaticBlock({ block, metrics }: { block: GridBlock; metrics: GridMetrics }) {
  const styles = useStyles();
  const rect = getBlockRect(block);
  return (
    <View style={[styles.block, rect]}>
      {block.kind === 'entry' ? (
        <BlockFace entry={block.entry} size={rect} metrics={metrics} status={null} />
      ) : (
        <SummaryFace entries={block.entries} size={rect} metrics={metrics} />
      )}
    </View>
  );
}

/** A picture of the busiest week of a schedule, which need not be saved. */
export function WeekPreview({ schedule }: { schedule: Schedule }) {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth - 2 * SCREEN_INSET);
  const layout = useMemo(() => {
    // A holiday in the chosen week would hide classes that the timetable has.
    const usualSchedule = { ...schedule, changes: [] };
    const page = getPreviewPage(usualSchedule);
    const metrics = computeGridMetrics(width, page.dates.length, fontScale);
    return computeGridLayout(usualSchedule, page, [], {
      metrics,
      timeAxis: false,
      fittedHeight: 0,
    });
  }, [schedule, width, fontScale]);
  const { axisWidth, columnWidth, axisFontScale } = layout.metrics;
  const courseNames = formatList(schedule.courses.map(({ name }) => name)) || 'no courses';

  return (
    <Card isFlush accessible role="img" aria-label={`Preview of a week with ${courseNames}`}>
      <View
        style={styles.content}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={[styles.weekdays, { paddingLeft: axisWidth }]}>
          {layout.days.map(({ date }) => (
            <Text
              key={date}
              variant="micro"
              tone="muted"
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={Math.max(1, axisFontScale)}
              style={{ width: columnWidth }}
            >
              {formatDate(date, 'weekdayShort')}
            </Text>
          ))}
        </View>
        <GridCanvas
          layout={layout}
          showsNow={false}
          renderDay={({ blocks }) =>
            blocks.map((block) => (
              <StaticBlock key={block.key} block={block} metrics={layout.metrics} />
            ))
          }
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  content: { paddingVertical: SPACING.md },
  weekdays: { flexDirection: 'row' },
  block: { position: 'absolute' },
}));
