import { useState } from 'react';

import { useSave } from '@/components/schedule/useSave';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useScheduleStore } from '@/domains/schedule/hooks';
import type { Timetable } from '@/domains/timetable/schema';
import { describeContents } from '@/domains/timetable/wording';

interface DeleteTimetableSheetProps {
  timetable: Timetable;
  onClose: () => void;
}

export function DeleteTimetableSheet({ timetable, onClose }: DeleteTimetableSheetProps) {
  const store = useScheduleStore();
  const { reportWrite } = useSave();
  const [contents] = useState(() => describeContents(store.getSchedule(timetable.id)));

  function deleteTimetable() {
    const result = store.deleteTimetable(timetable.id);
    const successor = timetable.isActive ? store.getState().schedule?.timetable : undefined;
    const message = `Deleted ${timetable.name}${successor ? `. ${successor.name} is now active.` : ''}`;
    reportWrite(result, { message, isDeletion: true });
  }

  return (
    <ConfirmSheet
      title={`Delete ${timetable.name}?`}
      message={`${contents ? `Its ${contents} will be deleted too` : 'It has no courses'}. This cannot be undone.`}
      confirmLabel="Delete timetable"
      isDestructive
      onConfirm={deleteTimetable}
      onClose={onClose}
    />
  );
}
