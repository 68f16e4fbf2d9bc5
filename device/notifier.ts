import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { KeyValueStorage } from '@/core/services/keyValueStorage';
import type { Notifier } from '@/core/services/notifier';
import type { PermissionState } from '@/core/services/permission';

import { subscribeToResponses } from './notificationResponses';
import {
  CHANNEL_IDS,
  CONTENT_BY_STYLE,
  registerNotificationStyles,
  showNotificationsInForeground,
} from './notificationSetup';

const PROMPTED_KEY = 'device.hasPromptedForNotifications';

/** iOS truncates the date to whole seconds before it compares it with the current time. */
function isPast(fireAt: Date) {
  return Math.floor(fireAt.getTime() / 1000) * 1000 <= Date.now();
}

export function createNotifier(storage: KeyValueStorage): Notifier {
  showNotificationsInForeground();
  let areStylesRegistered = false;

  async function ensureStylesRegistered() {
    if (areStylesRegistered) return;
    await registerNotificationStyles();
    areStylesRegistered = true;
  }

  async function getPermission(): Promise<PermissionState> {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 and later give the same answer before the first prompt as after one refusal.
    const isAmbiguous = Platform.OS === 'android' && !granted && canAskAgain;
    if (isAmbiguous && (await storage.getItem(PROMPTED_KEY)) === null) return 'undetermined';
    return status;
  }

  return {
    pendingLimit: Platform.OS === 'ios' ? 64 : 500,
    getPermission,

    async requestPermission() {
      // Android 13 shows no prompt until the app has a channel.
      await ensureStylesRegistered();
      const { status, granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      if (!granted) await storage.setItem(PROMPTED_KEY, 'true');
      return status;
    },

    async schedule(id, fireAt, style, title, body, data = {}) {
      // The library schedules without checking the permission.
      if ((await getPermission()) !== 'granted') return 'denied';
      await ensureStylesRegistered();
      if (isPast(fireAt)) return 'past';
      try {
        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { ...CONTENT_BY_STYLE[style], title, body, data },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: fireAt,
            channelId: CHANNEL_IDS[style],
          },
        });
        return 'scheduled';
      } catch (error) {
        // iOS rejects a date that passed while the call was in flight.
        if (isPast(fireAt)) return 'past';
        throw error;
      }
    },

    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    dismiss: Notifications.dismissNotificationAsync,
    onResponse: subscribeToResponses,
  };
}
