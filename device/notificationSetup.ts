import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationStyle } from '@/core/services/notifier';

export const STOP_ACTION_ID = 'stop';

const ALARM_CATEGORY_ID = 'alarm';
/** Bundled by the expo-notifications plugin in app.config.ts. */
const ALARM_SOUND = 'class_alarm.wav';

/** Android fixes a channel's sound and audio usage at creation: a change needs a new id. */
export const CHANNEL_IDS: Record<NotificationStyle, string> = {
  normal: 'reminders',
  alarm: 'alarms',
};

export const CONTENT_BY_STYLE: Record<NotificationStyle, Notifications.NotificationContentInput> = {
  normal: { sound: true, priority: Notifications.AndroidNotificationPriority.HIGH },
  alarm: {
    sound: ALARM_SOUND,
    priority: Notifications.AndroidNotificationPriority.MAX,
    interruptionLevel: 'timeSensitive',
    categoryIdentifier: ALARM_CATEGORY_ID,
  },
};

/** Without a handler, a notification that fires while the app is open is not shown. */
export function showNotificationsInForeground() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export async function registerNotificationStyles() {
  await Notifications.setNotificationCategoryAsync(ALARM_CATEGORY_ID, [
    // Android does not run the response listener of an ended app unless the action opens it.
    { identifier: STOP_ACTION_ID, buttonTitle: 'Stop', options: { opensAppToForeground: true } },
  ]);
  if (Platform.OS !== 'android') return;

  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.normal, {
    name: 'Reminders',
    description: 'Before your classes, and for your own reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.alarm, {
    name: 'Alarms',
    description: 'Rings before a class until you stop it',
    importance: Notifications.AndroidImportance.HIGH,
    sound: ALARM_SOUND,
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: [0, 600, 400, 600, 400, 600],
  });
}
