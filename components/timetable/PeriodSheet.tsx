import { useState } from 'react';

import { useSave } from '@/components/schedule/useSave';
import { FormSheet } from '@/components/ui/FormSheet';
import type { Schedule } from '@/domains/schedule/schema';
import { applyPeriods } from '@/domains/timetable/periodEdits';
import type { Period } from '@/domains/timetable/schema';

import { PeriodForm } from './PeriodForm';

interface PeriodSheetProps {
  schedule: Schedule;
  /** One of the schedule's periods, or a new one. */
  period: Period;
  onClose: () => void;
}

export function PeriodSheet({ schedule, period, onClose }: PeriodSheetProps) {
  const { saveEdit } = useSave();
  const [isDirty, setIsDirty] = useState(false);
  const isNew = !schedule.periods.some(({ id }) => id === period.id);
  const canRemove = !isNew && schedule.periods.length > 1;

  function savePeriods(periods: Period[], message: string, isDeletion = false) {
    const edit = (current: Schedule) => applyPeriods(current, periods);
    if (saveEdit(schedule.timetable.id, edit, { message, isDeletion, canUndo: isDeletion })) {
      onClose();
    }
  }

  return (
    <FormSheet
      title={isNew ? 'New period' : `Period ${period.index}`}
      message={isNew ? 'Its start time decides where it goes in the day.' : null}
      isDirty={isDirty}
      onClose={onClose}
    >
      <PeriodForm
        schedule={schedule}
        period={period}
        onDirtyChange={setIsDirty}
        onSave={(periods) => savePeriods(periods, isNew ? 'Period added' : 'Period saved')}
        onRemove={canRemove ? (periods) => savePeriods(periods, 'Period removed', true) : undefined}
      />
    </FormSheet>
  );
}
