import { useState } from 'react';

import { useSave } from '@/components/schedule/useSave';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { LoadingState } from '@/components/ui/LoadingState';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useToast } from '@/components/ui/Toast';
import { formatCount } from '@/core/text';
import { useCalendarExporter, useExportState } from '@/domains/calendar/hooks';
import { useScheduleStore } from '@/domains/schedule/hooks';
import type { Timetable } from '@/domains/timetable/schema';
import { describeContents } from '@/domains/timetable/wording';

interface DeleteTimetableSheetProps {
  timetable: Timetable;
  onClose: () => void;
}

/** It stays open after a failure. The caller unmounts it once the timetable is gone. */
export function DeleteTimetableSheet({ timetable, onClose }: DeleteTimetableSheetProps) {
  const store = useScheduleStore();
  const { reportWrite } = useSave();
  const exporter = useCalendarExporter();
  const { showToast } = useToast();
  const [schedule] = useState(() => store.getSchedule(timetable.id));
  const [removesEvents, setRemovesEvents] = useState(true);
  const [isRemovingEvents, setIsRemovingEvents] = useState(false);
  const { state } = useExportState(schedule);
  const eventCount = state && 'eventCount' in state ? state.eventCount : 0;
  const contents = describeContents(schedule);

  async function deleteTimetable() {
    // The events go first: without the timetable, the student could not retry their removal.
    if (eventCount > 0 && removesEvents) {
      setIsRemovingEvents(true);
      const removal = await exporter.removeEvents(schedule);
      setIsRemovingEvents(false);
      if (removal.status === 'failed') {
        showToast({
          message: 'Couldn’t remove the calendar events, so the timetable was kept.',
          isError: true,
        });
        return;
      }
    }
    const result = store.deleteTimetable(timetable.id);
    const successor = timetable.isActive ? store.getState().schedule?.timetable : undefined;
    const message = `Deleted ${timetable.name}${successor ? `. ${successor.name} is now active.` : ''}`;
    reportWrite(result, { message, isDeletion: true });
  }

  if (isRemovingEvents) {
    return (
      <Sheet title={`Deleting ${timetable.name}`} onClose={onClose}>
        <LoadingState label="Removing calendar events" />
      </Sheet>
    );
  }

  const footer = (
    <>
      <Button
        label="Delete timetable"
        variant="destructive"
        // Until the calendar is read, a deletion could leave events behind without asking.
        isDisabled={state === null}
        onPress={() => void deleteTimetable()}
      />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet
      title={`Delete ${timetable.name}?`}
      message={`${contents ? `Its ${contents} will be deleted too` : 'It has no courses'}. This cannot be undone.`}
      footer={footer}
      onClose={onClose}
    >
      {eventCount > 0 && (
        <ListGroup>
          <SwitchRow
            title={`Remove its ${formatCount(eventCount, 'calendar event')} too`}
            isOn={removesEvents}
            onChange={setRemovesEvents}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
