import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Headers';
import { Screen, ScreenFooter, useScreenContentStyle } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useTimetables } from '@/domains/schedule/hooks';
import type { Timetable } from '@/domains/timetable/schema';

import { DeleteTimetableSheet } from './DeleteTimetableSheet';
import { RenameTimetableSheet } from './RenameTimetableSheet';
import { TimetableActionsSheet } from './TimetableActionsSheet';
import { TimetableCard } from './TimetableCard';

interface OpenSheet {
  kind: 'actions' | 'rename' | 'delete';
  timetable: Timetable;
}

export function TimetableListScreen() {
  const timetables = useTimetables();
  const contentStyle = useScreenContentStyle();
  const [requestedSheet, setRequestedSheet] = useState<OpenSheet | null>(null);
  // A deletion that removes calendar events can finish while any sheet of its timetable is open.
  const sheet = timetables.some(({ id }) => id === requestedSheet?.timetable.id)
    ? requestedSheet
    : null;
  const closeSheet = () => setRequestedSheet(null);

  return (
    <Screen>
      <StackHeader title="Timetables" />
      <FlatList
        data={[...timetables].reverse()}
        contentContainerStyle={contentStyle}
        renderItem={({ item: timetable }) => (
          <TimetableCard
            timetable={timetable}
            onPress={() => setRequestedSheet({ kind: 'actions', timetable })}
          />
        )}
        ListFooterComponent={
          <Text variant="caption" tone="muted">
            Today, Week and reminders follow the active timetable.
          </Text>
        }
      />
      <ScreenFooter>
        <Button icon={Plus} label="New timetable" onPress={() => router.push('/timetable/new')} />
      </ScreenFooter>
      {sheet?.kind === 'actions' && (
        <TimetableActionsSheet
          timetable={sheet.timetable}
          onRename={() => setRequestedSheet({ ...sheet, kind: 'rename' })}
          onDelete={() => setRequestedSheet({ ...sheet, kind: 'delete' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'rename' && (
        <RenameTimetableSheet timetable={sheet.timetable} onClose={closeSheet} />
      )}
      {sheet?.kind === 'delete' && (
        <DeleteTimetableSheet timetable={sheet.timetable} onClose={closeSheet} />
      )}
    </Screen>
  );
}
