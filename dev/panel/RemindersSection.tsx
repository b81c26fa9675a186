import dayjs from 'dayjs';
import { type ReactNode, useEffect, useState } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { Reminder } from '@/types/reminder';

import type { TappableNotifications } from '../standIns/addSimulatedTaps';

interface RemindersSectionProps {
  notifications: TappableNotifications;
  onTap: () => void;
}

/** Lists the pending reminders in the device's time zone. Pressing one acts as a tap on its notification. */
export function RemindersSection({ notifications, onTap }: RemindersSectionProps): ReactNode {
  const [reminders, setReminders] = useState<Reminder[]>([]);

  useEffect(() => {
    void notifications
      .listReminders()
      .then((pending) => setReminders(pending.sort((first, second) => first.triggersAt - second.triggersAt)));
  }, [notifications]);

  function tapReminder({ target }: Reminder): void {
    notifications.tapNotification(target);
    onTap();
  }

  return (
    <Section title="Pending reminders">
      <RowGroup>
        {reminders.length === 0 && (
          <ListRow title="None" leading={<IconTile icon="notificationOff" tone="secondary" />} />
        )}
        {reminders.map((reminder) => (
          <ListRow
            key={reminder.id}
            title={reminder.title}
            subtitle={`${reminder.body}\nTriggers ${dayjs(reminder.triggersAt).format('D MMM, h:mm a')}`}
            leading={<IconTile icon="notification" />}
            onPress={() => tapReminder(reminder)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
