import { createSerialExecutor } from '@/helpers/async/createSerialExecutor';
import { isSameReminder } from '@/helpers/schedule/reminders';
import type { NotificationService } from '@/services/notificationService';
import type { Reminder } from '@/types/reminder';

/**
 * Makes the phone's pending reminders equal to `expected`. The first call, and a call with `reschedulesAll`,
 * also schedules the unchanged ones: Android still lists a reminder whose alarm a force stop has removed, and
 * an alarm stays inexact after the user allows exact ones.
 */
export type ReminderReconciler = (
  expected: Reminder[],
  options?: { reschedulesAll?: boolean },
) => Promise<void>;

/** Calls run in order, so the last call decides the result even while an earlier one is unresolved. */
export function createReminderReconciler(notifications: NotificationService): ReminderReconciler {
  const runSerially = createSerialExecutor();
  let isFirstCall = true;
  return (expected, { reschedulesAll } = {}) =>
    runSerially(async () => {
      const pending = await notifications.listReminders();
      const obsolete = pending.filter(({ id }) => !expected.some((reminder) => reminder.id === id));
      const kept = isFirstCall || reschedulesAll ? [] : pending;
      const missing = expected.filter((reminder) => !kept.some((other) => isSameReminder(reminder, other)));
      for (const { id } of obsolete) await notifications.cancelReminder(id);
      for (const reminder of missing) await notifications.scheduleReminder(reminder);
      isFirstCall = false;
    });
}
