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

describe('an unchanged reminder', () => {
  async function reconcileOnce() {
    const notifications = new InMemoryNotifications();
    const reminders = [createReminder('A')];
    const reconcileReminders = createReminderReconciler(notifications);
    await reconcileReminders(reminders);
    jest.spyOn(notifications, 'scheduleReminder');
    return { notifications, reminders, reconcileReminders };
  }

  test('is not scheduled again', async () => {
    const { notifications, reminders, reconcileReminders } = await reconcileOnce();

    await reconcileReminders(reminders);

    expect(notifications.scheduleReminder).not.toHaveBeenCalled();
  });

  test('is scheduled again at the next launch', async () => {
    const { notifications, reminders } = await reconcileOnce();

    await createReminderReconciler(notifications)(reminders);

    expect(notifications.scheduleReminder).toHaveBeenCalledWith(reminders[0]);
  });
});
