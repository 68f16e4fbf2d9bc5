import type { ViewStyle } from 'react-native';

import type { Frame } from '@/domains/schedule/grid/columns';
import { type GridEntry, isClass } from '@/domains/schedule/grid/entries';
import { BLOCK_GAP } from '@/domains/schedule/grid/metrics';
import { isTakingPlace } from '@/domains/schedule/occurrences';
import type { OccurrenceStatus } from '@/domains/schedule/status';
import { type ColorScheme, PALETTES } from '@/tokens/colors';
import { getCourseColors } from '@/tokens/courseColors';

export interface BlockAppearance {
  fill: string;
  nameColor: string;
  detailColor: string;
  outline: Pick<ViewStyle, 'borderColor' | 'borderWidth' | 'borderStyle'> | null;
  isStruck: boolean;
}

/** The visible rectangle of a block, without the gap to its neighbours. */
export function getBlockRect({ top, left, width, height }: Frame) {
  return {
    top: top + BLOCK_GAP / 2,
    left: left + BLOCK_GAP / 2,
    width: width - BLOCK_GAP,
    height: height - BLOCK_GAP,
  };
}

function getBaseAppearance(
  entry: GridEntry,
  isPast: boolean,
  scheme: ColorScheme,
): BlockAppearance {
  const colors = PALETTES[scheme];
  if (!isClass(entry)) {
    return {
      fill: colors.card,
      nameColor: isPast ? colors.muted : colors.text,
      detailColor: colors.muted,
      outline: { borderColor: isPast ? colors.border : colors.outline, borderWidth: 1 },
      isStruck: entry.item.done,
    };
  }
  if (!isTakingPlace(entry)) {
    return {
      fill: colors.background,
      nameColor: colors.muted,
      detailColor: colors.muted,
      outline: { borderColor: colors.outline, borderWidth: 1, borderStyle: 'dashed' },
      isStruck: true,
    };
  }
  const { tint, fadedTint, foreground } = getCourseColors(entry.course.color, scheme);
  return {
    fill: isPast ? fadedTint : tint,
    nameColor: colors.text,
    detailColor: foreground,
    outline: entry.change && { borderColor: foreground, borderWidth: 1, borderStyle: 'dashed' },
    isStruck: false,
  };
}

export function getBlockAppearance(
  entry: GridEntry,
  status: OccurrenceStatus | null,
  scheme: ColorScheme,
): BlockAppearance {
  const appearance = getBaseAppearance(entry, status === 'past', scheme);
  if (status !== 'ongoing') return appearance;
  return { ...appearance, outline: { borderColor: PALETTES[scheme].accent, borderWidth: 1.5 } };
}
