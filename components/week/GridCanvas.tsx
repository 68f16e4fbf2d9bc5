import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { formatDuration } from '@/core/text';
import type { BreakBand, GridDay, GridLayout } from '@/domains/schedule/grid/layout';
import { BLOCK_GAP, type GridMetrics } from '@/domains/schedule/grid/metrics';
import { measureText } from '@/domains/schedule/grid/textWidth';
import { RADII, SPACING } from '@/tokens/layout';
import { TEXT_STYLES } from '@/tokens/typography';

import { AxisLabel } from './AxisLabel';

/** Leaves room for the first hour's label, which is centred on the top line. */
export const CANVAS_MARGIN = SPACING.sm;

function BreakLabel({ band, metrics }: { band: BreakBand; metrics: GridMetrics }) {
  const styles = useStyles();
  const { axisWidth, columnWidth, axisFontScale, breakLabelHeight } = metrics;
  const width = band.labelColumns.count * columnWidth;
  const duration = formatDuration(band.minuteCount);
  const fontSize = TEXT_STYLES.micro.fontSize * axisFontScale;
  const label = [`${duration} break`, duration].find(
    (text) => measureText(text) * fontSize + 2 * SPACING.sm <= width,
  );
  if (!label) return null;

  const left = axisWidth + band.labelColumns.firstIndex * columnWidth;
  return (
    <View
      aria-hidden
      style={[styles.breakLabel, { top: band.labelTop, left, width, height: breakLabelHeight }]}
    >
      <Text
        variant="micro"
        tone="muted"
        maxFontSizeMultiplier={Math.max(1, axisFontScale)}
        style={styles.breakText}
      >
        {label}
      </Text>
    </View>
  );
}

interface GridCanvasProps {
  layout: GridLayout;
  /** Whether the page has today's column. */
  showsNow: boolean;
  renderDay: (day: GridDay) => ReactNode;
}

/** The axis, the lines and the breaks, with a column for each day on top. */
export function GridCanvas({ layout, showsNow, renderDay }: GridCanvasProps) {
  const styles = useStyles();
  const { metrics, scale, days, breakBands } = layout;
  const { axisWidth, columnWidth } = metrics;
  const span = { left: axisWidth, width: columnWidth * days.length };
  const labelledRows = scale.rows.filter(({ kind }) => kind !== 'break');
  const linedRows = scale.rows.filter(
    ({ kind }, index) => kind !== 'break' && scale.rows[index - 1]?.kind !== 'break',
  );

  return (
    <View style={[styles.canvas, { height: scale.height, paddingLeft: axisWidth }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {labelledRows.map((row) => (
          <AxisLabel key={row.top} row={row} metrics={metrics} showsNow={showsNow} />
        ))}
        {linedRows.map(({ top }) => (
          <View key={top} style={[styles.line, span, { top }]} />
        ))}
        {breakBands.map(({ top, height }) => (
          <View
            key={top}
            style={[styles.band, span, { top: top + BLOCK_GAP, height: height - 2 * BLOCK_GAP }]}
          />
        ))}
      </View>
      {days.map((day) => (
        // An uncollapsed view keeps a screen reader within one day until it has read all of it.
        <View key={day.date} collapsable={false} style={{ width: columnWidth }}>
          {day.daysOff && <View style={styles.dayOff} />}
          {renderDay(day)}
        </View>
      ))}
      {breakBands.map((band) => (
        <BreakLabel key={band.top} band={band} metrics={metrics} />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  canvas: { flexDirection: 'row', marginTop: CANVAS_MARGIN },
  line: { position: 'absolute', height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  band: { position: 'absolute', borderRadius: RADII.block, backgroundColor: colors.inset },
  breakLabel: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // Opaque, so that the current-time line passes behind it.
  breakText: { paddingHorizontal: SPACING.xs, backgroundColor: colors.inset },
  dayOff: {
    position: 'absolute',
    inset: BLOCK_GAP / 2,
    borderRadius: RADII.block,
    backgroundColor: colors.inset,
  },
}));
