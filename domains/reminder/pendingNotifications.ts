import { indexById } from '@/core/collections';
import type { Notifier } from '@/core/services/notifier';

import type { PlannedNotification } from './notifications';

/** The id determines the rest, such as the data. */
function isSameNotification(first: PlannedNotification, second: PlannedNotification): boolean {
  return (
    first.fireAt.getTime() === second.fireAt.getTime() &&
    first.style === second.style &&
    first.title === second.title &&
    first.body === second.body
  );
}

/**
 * Tracks what the system holds, so that only differences reach the notifier. A call is recorded
 * once it has succeeded, so the next attempt repeats one that was rejected.
 */
export function createPendingNotifications(notifier: Notifier) {
  const pendingById = new Map<string, PlannedNotification>();
  // The system's list cannot be trusted after a force-stop, so each launch starts from nothing.
  let isCleared = false;

  /** Cancels whatever differs from `plan`, and returns the entries of `plan` that are missing. */
  async function cancelObsolete(
    plan: readonly PlannedNotification[],
    now: Date,
  ): Promise<PlannedNotification[]> {
    if (!isCleared) await notifier.cancelAll();
    isCleared = true;

    const plannedById = indexById(plan);
    for (const [id, pending] of pendingById) {
      const planned = plannedById.get(id);
      if (planned && isSameNotification(planned, pending)) continue;
      if (pending.fireAt > now) await notifier.cancel(id);
      pendingById.delete(id);
    }
    return plan.filter(({ id }) => !pendingById.has(id));
  }

  async function schedule(notification: PlannedNotification) {
    const { id, fireAt, style, title, body, data } = notification;
    const result = await notifier.schedule(id, fireAt, style, title, body, data);
    if (result === 'scheduled') pendingById.set(id, notification);
    return result;
  }

  return { cancelObsolete, schedule };
}
