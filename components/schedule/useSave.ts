import { type Toast, useToast } from '@/components/ui/Toast';
import { useServices } from '@/core/services/context';
import { formatCount } from '@/core/text';
import { useScheduleStore } from '@/domains/schedule/hooks';
import type { Schedule } from '@/domains/schedule/schema';
import type { ScheduleEdit, WriteResult } from '@/domains/schedule/store';

export const STORAGE_FAILED_MESSAGE =
  'Couldn’t save. Free up some storage on your phone and try again.';

interface SaveOptions {
  /** Shown in a toast after the save. */
  message?: string;
  isDeletion?: boolean;
}

interface EditOptions extends SaveOptions {
  /** Adds Undo to the toast. */
  canUndo?: boolean;
}

/** Writes with feedback for the student. Each function returns whether the write succeeded. */
export function useSave() {
  const store = useScheduleStore();
  const { haptics } = useServices();
  const { showToast, hideToast } = useToast();

  function reportWrite(result: WriteResult, { message, isDeletion }: SaveOptions = {}): boolean {
    if (result.status !== 'saved') {
      const isLimit = result.status === 'limitExceeded';
      showToast({ message: isLimit ? result.message : STORAGE_FAILED_MESSAGE, isError: true });
      return false;
    }
    haptics.play(isDeletion ? 'delete' : 'save');
    if (message) showToast({ message });
    return true;
  }

  function offerUndo(message: string, previous: Schedule) {
    const undo = () => reportWrite(store.editSchedule(previous.timetable.id, () => previous));
    const toast: Toast = { message, action: { label: 'Undo', onPress: undo } };
    showToast(toast);
    // Undo restores the whole timetable, so it is withdrawn as soon as anything else is written.
    const unsubscribe = store.subscribe(() => {
      unsubscribe();
      hideToast(toast);
    });
  }

  function saveEdit(timetableId: string, edit: ScheduleEdit, options: EditOptions = {}): boolean {
    const previous = store.getSchedule(timetableId);
    const result = store.editSchedule(timetableId, edit);
    const isSaved = reportWrite(result, options);
    if (result.status === 'saved' && result.orphanedChangeCount > 0) {
      const changes = formatCount(result.orphanedChangeCount, 'schedule change');
      offerUndo(
        `${options.message ?? 'Saved'}. Removed ${changes} that no longer had a class.`,
        previous,
      );
    } else if (isSaved && options.canUndo) {
      offerUndo(options.message ?? 'Saved', previous);
    }
    return isSaved;
  }

  return { saveEdit, reportWrite };
}
