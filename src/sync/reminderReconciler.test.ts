import type { Reminder } from '@/types/reminder';

import { createReminderReconciler } from './reminderReconciler';
import { InMemoryNotifications } from '../../dev/standIns/InMemoryNotifications';

function createReminder(id: string): Reminder {
  return {
    id,
    title: id,
    body: '',
    triggersAt: Date.now() + 3_600_000,
    target: { eventId: 'event', sessionId: id },
  };
}

test('removing a reminder while its scheduling call is unresolved leaves only the other', async () => {
  const notifications = new InMemoryNotifications();
  const scheduleReminder = notifications.scheduleReminder.bind(notifications);
  const reconcileReminders = createReminderReconciler(notifications);
  const [first, second] = [createReminder('A'), createReminder('B')];
  let removal: Promise<void> | undefined;
  jest.spyOn(notifications, 'scheduleReminder').mockImplementationOnce(async (reminder) => {
    removal = reconcileReminders([second]);
    await new Promise((resolve) => setImmediate(resolve));
    await scheduleReminder(reminder);
  });

  await reconcileReminders([first, second]);
  await removal;

  expect(await notifications.listReminders()).toEqual([second]);
});

test('an unchanged reminder is not scheduled again', async () => {
  const notifications = new InMemoryNotifications();
  const reminder = createReminder('A');
  await notifications.scheduleReminder(reminder);
  const scheduleReminder = jest.spyOn(notifications, 'scheduleReminder');

  await createReminderReconciler(notifications)([reminder]);

  expect(scheduleReminder).not.toHaveBeenCalled();
});
