import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import type { Notifier } from '@/core/services/notifier';

import { STOP_ACTION_ID } from './notificationSetup';

const dataSchema = z.record(z.string(), z.string()).catch({});

export const subscribeToResponses: Notifier['onResponse'] = (listener) => {
  let lastResponseKey: string | undefined;

  function reportResponse({ actionIdentifier, notification }: Notifications.NotificationResponse) {
    // The library keeps the last response, which the next subscriber would receive again.
    Notifications.clearLastNotificationResponse();

    // A response that arrives during the subscription is both stored and emitted.
    const { identifier, content } = notification.request;
    const responseKey = `${identifier} ${notification.date} ${actionIdentifier}`;
    if (responseKey === lastResponseKey) return;
    lastResponseKey = responseKey;

    listener({
      id: identifier,
      action: actionIdentifier === STOP_ACTION_ID ? 'stop' : 'tap',
      data: dataSchema.parse(content.data),
    });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
  const storedResponse = Notifications.getLastNotificationResponse();
  if (storedResponse) reportResponse(storedResponse);
  return () => subscription.remove();
};
