import type { NotificationRequest } from 'expo-notifications';

/** On iOS, the fields of a push are in its trigger's `payload`. All other data is in `content.data`. */
export function getNotificationData({ content, trigger }: NotificationRequest): unknown {
  return (trigger && 'payload' in trigger ? trigger.payload : undefined) ?? content.data;
}
