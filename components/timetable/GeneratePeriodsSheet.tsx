import { useState } from 'react';

import { useSave } from '@/components/schedule/useSave';
import { FormSheet } from '@/components/ui/FormSheet';
import { useServices } from '@/core/services/context';
import { formatCount } from '@/core/text';
import type { Schedule } from '@/domains/schedule/schema';
import {
  applyPeriods,
  listBlockingCourses,
  regeneratePeriods,
} from '@/domains/timetable/periodEdits';
import type { PeriodTimes } from '@/domains/timetable/schema';
import { describeBlockingCourses } from '@/domains/timetable/wording';

import { GeneratePeriodsForm } from './GeneratePeriodsForm';

interface GeneratePeriodsSheetProps {
  schedule: Schedule;
  onClose: () => void;
}

export function GeneratePeriodsSheet({ schedule, onClose }: GeneratePeriodsSheetProps) {
  const { generateId } = useServices();
  const { saveEdit } = useSave();
  const [isDirty, setIsDirty] = useState(false);

  function findRefusal(times: PeriodTimes[]): string | null {
    const courses = listBlockingCourses(schedule, schedule.periods.slice(0, times.length));
    if (courses.length === 0) return null;
    return `${describeBlockingCourses(courses)} a period after period ${times.length}`;
  }

  function savePeriods(times: PeriodTimes[]) {
    const edit = (current: Schedule) =>
      applyPeriods(current, regeneratePeriods(current, times, generateId));
    const message = `Generated ${formatCount(times.length, 'period')}`;
    if (saveEdit(schedule.timetable.id, edit, { message, canUndo: true })) onClose();
  }

  return (
    <FormSheet
      title="Generate periods"
      message="Replaces the list. Classes keep their period numbers."
      isDirty={isDirty}
      onClose={onClose}
    >
      <GeneratePeriodsForm
        periods={schedule.periods}
        findRefusal={findRefusal}
        onDirtyChange={setIsDirty}
        onSubmit={savePeriods}
      />
    </FormSheet>
  );
}
