import { useRef, useState } from 'react';
import { FlatList } from 'react-native';

import { useSave } from '@/components/schedule/useSave';
import { useOpenWeek } from '@/components/timetable/useOpenWeek';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Headers';
import { Screen, ScreenFooter, useScreenContentStyle } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/core/services/context';
import { formatCount } from '@/core/text';
import { useScheduleStore } from '@/domains/schedule/hooks';
import type { Schedule } from '@/domains/schedule/schema';
import type { Timetable } from '@/domains/timetable/schema';
import { findFormerlyActive, planRestore } from '@/domains/transfer/planRestore';
import type { ImportedFile } from '@/domains/transfer/readDocuments';

import { ImportedFileCard } from './ImportedFileCard';
import { useImportFiles } from './useImportFiles';

function describeOutcome(sources: readonly Schedule[], current: Timetable | undefined): string {
  if (sources.length === 0) return 'None of these files can be imported.';
  if (!current) return 'Each file becomes a timetable on this phone.';
  const activation = findFormerlyActive(sources)
    ? 'Reminders switch to the one marked Active.'
    : `${current.name} stays active.`;
  return `Your current timetables are kept. ${activation}`;
}

/** Adds the valid ones of several files in one transaction. */
export function RestoreScreen({ files }: { files: readonly ImportedFile[] }) {
  const { clock, generateId } = useServices();
  const store = useScheduleStore();
  const openWeek = useOpenWeek();
  const { reportWrite } = useSave();
  const importFiles = useImportFiles('replace');
  const contentStyle = useScreenContentStyle();
  // Read once, since saving replaces the active timetable while this screen is still visible.
  const [current] = useState(() => store.getState().schedule?.timetable);
  const isSaved = useRef(false);

  const sources = files.flatMap((file) => (file.status === 'valid' ? file.schedule : []));
  const formerlyActive = findFormerlyActive(sources);
  const timetableCount = formatCount(sources.length, 'timetable');

  function restoreTimetables() {
    if (isSaved.current) return;
    const plan = planRestore(sources, store.getState().timetables, generateId, clock.getNow());
    const result = store.addSchedules(plan.schedules, plan.activeId);
    isSaved.current = reportWrite(result, { message: `Added ${timetableCount}` });
    if (isSaved.current) openWeek();
  }

  return (
    <Screen>
      <StackHeader title="Import files" exit="close" />
      <FlatList
        data={files}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={<Text tone="muted">{describeOutcome(sources, current)}</Text>}
        renderItem={({ item }) => (
          <ImportedFileCard
            file={item}
            becomesActive={item.status === 'valid' && item.schedule === formerlyActive}
          />
        )}
      />
      <ScreenFooter>
        {sources.length > 0 ? (
          <Button label={`Add ${timetableCount}`} onPress={restoreTimetables} />
        ) : (
          <Button label="Choose other files" onPress={importFiles} />
        )}
      </ScreenFooter>
    </Screen>
  );
}
