import type { NotificationService } from '@/services/notificationService';
import type { PermissionStatus, Unsubscribe } from '@/types/device';
import type { NotificationTarget, Reminder } from '@/types/reminder';

import { Emitter } from './Emitter';

/** Records reminders without delivering them. */
export class InMemoryNotifications implements NotificationService {
  permission: PermissionStatus = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptResult: PermissionStatus = 'granted';

  private readonly remindersById = new Map<string, Reminder>();
  private readonly taps = new Emitter<void>();
  private unhandledTap: NotificationTarget | null = null;

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async listReminders(): Promise<Reminder[]> {
    return [...this.remindersById.values()].filter(({ triggersAt }) => triggersAt > Date.now());
  }

  async scheduleReminder(reminder: Reminder): Promise<void> {
    this.remindersById.set(reminder.id, reminder);
  }

  async cancelReminder(id: string): Promise<void> {
    this.remindersById.delete(id);
  }

  onNotificationTap(listener: (target: NotificationTarget) => void): Unsubscribe {
    const deliverTap = (): void => {
      if (this.unhandledTap) listener(this.unhandledTap);
      this.unhandledTap = null;
    };
    deliverTap();
    return this.taps.addListener(deliverTap);
  }

  /** Before the app has started, this is the tap that launches it. */
  tapNotification(target: NotificationTarget): void {
    this.unhandledTap = target;
    this.taps.emitValue();
  }
}
