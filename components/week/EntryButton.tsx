import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useClock } from '@/core/clock';
import { useFormatter } from '@/core/locale';
import type { EntryBlock } from '@/domains/schedule/grid/columns';
import { isClass } from '@/domains/schedule/grid/entries';
import type { GridLayout } from '@/domains/schedule/grid/layout';
import { usePreferences } from '@/domains/settings/hooks';

import { getBlockRect } from './blockAppearance';
import { BlockFace } from './BlockFace';
import { describeEntry, getEntryStatus } from './entryLabels';
import { useGridActions } from './gridActions';
import { NowLine } from './NowLine';

const CLASS_ACTIONS = [{ name: 'longpress', label: 'Cancel or move this class' }];

/** The block of one class or item. A clock tick re-renders it only when its status changes. */
export function EntryButton({ block, layout }: { block: EntryBlock; layout: GridLayout }) {
  const { entry, overlapGroup } = block;
  const formatter = useFormatter();
  const { statusEmphasis } = usePreferences();
  const { openEntry, listEntries, openClassActions } = useGridActions();
  const status = useClock((now) => getEntryStatus(entry, now));
  const rect = getBlockRect(block);
  const openActions = isClass(entry) ? () => openClassActions(entry) : undefined;

  const renderNowLine = (top: number, bottom: number) =>
    status === 'ongoing' && (
      <NowLine scale={layout.scale} blank={{ blockTop: rect.top, top, bottom }} />
    );

  return (
    <Touchable
      testID="grid-block"
      label={describeEntry(entry, status, formatter)}
      onPress={() => (overlapGroup ? listEntries(overlapGroup) : openEntry(entry))}
      onLongPress={openActions}
      accessibilityActions={openActions && CLASS_ACTIONS}
      onAccessibilityAction={openActions}
      style={[styles.block, rect]}
    >
      <BlockFace
        entry={entry}
        size={rect}
        metrics={layout.metrics}
        status={statusEmphasis ? status : null}
        renderInBlank={renderNowLine}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ block: { position: 'absolute' } });
