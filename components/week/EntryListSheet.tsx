import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { type GridEntry, isClass } from '@/domains/schedule/grid/entries';
import { SPACING } from '@/tokens/layout';

import { EntryRow } from './EntryRow';
import { useGridActions } from './gridActions';

/** A longer list takes the whole screen and is virtualized. */
const MAX_SHORT_LIST_LENGTH = 10;

interface EntryListSheetProps {
  title: string;
  entries: GridEntry[];
  showsWeekdays?: boolean;
  footer?: ReactNode;
  onClose: () => void;
}

/** Entries that the grid has no room to show in full. */
export function EntryListSheet({
  entries,
  showsWeekdays = false,
  ...sheetProps
}: EntryListSheetProps) {
  const { openEntry, openClassActions } = useGridActions();

  function closeAndRun(action: () => void) {
    sheetProps.onClose();
    action();
  }

  const renderRow = (entry: GridEntry) => (
    <EntryRow
      key={entry.key}
      entry={entry}
      showsWeekday={showsWeekdays}
      onPress={() => closeAndRun(() => openEntry(entry))}
      onLongPress={isClass(entry) ? () => closeAndRun(() => openClassActions(entry)) : undefined}
    />
  );

  if (entries.length <= MAX_SHORT_LIST_LENGTH) {
    return (
      <Sheet {...sheetProps} layout="rows">
        {entries.map(renderRow)}
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} layout="full">
      <FlatList
        data={entries}
        renderItem={({ item }) => renderRow(item)}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: SPACING.xs } });
