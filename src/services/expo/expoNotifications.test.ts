import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from '@/types/reminder';

import { createExpoNotifications } from './expoNotifications';
import { createExpoPushGateway } from './expoPushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'native-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(async () => {}),
}));

const expoModule = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

const TARGET = { eventId: 'event-1', sessionId: 'session-1' };
const PUSH_DATA = { kind: 'sessionMoved', ...TARGET };
const REMINDER = {
  id: 'session-1',
  title: 'Composites',
  body: 'Starts at 10:00 am',
  triggersAt: 1805323800000,
  target: TARGET,
};

/** Returns a push in the shape that expo-notifications gives it on the current platform. */
function createPush(data: object) {
  const request =
    Platform.OS === 'ios'
      ? {
          content: { data: null },
          trigger: { type: 'push', payload: { aps: { sound: 'default' }, ...data } },
        }
      : { content: { data }, trigger: { type: 'push', remoteMessage: { data } } };
  return { request };
}

async function scheduleReminderRequest(reminder: Reminder = REMINDER) {
  await createExpoNotifications().scheduleReminder(reminder);
  return expoModule.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

describe('notifications', () => {
  test('a reminder is scheduled for its absolute time', async () => {
    const { trigger } = await scheduleReminderRequest();

    expect(trigger).toEqual({ type: 'date', date: REMINDER.triggersAt, channelId: 'reminders' });
  });

  test('the channels are created on Android only', async () => {
    await scheduleReminderRequest();

    const channelIds = expoModule.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(Platform.OS === 'android' ? ['reminders', 'schedule-changes'] : []);
  });

  test('a scheduled reminder is listed unchanged', async () => {
    expoModule.getAllScheduledNotificationsAsync.mockResolvedValueOnce([await scheduleReminderRequest()]);

    expect(await createExpoNotifications().listReminders()).toEqual([REMINDER]);
  });

  test('a reminder keeps the id of its meeting', async () => {
    const reminder = { ...REMINDER, target: { eventId: 'event-1', sessionId: null, meetingId: 'slot-1' } };
    expoModule.getAllScheduledNotificationsAsync.mockResolvedValue([await scheduleReminderRequest(reminder)]);

    expect(await createExpoNotifications().listReminders()).toEqual([reminder]);
  });

  test('a permission that can still be requested is undetermined', async () => {
    expoModule.getPermissionsAsync.mockResolvedValueOnce({
      status: 'denied',
      granted: false,
      canAskAgain: true,
    });

    expect(await createExpoNotifications().getPermission()).toBe('undetermined');
  });

  test('in the foreground, a reminder shows a banner and a push does not', async () => {
    const request = await scheduleReminderRequest();

    const { handleNotification } = expoModule.setNotificationHandler.mock.lastCall[0];

    expect(await handleNotification({ request })).toMatchObject({ shouldShowBanner: true });
    expect(await handleNotification(createPush(PUSH_DATA))).toMatchObject({ shouldShowBanner: false });
  });

  test('a tap on a push reports its session', () => {
    const listener = jest.fn();
    createExpoNotifications().onNotificationTap(listener);

    expoModule.addNotificationResponseReceivedListener.mock.lastCall[0]({
      notification: createPush(PUSH_DATA),
    });

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('the tap that launched the app is reported and cleared', () => {
    const listener = jest.fn();
    const notification = createPush({ kind: 'meetingBooked', eventId: 'event-1' });
    expoModule.getLastNotificationResponse.mockReturnValueOnce({ notification });

    createExpoNotifications().onNotificationTap(listener);

    expect(listener.mock.calls).toEqual([[{ eventId: 'event-1', sessionId: null }]]);
    expect(expoModule.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('push gateway', () => {
  test('register returns the native device token', async () => {
    expect(await createExpoPushGateway().register()).toBe('native-token');
  });

  test('register returns null when the token request fails', async () => {
    expoModule.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));

    expect(await createExpoPushGateway().register()).toBeNull();
  });

  test('register waits for an unregistration in progress', async () => {
    expoModule.unregisterForNotificationsAsync.mockReturnValueOnce(new Promise(() => {}));
    const gateway = createExpoPushGateway();
    void gateway.unregister();

    void gateway.register();
    await new Promise(process.nextTick);

    expect(expoModule.getDevicePushTokenAsync).not.toHaveBeenCalled();
  });

  test('register succeeds after a failed unregistration', async () => {
    expoModule.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    const gateway = createExpoPushGateway();

    await gateway.unregister();

    expect(await gateway.register()).toBe('native-token');
  });

  test('onMessage reports a push and ignores a reminder', async () => {
    const handler = jest.fn();
    createExpoPushGateway().onMessage(handler);
    const [deliverNotification] = expoModule.addNotificationReceivedListener.mock.lastCall;

    deliverNotification({ request: await scheduleReminderRequest() });
    deliverNotification(createPush(PUSH_DATA));

    expect(handler.mock.calls).toEqual([[PUSH_DATA]]);
  });
});
