import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ITEM_ICONS } from '@/components/item/itemIcons';
import { useScheme } from '@/components/ui/theme';
import { useFormatter } from '@/core/locale';
import { type BlockSize, MIN_UPRIGHT_WIDTH } from '@/domains/schedule/grid/blockText';
import { type GridEntry, isClass } from '@/domains/schedule/grid/entries';
import type { GridMetrics } from '@/domains/schedule/grid/metrics';
import type { OccurrenceStatus } from '@/domains/schedule/status';
import { RADII } from '@/tokens/layout';

import { getBlockAppearance } from './blockAppearance';
import { listEntryTags } from './entryLabels';
import { SidewaysText } from './SidewaysText';
import { UprightText } from './UprightText';

interface BlockFaceProps {
  entry: GridEntry;
  size: BlockSize;
  metrics: GridMetrics;
  /** Null draws the block without status emphasis. */
  status: OccurrenceStatus | null;
  renderInBlank?: (top: number, bottom: number) => ReactNode;
}

/** What a class or an item looks like. It fills its parent. */
export function BlockFace({ entry, size, metrics, status, renderInBlank }: BlockFaceProps) {
  const { formatCompactTime } = useFormatter();
  const appearance = getBlockAppearance(entry, status, useScheme());
  const tags = listEntryTags(entry, status);
  if (!isClass(entry) && tags.length === 0) {
    tags.push({ icon: ITEM_ICONS[entry.item.kind], label: formatCompactTime(entry.startMinute) });
  }
  const textProps = { entry, size, metrics, appearance, tags };
  const corners = { borderRadius: Math.min(RADII.block, size.width / 6 + 1) };

  return (
    <View style={[styles.face, corners, { backgroundColor: appearance.fill }]}>
      {appearance.outline && (
        <View style={[StyleSheet.absoluteFill, corners, appearance.outline]} />
      )}
      {size.width < MIN_UPRIGHT_WIDTH ? (
        <SidewaysText {...textProps} />
      ) : (
        <UprightText {...textProps} renderInBlank={renderInBlank} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ face: { flex: 1, overflow: 'hidden' } });
