import type {
  NotificationData,
  NotificationResponse,
  NotificationStyle,
  ScheduleResult,
} from '@/core/services/notifier';
import type { PermissionState } from '@/core/services/permission';

import type { FakeClock } from './clock';
import { createListeners } from './listeners';
import { createFakePermission } from './permission';

export interface FakeNotification {
  id: string;
  fireAt: Date;
  style: NotificationStyle;
  title: string;
  body: string;
  data: NotificationData;
}

export type FakeNotifier = ReturnType<typeof createFakeNotifier>;

const PENDING_LIMITS = { ios: 64, android: 500 };

export function createFakeNotifier(
  clock: FakeClock,
  platform: 'ios' | 'android',
  permissionState: PermissionState,
) {
  const permission = createFakePermission(permissionState);
  const pendingLimit = PENDING_LIMITS[platform];
  const pending = new Map<string, FakeNotification>();
  const displayed = new Map<string, FakeNotification>();
  const fired: FakeNotification[] = [];
  const calls: { method: 'schedule' | 'cancel' | 'cancelAll' | 'dismiss'; id?: string }[] = [];
  const responseListeners = createListeners<[NotificationResponse]>();
  let unreportedResponse: NotificationResponse | null = null;

  const listPending = () =>
    [...pending.values()].sort((first, second) => +first.fireAt - +second.fireAt);

  clock.onChange(() => {
    for (const notification of listPending()) {
      if (notification.fireAt > clock.getNow()) break;
      pending.delete(notification.id);
      if (!permission.isGranted()) continue;
      fired.push(notification);
      displayed.set(notification.id, notification);
    }
  });

  function makeRoomForOne() {
    if (pending.size < pendingLimit) return;
    if (platform === 'android') throw new Error(`More than ${pendingLimit} pending alarms`);
    // iOS keeps the requests that were added last, whatever their dates.
    const [oldestId = ''] = pending.keys();
    pending.delete(oldestId);
  }

  function respond(id: string, action: NotificationResponse['action']) {
    const notification = displayed.get(id);
    if (!notification) throw new Error(`No displayed notification has id "${id}"`);
    if (action === 'stop' && notification.style !== 'alarm') {
      throw new Error(`Notification "${id}" has no Stop action`);
    }
    if (action === 'tap' || platform === 'ios') displayed.delete(id);
    const response = { id, action, data: notification.data };
    if (responseListeners.getCount() === 0) unreportedResponse = response;
    responseListeners.emit(response);
  }

  return {
    ...permission,
    pendingLimit,
    async schedule(
      id: string,
      fireAt: Date,
      style: NotificationStyle,
      title: string,
      body: string,
      data: NotificationData = {},
    ): Promise<ScheduleResult> {
      calls.push({ method: 'schedule', id });
      if (!permission.isGranted()) return 'denied';
      if (!(fireAt > clock.getNow())) return 'past';
      pending.delete(id);
      makeRoomForOne();
      pending.set(id, { id, fireAt, style, title, body, data });
      return 'scheduled';
    },
    async cancel(id: string) {
      calls.push({ method: 'cancel', id });
      pending.delete(id);
    },
    async cancelAll() {
      calls.push({ method: 'cancelAll' });
      pending.clear();
    },
    async dismiss(id: string) {
      calls.push({ method: 'dismiss', id });
      displayed.delete(id);
    },
    onResponse(listener: (response: NotificationResponse) => void) {
      const response = unreportedResponse;
      unreportedResponse = null;
      if (response) listener(response);
      return responseListeners.add(listener);
    },

    /** Every write so far. Reset it with `calls.length = 0`. */
    calls,
    /** Every notification that has alerted the student, in order. The clock fires them. */
    fired,
    /** Soonest first. */
    listPending,
    /** The fired notifications that have been neither tapped nor dismissed. */
    listDisplayed: () => [...displayed.values()],
    /** While the app is not rendered, this is a cold start: the next subscriber receives it. */
    tap: (id: string) => respond(id, 'tap'),
    pressStop: (id: string) => respond(id, 'stop'),
    /** Loses every pending notification, as a force-stop on Android does. */
    losePending: () => pending.clear(),
  };
}
