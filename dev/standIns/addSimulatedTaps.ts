import type { NotificationService } from '@/services/notificationService';
import type { NotificationTarget } from '@/types/reminder';

import { Emitter } from './Emitter';

export interface TappableNotifications extends NotificationService {
  tapNotification(target: NotificationTarget): void;
}

/** Lets the dev panel tap a reminder that the phone has not delivered yet. */
export function addSimulatedTaps(notifications: NotificationService): TappableNotifications {
  const taps = new Emitter<NotificationTarget>();
  return {
    getPermission: () => notifications.getPermission(),
    requestPermission: () => notifications.requestPermission(),
    listReminders: () => notifications.listReminders(),
    scheduleReminder: (reminder) => notifications.scheduleReminder(reminder),
    cancelReminder: (id) => notifications.cancelReminder(id),
    tapNotification: (target) => taps.emitValue(target),
    onNotificationTap(listener) {
      const subscriptions = [notifications.onNotificationTap(listener), taps.addListener(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
