import { useRef, useState } from 'react';

import { useServices } from '@/core/services/context';
import type { SharedText } from '@/core/services/files';
import { useSchedule, useScheduleStore } from '@/domains/schedule/hooks';
import {
  createBackupFiles,
  createCalendarFile,
  createSharedFile,
} from '@/domains/transfer/exportFiles';

export type ExportKind = 'share' | 'calendar' | 'backup';

/** `offered` means that the share sheet closed, which it also does on a cancel. */
export type ExportOutcome =
  | { status: 'offered'; kind: ExportKind; fileNames: string[] }
  | { status: 'failed'; kind: ExportKind };

/** Sends files through the share sheet, one after another. */
export function useExportFiles() {
  const { files, clock } = useServices();
  const store = useScheduleStore();
  const schedule = useSchedule();
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null);
  const isExporting = useRef(false);

  async function createFiles(kind: ExportKind): Promise<SharedText[]> {
    if (kind === 'share') return [createSharedFile(schedule)];
    if (kind === 'calendar') return [await createCalendarFile(schedule, clock.getNow())];
    return createBackupFiles(store.getState().timetables.map(({ id }) => store.getSchedule(id)));
  }

  async function shareFiles(kind: ExportKind): Promise<ExportOutcome> {
    const sharedFiles = await createFiles(kind);
    for (const file of sharedFiles) {
      if ((await files.shareText(file)) !== 'closed') return { status: 'failed', kind };
    }
    return { status: 'offered', kind, fileNames: sharedFiles.map(({ fileName }) => fileName) };
  }

  function exportFiles(kind: ExportKind) {
    if (isExporting.current) return;
    isExporting.current = true;
    void shareFiles(kind)
      .then(setOutcome, () => setOutcome({ status: 'failed', kind }))
      .finally(() => (isExporting.current = false));
  }

  return { exportFiles, outcome, clearOutcome: () => setOutcome(null) };
}
