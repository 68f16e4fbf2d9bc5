import * as ExpoNotifications from 'expo-notifications';

import { createNotifier } from '@/device/notifier';
import { createFakeKeyValueStorage } from '@/test/fakes/keyValueStorage';

import { describeOnAndroid, describeOnIos } from './platform';

jest.mock('expo-notifications', () => ({
  AndroidAudioContentType: { SONIFICATION: 4 },
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationPriority: { HIGH: 'high', MAX: 'max' },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const Notifications = jest.mocked(ExpoNotifications);
const NOW = new Date('2026-09-07T07:00:00Z');
const FIRE_AT = new Date('2026-09-07T07:50:00Z');

function setPermission(status: string, canAskAgain = false) {
  const response = { status, granted: status === 'granted', canAskAgain };
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  Notifications.requestPermissionsAsync.mockResolvedValue(response);
}

function buildResponse(actionIdentifier = ExpoNotifications.DEFAULT_ACTION_IDENTIFIER) {
  const request = { identifier: 'math', content: { data: { courseId: 'course-1' } } };
  return { actionIdentifier, notification: { date: FIRE_AT.getTime(), request } };
}

function emitResponse(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

let notifier;

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW.getTime());
  setPermission('granted');
  notifier = createNotifier(createFakeKeyValueStorage());
});

afterEach(() => jest.restoreAllMocks());

describe('schedule', () => {
  test('schedules a reminder under its id, on the reminder channel', async () => {
    const data = { courseId: 'course-1' };
    expect(await notifier.schedule('math', FIRE_AT, 'normal', 'Math', 'Room 204', data)).toBe(
      'scheduled',
    );
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'math',
      content: { title: 'Math', body: 'Room 204', data, sound: true, priority: 'high' },
      trigger: { type: 'date', date: FIRE_AT, channelId: 'reminders' },
    });
  });

  test('schedules an alarm as time-sensitive, with its own sound and channel', async () => {
    await notifier.schedule('math', FIRE_AT, 'alarm', 'Math', '');
    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      content: { sound: 'class_alarm.wav', interruptionLevel: 'timeSensitive' },
      trigger: { channelId: 'alarms' },
    });
  });

  test('gives an alarm a Stop action that opens the app', async () => {
    await notifier.schedule('math', FIRE_AT, 'alarm', 'Math', '');
    const { content } = Notifications.scheduleNotificationAsync.mock.lastCall[0];
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
      content.categoryIdentifier,
      [{ identifier: 'stop', buttonTitle: 'Stop', options: { opensAppToForeground: true } }],
    );
  });

  test('schedules nothing without the permission', async () => {
    setPermission('denied');
    expect(await notifier.schedule('math', FIRE_AT, 'normal', 'Math', '')).toBe('denied');
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('treats a date within the current second as past', async () => {
    const fireAt = new Date('2026-09-07T07:00:00.900Z');
    expect(await notifier.schedule('math', fireAt, 'normal', 'Math', '')).toBe('past');
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('reports a date that passes during the call as past', async () => {
    Notifications.scheduleNotificationAsync.mockImplementation(async () => {
      jest.mocked(Date.now).mockReturnValue(FIRE_AT.getTime());
      throw new Error('time interval must be greater than 0');
    });
    expect(await notifier.schedule('math', FIRE_AT, 'normal', 'Math', '')).toBe('past');
  });

  test('rejects with any other failure', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Too many alarms'));
    await expect(notifier.schedule('math', FIRE_AT, 'normal', 'Math', '')).rejects.toThrow(
      'Too many alarms',
    );
  });
});

test('shows a notification with its sound while the app is open', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

describe('onResponse', () => {
  test('reports the tap that launched the app, and clears it', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse());
    const listener = jest.fn();
    notifier.onResponse(listener);
    expect(listener.mock.calls).toEqual([
      [{ id: 'math', action: 'tap', data: { courseId: 'course-1' } }],
    ]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('reports a response that is both stored and emitted once', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse());
    const listener = jest.fn();
    notifier.onResponse(listener);
    emitResponse(buildResponse());
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports Stop', () => {
    const listener = jest.fn();
    notifier.onResponse(listener);
    emitResponse(buildResponse('stop'));
    expect(listener.mock.lastCall[0].action).toBe('stop');
  });

  test('reports missing data as empty', () => {
    const listener = jest.fn();
    notifier.onResponse(listener);
    const response = buildResponse();
    response.notification.request.content.data = null;
    emitResponse(response);
    expect(listener.mock.lastCall[0].data).toEqual({});
  });
});

describeOnIos(() => {
  test('allows 64 pending notifications', () => {
    expect(notifier.pendingLimit).toBe(64);
  });
});

describeOnAndroid(() => {
  test('creates the alarm channel with alarm audio before it prompts', async () => {
    let channelsAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelsAtPrompt = Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls);
      return { status: 'granted' };
    });
    await notifier.requestPermission();
    expect(channelsAtPrompt.alarms).toMatchObject({
      sound: 'class_alarm.wav',
      audioAttributes: { usage: ExpoNotifications.AndroidAudioUsage.ALARM },
    });
  });

  test('reports the "denied" that precedes the first prompt as undetermined', async () => {
    setPermission('denied', true);
    expect(await notifier.getPermission()).toBe('undetermined');
  });

  test('reports denied after one refusal', async () => {
    setPermission('denied', true);
    await notifier.requestPermission();
    expect(await notifier.getPermission()).toBe('denied');
  });
});
