import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import { t } from '@/i18n';
import type { Unsubscribe } from '@/types/device';
import type { NotificationTarget, Reminder } from '@/types/reminder';

import { getNotificationData } from './getNotificationData';
import { toPermissionStatus } from './toPermissionStatus';
import type { NotificationService } from '../notificationService';

const REMINDER_CHANNEL_ID = 'reminders';
/** `defaultChannel` in app.json sends push messages here. */
const PUSH_CHANNEL_ID = 'schedule-changes';

const targetSchema = z.object({
  eventId: z.string(),
  sessionId: z.string().nullable().default(null),
  meetingId: z.string().optional(),
});
// iOS returns a date trigger as a relative interval, so the absolute time is kept in the notification's data.
const reminderDataSchema = targetSchema.extend({ triggersAt: z.number() });

export function createExpoNotifications(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => {
      // In the foreground, the app shows its own notice for a push message.
      const isReminder = parseReminder(request) !== null;
      return {
        shouldShowBanner: isReminder,
        shouldShowList: isReminder,
        shouldPlaySound: isReminder,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android shows the prompt only after a channel exists.
      await createChannels();
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },
    async listReminders() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => parseReminder(request) ?? []);
    },
    scheduleReminder,
    cancelReminder: Notifications.cancelScheduledNotificationAsync,
    onNotificationTap,
  };
}

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: t('schedule.channelName'),
    importance,
  });
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    name: t('schedule.pushChannelName'),
    importance,
  });
}

async function scheduleReminder({ id, title, body, target, triggersAt }: Reminder): Promise<void> {
  await createChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { ...target, triggersAt } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggersAt,
      channelId: REMINDER_CHANNEL_ID,
    },
  });
}

function parseReminder({ identifier, content }: Notifications.NotificationRequest): Reminder | null {
  const { data } = reminderDataSchema.safeParse(content.data);
  if (!data) return null;
  const { triggersAt, ...target } = data;
  return { id: identifier, title: content.title ?? '', body: content.body ?? '', triggersAt, target };
}

function onNotificationTap(listener: (target: NotificationTarget) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const { data: target } = targetSchema.safeParse(
      response && getNotificationData(response.notification.request),
    );
    if (!target) return;
    Notifications.clearLastNotificationResponse();
    listener(target);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
