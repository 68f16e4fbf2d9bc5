import { View } from 'react-native';

import { createStyles } from '@/components/ui/theme';
import { useClock } from '@/core/clock';
import { getMinuteOfDay } from '@/core/dates';
import { findNowOffset, type VerticalScale } from '@/domains/schedule/grid/scale';
import { RADII } from '@/tokens/layout';

const LINE_THICKNESS = 2;
const DOT_SIZE = 8;

function useNowOffset(scale: VerticalScale): number | null {
  return useClock((now) => findNowOffset(scale, getMinuteOfDay(now)));
}

interface NowLineProps {
  scale: VerticalScale;
  /** Within a block: the block's own offset, and the part of it that has no text. */
  blank?: { blockTop: number; top: number; bottom: number };
}

/**
 * The current time. A column draws the line behind its blocks, and a block continues it where it
 * has no text, so the line never crosses a word.
 */
export function NowLine({ scale, blank }: NowLineProps) {
  const styles = useStyles();
  const offset = useNowOffset(scale);
  if (offset === null) return null;
  const top = offset - (blank?.blockTop ?? 0) - LINE_THICKNESS / 2;
  if (blank && (top < blank.top || top + LINE_THICKNESS > blank.bottom)) return null;
  return <View testID={blank ? 'now-line-in-block' : 'now-line'} style={[styles.line, { top }]} />;
}

/** The head of the line, which stays visible over any block. */
export function NowDot({ scale }: { scale: VerticalScale }) {
  const styles = useStyles();
  const offset = useNowOffset(scale);
  return offset !== null && <View style={[styles.dot, { top: offset - DOT_SIZE / 2 }]} />;
}

const useStyles = createStyles((colors) => ({
  line: {
    position: 'absolute',
    left: 1,
    right: 1,
    height: LINE_THICKNESS,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  dot: {
    position: 'absolute',
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
