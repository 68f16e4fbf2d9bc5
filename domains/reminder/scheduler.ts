import { createStore } from 'zustand/vanilla';

import { createFormatter } from '@/core/format';
import type { Services } from '@/core/services';
import type { NotificationStyle } from '@/core/services/notifier';
import type { PermissionState } from '@/core/services/permission';
import type { ScheduleStore } from '@/domains/schedule/store';

import {
  createTestNotification,
  expandRings,
  listRingIds,
  type PlannedNotification,
} from './notifications';
import { createPendingNotifications } from './pendingNotifications';
import { planNotifications } from './planNotifications';
import { createStoppedAlarms } from './stoppedAlarms';

export interface ReminderStatus {
  /** Null until it has been read. */
  permission: PermissionState | null;
  /** Whether the notifier rejected the latest run, and its retry. */
  hasFailed: boolean;
}

export type ReminderScheduler = ReturnType<typeof createReminderScheduler>;

type SchedulerServices = Pick<
  Services,
  'notifier' | 'clock' | 'lifecycle' | 'keyValueStorage' | 'getLocaleSettings'
>;

/** Keeps the pending notifications equal to the plan for the active timetable. */
export function createReminderScheduler(store: ScheduleStore, services: SchedulerServices) {
  const { notifier, clock, lifecycle } = services;
  const status = createStore<ReminderStatus>(() => ({ permission: null, hasFailed: false }));
  const pending = createPendingNotifications(notifier);
  const stoppedAlarms = createStoppedAlarms(services.keyValueStorage);
  let testRings: PlannedNotification[] = [];
  // Counters, so that a refresh during a read of the permission causes another read.
  let refreshCount = 0;
  let completedRefreshCount = 0;
  let latestRun = Promise.resolve();
  let isRunQueued = false;

  function buildPlan(now: Date, stoppedAlarmIds: readonly string[]): PlannedNotification[] {
    const { schedule } = store.getState();
    if (!schedule) return [];
    const formatter = createFormatter(services.getLocaleSettings());
    const plan = planNotifications(schedule, now, {
      pendingLimit: notifier.pendingLimit,
      formatter,
    });
    return [...testRings.filter(({ fireAt }) => fireAt > now), ...plan].filter(
      ({ data: { alarmId } }) => !alarmId || !stoppedAlarmIds.includes(alarmId),
    );
  }

  async function applyPlan() {
    const refreshNumber = refreshCount;
    if (refreshNumber > completedRefreshCount)
      status.setState({ permission: await notifier.getPermission() });
    completedRefreshCount = refreshNumber;

    const stoppedAlarmIds = await stoppedAlarms.listIds();
    const now = clock.getNow();
    const missing = await pending.cancelObsolete(buildPlan(now, stoppedAlarmIds), now);
    for (const notification of missing) {
      // A queued run has a newer plan, and continues from what this one has done.
      if (isRunQueued || status.getState().permission !== 'granted') return;
      if ((await pending.schedule(notification)) === 'denied')
        status.setState({ permission: 'denied' });
    }
  }

  /** Queues a run behind the current one. It never rejects: a failure sets `hasFailed`. */
  function sync(): Promise<void> {
    if (isRunQueued) return latestRun;
    isRunQueued = true;
    latestRun = latestRun
      .then(() => {
        isRunQueued = false;
        return applyPlan().catch(applyPlan);
      })
      .then(
        () => status.setState({ hasFailed: false }),
        () => status.setState({ hasFailed: true }),
      );
    return latestRun;
  }

  /** Also rereads the permission, which can change in the system settings. */
  function refresh(): Promise<void> {
    refreshCount += 1;
    return sync();
  }

  /** Returns the function that stops following the store and the app's lifecycle. */
  function start(): () => void {
    const unsubscribeFromStore = store.subscribe(() => void sync());
    const unsubscribeFromLifecycle = lifecycle.onForeground(() => void refresh());
    void refresh();
    return () => {
      unsubscribeFromStore();
      unsubscribeFromLifecycle();
    };
  }

  /** Prompts unless the student has answered before. After a rejection the banner still offers it. */
  async function requestPermission(): Promise<void> {
    if (status.getState().permission !== 'undetermined') return;
    await Promise.allSettled([notifier.requestPermission()]);
    await refresh();
  }

  /** Ends the sound and cancels the remaining rings. No rejected step holds back another. */
  async function stopAlarm(alarmId: string): Promise<void> {
    const dismissals = listRingIds(alarmId).map((id) => notifier.dismiss(id));
    await Promise.allSettled([...dismissals, stoppedAlarms.addId(alarmId), sync()]);
  }

  /** Returns whether the test notification was scheduled. */
  async function sendTest(style: NotificationStyle): Promise<boolean> {
    await requestPermission();
    testRings = expandRings(createTestNotification(style, clock.getNow()));
    await sync();
    const { permission, hasFailed } = status.getState();
    return permission === 'granted' && !hasFailed;
  }

  return { status, start, sync, refresh, requestPermission, stopAlarm, sendTest };
}
