import type { PermissionStatus, Unsubscribe } from '@/types/device';
import type { NotificationTarget, Reminder } from '@/types/reminder';

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listReminders(): Promise<Reminder[]>;
  /** Replaces a pending reminder that has the same id. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  onNotificationTap(listener: (target: NotificationTarget) => void): Unsubscribe;
}
