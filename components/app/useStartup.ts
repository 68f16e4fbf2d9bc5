import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { openDatabase } from '@/core/database/open';
import type { Services } from '@/core/services';
import { useServices } from '@/core/services/context';
import { type CalendarExporter, createCalendarExporter } from '@/domains/calendar/exporter';
import { createScheduleStore, type ScheduleStore } from '@/domains/schedule/store';
import { readPreferences } from '@/domains/settings/repository';
import type { Preferences } from '@/domains/settings/schema';

const FONTS = {
  JetBrainsMono_500Medium,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
};

export interface AppData {
  calendarExporter: CalendarExporter;
  scheduleStore: ScheduleStore;
  preferencesStore: StoreApi<Preferences>;
}

type Startup =
  | { status: 'loading' }
  | { status: 'failed'; cause: unknown; retry: () => void }
  | { status: 'ready'; data: AppData };

async function loadAppData(services: Services): Promise<AppData> {
  const [database, preferences] = await Promise.all([
    services.openSqliteClient().then(openDatabase),
    readPreferences(services.keyValueStorage),
  ]);
  const scheduleStore = createScheduleStore(database);
  return {
    scheduleStore,
    calendarExporter: createCalendarExporter(services, database, scheduleStore),
    preferencesStore: createStore(() => preferences),
  };
}

export function useStartup(): Startup {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    function load() {
      loadAppData(services).then(
        (data) => setStartup({ status: 'ready', data }),
        (cause: unknown) => setStartup({ status: 'failed', cause, retry: load }),
      );
    }
    load();
  }, [services]);

  // Without its fonts the app still works, in the system's.
  return areFontsLoaded || fontError ? startup : { status: 'loading' };
}
