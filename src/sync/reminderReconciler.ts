import { createSerialExecutor } from '@/helpers/async/createSerialExecutor';
import { isSameReminder } from '@/helpers/schedule/reminders';
import type { NotificationService } from '@/services/notificationService';
import type { Reminder } from '@/types/reminder';

/** Makes the phone's pending reminders equal to `expected`. */
export type ReminderReconciler = (expected: Reminder[]) => Promise<void>;

/** Calls run in order, so the last call decides the result even while an earlier one is unresolved. */
export function createReminderReconciler(notifications: NotificationService): ReminderReconciler {
  const runSerially = createSerialExecutor();
  return (expected) =>
    runSerially(async () => {
      const pending = await notifications.listReminders();
      const obsolete = pending.filter(({ id }) => !expected.some((reminder) => reminder.id === id));
      const missing = expected.filter(
        (reminder) => !pending.some((other) => isSameReminder(reminder, other)),
      );
      for (const { id } of obsolete) await notifications.cancelReminder(id);
      for (const reminder of missing) await notifications.scheduleReminder(reminder);
    });
}
