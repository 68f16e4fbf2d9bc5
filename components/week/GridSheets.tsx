import { type PropsWithChildren, useMemo, useState } from 'react';

import { PhoneEventSheet } from '@/components/calendar/PhoneEventSheet';
import { OccurrenceActionsSheet } from '@/components/changes/OccurrenceActionsSheet';
import { openItemEditor } from '@/components/item/itemLinks';
import { openCourseDetail } from '@/components/schedule/occurrenceLinks';
import { useFormatter } from '@/core/locale';
import { useServices } from '@/core/services/context';
import type { AgendaItem } from '@/domains/item/segments';
import { type GridEntry, isClass } from '@/domains/schedule/grid/entries';
import type { Occurrence } from '@/domains/schedule/occurrences';

import { EntryListSheet } from './EntryListSheet';
import { type GridActions, GridActionsContext } from './gridActions';

type OpenSheet =
  | { kind: 'entries'; entries: GridEntry[] }
  | { kind: 'classActions'; occurrence: Occurrence }
  | { kind: 'phoneEvent'; item: AgendaItem };

/** Provides what a tap on a block does, and shows the sheets that it opens. */
export function GridSheets({ children }: PropsWithChildren) {
  const { haptics } = useServices();
  const { formatDate } = useFormatter();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);

  const actions = useMemo<GridActions>(
    () => ({
      openEntry(entry) {
        if (isClass(entry)) openCourseDetail(entry);
        else if (entry.item.kind === 'phoneEvent')
          setSheet({ kind: 'phoneEvent', item: entry.item });
        else openItemEditor(entry.item.id);
      },
      listEntries: (entries) => setSheet({ kind: 'entries', entries }),
      openClassActions(occurrence) {
        haptics.play('selection');
        setSheet({ kind: 'classActions', occurrence });
      },
    }),
    [haptics],
  );

  return (
    <GridActionsContext value={actions}>
      {children}
      {sheet?.kind === 'entries' && sheet.entries[0] && (
        <EntryListSheet
          title={formatDate(sheet.entries[0].date, 'long')}
          entries={sheet.entries}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'classActions' && (
        <OccurrenceActionsSheet occurrence={sheet.occurrence} onClose={closeSheet} />
      )}
      {sheet?.kind === 'phoneEvent' && <PhoneEventSheet item={sheet.item} onClose={closeSheet} />}
    </GridActionsContext>
  );
}
