import { type PropsWithChildren, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { ReminderProvider } from '@/components/reminder/ReminderProvider';
import { SheetHost } from '@/components/ui/SheetHost';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { ToastProvider } from '@/components/ui/Toast';
import { ClockProvider } from '@/core/clock';
import { FormatterProvider } from '@/core/locale';
import { useServices } from '@/core/services/context';
import { CalendarExporterContext } from '@/domains/calendar/hooks';
import { ScheduleStoreContext } from '@/domains/schedule/hooks';
import { PreferencesContext } from '@/domains/settings/hooks';

import type { AppData } from './useStartup';

export function AppProviders({ data, children }: PropsWithChildren<{ data: AppData }>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useStore(data.preferencesStore, (preferences) => preferences.theme);
  const services = useServices();
  useEffect(() => services.setNativeTheme(theme), [services, theme]);

  return (
    <CalendarExporterContext value={data.calendarExporter}>
      <ScheduleStoreContext value={data.scheduleStore}>
        <PreferencesContext value={data.preferencesStore}>
          <ClockProvider>
            <FormatterProvider>
              <ThemeProvider scheme={theme === 'system' ? systemScheme : theme}>
                <KeyboardProvider>
                  <ToastProvider>
                    <ReminderProvider>
                      <SheetHost>{children}</SheetHost>
                    </ReminderProvider>
                  </ToastProvider>
                </KeyboardProvider>
              </ThemeProvider>
            </FormatterProvider>
          </ClockProvider>
        </PreferencesContext>
      </ScheduleStoreContext>
    </CalendarExporterContext>
  );
}
