import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { createRequiredContext } from '@/core/requiredContext';
import { useServices } from '@/core/services/context';
import type { Schedule } from '@/domains/schedule/schema';

import type { CalendarExporter, ExportState } from './exporter';

export const [CalendarExporterContext, useCalendarExporter] =
  createRequiredContext<CalendarExporter>('CalendarExporter');

/**
 * What the phone's calendar holds of `schedule`, or null until that is known. It is read while the
 * screen is focused: after each edit and on each return to the foreground.
 */
export function useExportState(schedule: Schedule) {
  const exporter = useCalendarExporter();
  const { lifecycle } = useServices();
  const [state, setState] = useState<ExportState | null>(null);

  const refreshState = useCallback(async () => {
    const latest = await exporter.readState(schedule);
    setState(latest);
    return latest;
  }, [exporter, schedule]);

  useFocusEffect(
    useCallback(() => {
      void refreshState();
      return lifecycle.onForeground(() => void refreshState());
    }, [lifecycle, refreshState]),
  );

  return { state, refreshState };
}
