import type { PermissionGate } from './permission';

/** An `alarm` rings for 29 seconds and has a Stop action. Neither platform loops a sound. */
export type NotificationStyle = 'normal' | 'alarm';

/** Stored by the system and returned with a response, possibly days later: validate it on read. */
export type NotificationData = Record<string, string>;

/** `past`: `fireAt` was not in the future. Nothing is scheduled for `denied` or `past`. */
export type ScheduleResult = 'scheduled' | 'denied' | 'past';

export interface NotificationResponse {
  id: string;
  /** Both actions open the app. On Android, `stop` leaves the notification ringing: dismiss it. */
  action: 'tap' | 'stop';
  data: NotificationData;
}

export interface Notifier extends PermissionGate {
  /** The most notifications that may be pending. iOS silently drops the excess; Android throws. */
  readonly pendingLimit: number;
  /**
   * Replaces a pending notification with the same `id`. Never prompts: without a granted
   * permission the result is `denied`. A force-stop on Android loses pending notifications without
   * trace, so schedule all of them again on launch.
   */
  schedule(
    id: string,
    fireAt: Date,
    style: NotificationStyle,
    title: string,
    body: string,
    data?: NotificationData,
  ): Promise<ScheduleResult>;
  /** Cancels a pending notification. An unknown `id` is ignored. */
  cancel(id: string): Promise<void>;
  /** Cancels every pending notification. Delivered ones stay. */
  cancelAll(): Promise<void>;
  /** Removes a delivered notification and ends its sound. An unknown `id` is ignored. */
  dismiss(id: string): Promise<void>;
  /**
   * Calls `listener` once for each response. A response that arrived before the subscription, such
   * as the one that launched the app, is reported during this call. Returns the unsubscribe
   * function.
   */
  onResponse(listener: (response: NotificationResponse) => void): () => void;
}
