import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { DateRange } from '@/core/dates';
import { useServices } from '@/core/services/context';
import type { AgendaItem } from '@/domains/item/segments';
import { usePreferencesStore } from '@/domains/settings/hooks';

import { listPhoneEvents } from './phoneEvents';

const NO_EVENTS: readonly AgendaItem[] = [];

/** Empty unless the student has turned phone events on. Reread on each return to the foreground. */
export function usePhoneEvents({ start, end }: DateRange): readonly AgendaItem[] {
  const { calendar, lifecycle } = useServices();
  const isEnabled = useStore(usePreferencesStore(), ({ showsPhoneEvents }) => showsPhoneEvents);
  const [events, setEvents] = useState(NO_EVENTS);

  useEffect(() => {
    if (!isEnabled) return;
    let isCurrent = true;

    async function loadEvents() {
      // The timetable is shown without them when the calendar cannot be read.
      const loaded = await listPhoneEvents(calendar, { start, end }).catch(() => NO_EVENTS);
      if (isCurrent) setEvents(loaded.length > 0 ? loaded : NO_EVENTS);
    }

    void loadEvents();
    const unsubscribe = lifecycle.onForeground(() => void loadEvents());
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [calendar, lifecycle, isEnabled, start, end]);

  return isEnabled ? events : NO_EVENTS;
}
