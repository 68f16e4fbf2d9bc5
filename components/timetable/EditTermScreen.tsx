import { useState } from 'react';

import { useSave } from '@/components/schedule/useSave';
import { FormScreen } from '@/components/ui/FormScreen';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useServices } from '@/core/services/context';
import { useScheduleStore } from '@/domains/schedule/hooks';
import type { Schedule } from '@/domains/schedule/schema';
import {
  applyTermSettings,
  listSessionsWithoutWeeks,
  type TermSettings,
} from '@/domains/timetable/termEdits';

import { ShrinkTermSheet } from './ShrinkTermSheet';
import { TermFields } from './TermFields';
import { TimetableNameField } from './TimetableNameField';
import { useTermForm } from './useTermForm';

export function EditTermScreen({ timetableId }: { timetableId: string }) {
  const store = useScheduleStore();
  const { generateId } = useServices();
  const { saveEdit } = useSave();
  const [schedule] = useState(() => store.getSchedule(timetableId));
  const form = useTermForm(schedule);
  const guard = useLeaveGuard(form.isDirty);
  const [unconfirmedSettings, setUnconfirmedSettings] = useState<TermSettings | null>(null);

  function saveTerm(settings: TermSettings) {
    const edit = (current: Schedule) => applyTermSettings(current, settings, generateId);
    const canUndo = settings.weekCount < schedule.timetable.weekCount;
    if (saveEdit(timetableId, edit, { message: 'Term saved', canUndo })) guard.leave();
  }

  function submitTerm(settings: TermSettings) {
    if (listSessionsWithoutWeeks(schedule, settings.weekCount).length === 0) saveTerm(settings);
    else setUnconfirmedSettings(settings);
  }

  return (
    <FormScreen
      title="Edit term"
      guard={guard}
      error={form.submitError}
      onSubmit={form.handleSubmit(submitTerm)}
    >
      <TimetableNameField control={form.control} />
      <TermFields control={form.control} term={form.draft} />
      <Text variant="caption" tone="muted">
        If you add weeks, classes that run every week, or in odd or even weeks, carry on.
      </Text>
      {unconfirmedSettings && (
        <ShrinkTermSheet
          schedule={schedule}
          weekCount={unconfirmedSettings.weekCount}
          onConfirm={() => saveTerm(unconfirmedSettings)}
          onClose={() => setUnconfirmedSettings(null)}
        />
      )}
    </FormScreen>
  );
}
