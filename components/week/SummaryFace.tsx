import { StyleSheet, View } from 'react-native';

import { createStyles, useColors } from '@/components/ui/theme';
import { type BlockSize, fitEntryName } from '@/domains/schedule/grid/blockText';
import { type GridEntry, isClass } from '@/domains/schedule/grid/entries';
import type { GridMetrics } from '@/domains/schedule/grid/metrics';
import { RADII, SPACING } from '@/tokens/layout';

import { GridText } from './GridText';

const MAX_STRIPE_COUNT = 6;
const STRIPE_HEIGHT = 4;
const PADDING = 3;
/** The width of "+10 more", in ems. */
const MORE_LABEL_WIDTH = 4.7;

interface SummaryFaceProps {
  entries: GridEntry[];
  size: BlockSize;
  metrics: GridMetrics;
}

/** Many entries at once: a stripe for each, the one that started last, and a count of the rest. */
export function SummaryFace({ entries, size, metrics }: SummaryFaceProps) {
  const styles = useStyles();
  const colors = useColors();
  const width = (size.width - 2 * PADDING) / metrics.fontSize;
  const lineCount = Math.floor((size.height - STRIPE_HEIGHT - 3 * PADDING) / metrics.lineHeight);
  const named = entries.at(-1);
  const more = `+${entries.length - 1}${width >= MORE_LABEL_WIDTH ? ' more' : ''}`;

  return (
    <View style={styles.face}>
      <View style={styles.stripes}>
        {entries.slice(-MAX_STRIPE_COUNT).map((entry) => (
          <View
            key={entry.key}
            style={[
              styles.stripe,
              { backgroundColor: isClass(entry) ? entry.course.color : colors.outline },
            ]}
          />
        ))}
      </View>
      {named && lineCount > 0 && (
        <GridText
          lines={fitEntryName(named, { width, lineCount: Math.max(1, lineCount - 1) })}
          metrics={metrics}
        />
      )}
      {entries.length > 1 && lineCount > 1 && (
        <GridText lines={[more]} metrics={metrics} tone="muted" />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  face: {
    flex: 1,
    padding: PADDING - StyleSheet.hairlineWidth,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    overflow: 'hidden',
    borderRadius: SPACING.sm,
    backgroundColor: colors.card,
  },
  stripes: { flexDirection: 'row', gap: 1, marginVertical: PADDING / 2 },
  stripe: { flex: 1, height: STRIPE_HEIGHT, borderRadius: RADII.pill },
}));
