import { useSave } from '@/components/schedule/useSave';
import { useSchedule } from '@/domains/schedule/hooks';
import { removeChange, saveChange } from '@/domains/schedule/changeEdits';
import type { ScheduleChange } from '@/domains/schedule/schema';

/** Saves and removes changes of the active timetable. Each returns whether it succeeded. */
export function useChangeActions() {
  const { timetable } = useSchedule();
  const { saveEdit } = useSave();
  return {
    save: (change: ScheduleChange) =>
      saveEdit(timetable.id, (schedule) => saveChange(schedule, change)),
    remove: (change: ScheduleChange, message = 'Change removed') =>
      saveEdit(timetable.id, (schedule) => removeChange(schedule, change.id), {
        message,
        canUndo: true,
        isDeletion: true,
      }),
  };
}
