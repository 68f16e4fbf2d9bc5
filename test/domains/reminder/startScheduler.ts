import { openDatabase } from '@/core/database/open';
import { createReminderScheduler } from '@/domains/reminder/scheduler';
import type { Schedule } from '@/domains/schedule/schema';
import { createScheduleStore } from '@/domains/schedule/store';
import { createFakeServices, type FakeServicesOptions } from '@/test/fakes';

/** The fakes use no timers, so every run has ended once the microtask queue is empty. */
export function waitUntilIdle() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A phone on which the scheduler has run once. The first schedule is active. */
export async function startScheduler(schedules: Schedule[], options: FakeServicesOptions = {}) {
  const services = createFakeServices({ permission: 'granted', ...options });
  const database = await openDatabase(await services.openSqliteClient());
  createScheduleStore(database).addSchedules(schedules, schedules[0].timetable.id);
  let stop: (() => void) | undefined;

  const phone = {
    ...services,
    store: null,
    scheduler: null,
    async restart() {
      stop?.();
      phone.store = createScheduleStore(database);
      phone.scheduler = createReminderScheduler(phone.store, services);
      stop = phone.scheduler.start();
      await waitUntilIdle();
    },
    async returnToForeground() {
      services.lifecycle.returnToForeground();
      await waitUntilIdle();
    },
  };
  await phone.restart();
  return phone;
}
