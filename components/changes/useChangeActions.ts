import { useSave } from '@/components/schedule/useSave';
import { removeChange, saveChange } from '@/domains/schedule/changeEdits';
import type { ScheduleChange } from '@/domains/schedule/schema';

/** Saves and removes schedule changes. Each returns whether it succeeded. */
export function useChangeActions() {
  const { saveEdit } = useSave();
  return {
    save: (change: ScheduleChange) =>
      saveEdit(change.timetableId, (schedule) => saveChange(schedule, change)),
    remove: (change: ScheduleChange, message = 'Change removed') =>
      saveEdit(change.timetableId, (schedule) => removeChange(schedule, change.id), {
        message,
        canUndo: true,
        isDeletion: true,
      }),
  };
}
