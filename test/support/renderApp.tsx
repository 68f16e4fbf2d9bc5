import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { openDatabase } from '@/core/database/open';
import { ServicesContext } from '@/core/services/context';
import type { Schedule } from '@/domains/schedule/schema';
import { createScheduleStore } from '@/domains/schedule/store';
import { PREFERENCES_KEY } from '@/domains/settings/repository';
import type { Preferences } from '@/domains/settings/schema';
import { createFakeServices, type FakeServices, type FakeServicesOptions } from '@/test/fakes';

const MINUTE_MS = 60_000;

export interface RenderAppOptions extends FakeServicesOptions {
  /** Stored before the app starts. The first is the active one. */
  schedules?: Schedule[];
  url?: string;
  /** Replaces some of the fakes, or all of them with ones that the test has prepared. */
  services?: Partial<FakeServices>;
  appearance?: Partial<Preferences>;
}

async function storeSchedules(services: FakeServices, schedules: Schedule[]) {
  const client = await services.openSqliteClient();
  const store = createScheduleStore(await openDatabase(client));
  const result = store.addSchedules(schedules, schedules[0].timetable.id);
  if (result.status === 'limitExceeded') throw new Error(result.message);
  if (result.status === 'storageFailed') throw result.cause;
  client.statements.length = 0;
}

/** Lets pending promises settle, and runs the timers that are due within `durationMs`. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp(services: FakeServices, url: string) {
  jest.useFakeTimers({ now: services.clock.getNow() });
  const view = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  // The first pass opens the database, and the second lets the screens load their own data.
  await advanceTimers();
  await advanceTimers();
  return view;
}

/** Renders the real routes on fake services and real SQLite, with Jest's fake timers on. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { schedules = [], url = '/', services: overrides, appearance, ...fakeOptions } = options;
  const fakes = createFakeServices({ platform: Platform.OS, ...fakeOptions });
  const services = { ...fakes, ...overrides };

  // Null if the test has made opening fail.
  const sqliteClient = await services.openSqliteClient().catch(() => null);
  if (schedules.length > 0) await storeSchedules(services, schedules);
  if (appearance) services.keyValueStorage.items.set(PREFERENCES_KEY, JSON.stringify(appearance));
  let view = await launchApp(services, url);

  /** Jumps to `now`, and waits for the app's next minute tick. */
  async function setNow(now: Date) {
    await act(async () => {
      services.clock.setNow(now);
      await jest.advanceTimersByTimeAsync(MINUTE_MS);
      jest.setSystemTime(now);
    });
  }

  return {
    ...services,
    sqliteClient,
    setNow,
    advanceMinutes: (minuteCount: number) =>
      setNow(new Date(services.clock.getNow().getTime() + minuteCount * MINUTE_MS)),
    getPathname: () => view.getPathname(),
    /** Ends the app and starts it again on the same phone. */
    async restart(restartUrl = '/') {
      screen.unmount();
      view = await launchApp(services, restartUrl);
    },
  };
}
