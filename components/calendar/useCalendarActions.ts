import { useRef, useState } from 'react';

import { useToast } from '@/components/ui/Toast';
import { useServices } from '@/core/services/context';
import { formatCount } from '@/core/text';
import type { ProgressListener, RunResult } from '@/domains/calendar/exporter';
import { useCalendarExporter, useExportState } from '@/domains/calendar/hooks';
import { useSchedule } from '@/domains/schedule/hooks';

const RUN_WORDING = {
  export: {
    progress: 'Exporting',
    done: 'Exported',
    failed: 'The export didn’t finish. Try again: nothing will be doubled.',
  },
  remove: {
    progress: 'Removing',
    done: 'Removed',
    failed: 'Some events couldn’t be removed. Try again.',
  },
};

export interface RunProgress {
  label: string;
  percent: number;
}

/** The state of the active timetable's export, and the actions of the Calendar screen. */
export function useCalendarActions() {
  const schedule = useSchedule();
  const exporter = useCalendarExporter();
  const { calendar, haptics } = useServices();
  const { showToast } = useToast();
  const { state, refreshState } = useExportState(schedule);
  const [progress, setProgress] = useState<RunProgress | null>(null);
  /** Above 0 while the student is asked whether to replace events of an unknown timetable. */
  const [replaceableCount, setReplaceableCount] = useState(0);
  const isRunning = useRef(false);

  async function runWithProgress(
    kind: keyof typeof RUN_WORDING,
    run: (onProgress: ProgressListener) => Promise<RunResult>,
  ) {
    if (isRunning.current) return;
    isRunning.current = true;
    const wording = RUN_WORDING[kind];
    setProgress({ label: wording.progress, percent: 0 });
    const result = await run((completedCount, totalCount) => {
      const percent = Math.floor((100 * completedCount) / totalCount);
      setProgress((current) =>
        current?.percent === percent ? current : { label: wording.progress, percent },
      );
    });
    await refreshState();
    setProgress(null);
    isRunning.current = false;

    if (result.status === 'failed') return showToast({ message: wording.failed, isError: true });
    haptics.play('save');
    showToast({ message: `${wording.done} ${formatCount(result.eventCount, 'event')}` });
  }

  /** Prompts if the student has not been asked yet. */
  async function requestAccess() {
    await calendar.requestPermission();
    return refreshState();
  }

  function exportEvents(replacesUnknownEvents: boolean) {
    setReplaceableCount(0);
    void runWithProgress('export', (onProgress) =>
      exporter.exportEvents(schedule, { replacesUnknownEvents, onProgress }),
    );
  }

  async function startExport() {
    const latest = await requestAccess();
    if (!('eventCount' in latest)) return;
    if (latest.unknownEventCount > 0) setReplaceableCount(latest.unknownEventCount);
    else exportEvents(false);
  }

  return {
    state,
    progress,
    replaceableCount,
    requestAccess,
    exportEvents,
    startExport: () => void startExport(),
    cancelExport: () => setReplaceableCount(0),
    removeEvents: () =>
      void runWithProgress('remove', (onProgress) => exporter.removeEvents(schedule, onProgress)),
  };
}

export type CalendarActions = ReturnType<typeof useCalendarActions>;
