import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import { getNotificationData } from './getNotificationData';
import type { PushGateway, PushMessage } from '../pushGateway';

const messageSchema: z.ZodType<PushMessage> = z.object({
  kind: z.enum([
    'sessionMoved',
    'sessionCancelled',
    'sessionReinstated',
    'scheduleChanged',
    'meetingBooked',
    'meetingCancelled',
  ]),
  eventId: z.string(),
  sessionId: z.string().optional(),
});

/** Uses the APNs or FCM token itself, so no message passes through Expo's push service. */
export function createExpoPushGateway(): PushGateway {
  let unregistration: Promise<void> = Promise.resolve();

  return {
    async register() {
      // A sign-out that is still in progress would invalidate the token.
      await unregistration;
      // The request fails offline, without Google Play services, and in a build with no push credentials.
      return Notifications.getDevicePushTokenAsync().then(
        ({ data }) => data,
        () => null,
      );
    },
    onMessage(handler) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
        const { data: message } = messageSchema.safeParse(getNotificationData(request));
        if (message) handler(message);
      });
      return () => subscription.remove();
    },
    unregister() {
      // This fails where `register` does. The server also deletes the token, with its auth session.
      unregistration = Notifications.unregisterForNotificationsAsync().catch(() => undefined);
      return unregistration;
    },
  };
}
