import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import type { IsoDate } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import { formatList } from '@/core/text';
import type { SummaryBlock } from '@/domains/schedule/grid/columns';
import { getEntryName } from '@/domains/schedule/grid/entries';
import type { GridMetrics } from '@/domains/schedule/grid/metrics';

import { getBlockRect } from './blockAppearance';
import { useGridActions } from './gridActions';
import { SummaryFace } from './SummaryFace';

interface SummaryButtonProps {
  block: SummaryBlock;
  date: IsoDate;
  metrics: GridMetrics;
}

export function SummaryButton({ block, date, metrics }: SummaryButtonProps) {
  const { formatDate, formatTimeRange } = useFormatter();
  const { listEntries } = useGridActions();
  const rect = getBlockRect(block);
  const names = formatList(block.entries.map(getEntryName));
  return (
    <Touchable
      testID="grid-summary"
      label={`${names}, ${formatDate(date, 'long')}, ${formatTimeRange(block)}`}
      accessibilityHint="Lists them"
      onPress={() => listEntries(block.entries)}
      style={[styles.block, rect]}
    >
      <SummaryFace entries={block.entries} size={rect} metrics={metrics} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ block: { position: 'absolute' } });
