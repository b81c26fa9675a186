import { MS_PER_MINUTE } from '@/constants/time';
import { t } from '@/i18n';
import type { Event, ScheduleItem } from '@/types/api';
import type { Reminder } from '@/types/reminder';

import { createNotificationTarget, getItemKey } from './scheduleItems';
import { joinDetails } from '../text/joinDetails';
import { appendZoneLabel, formatTime } from '../time/formatTime';
import { sortByStartTime } from '../time/timeRange';

// iOS keeps at most 64 pending local notifications.
const MAX_REMINDER_COUNT = 60;

/** Returns epoch milliseconds, or null when `item` is cancelled or the time is not after `now`. */
export function getReminderTime(item: ScheduleItem, leadMinutes: number, now: Date): number | null {
  const reminderTime = Date.parse(item.startsAt) - leadMinutes * MS_PER_MINUTE;
  return item.status === 'scheduled' && reminderTime > now.getTime() ? reminderTime : null;
}

/** Returns the reminders that should be pending, across all events. */
export function listExpectedReminders(
  items: ScheduleItem[],
  events: Event[],
  leadMinutes: number,
  now: Date,
): Reminder[] {
  const reminders = sortByStartTime(items).flatMap((item) => {
    const event = events.find(({ id }) => id === item.eventId);
    const triggersAt = getReminderTime(item, leadMinutes, now);
    return event && triggersAt !== null ? [createReminder(item, event, triggersAt)] : [];
  });
  return reminders.slice(0, MAX_REMINDER_COUNT);
}

export function isSameReminder(first: Reminder, second: Reminder): boolean {
  return (
    first.id === second.id &&
    first.triggersAt === second.triggersAt &&
    first.title === second.title &&
    first.body === second.body
  );
}

function createReminder(item: ScheduleItem, event: Event, triggersAt: number): Reminder {
  const time = appendZoneLabel(formatTime(event, item.startsAt), event, item.startsAt);
  return {
    id: getItemKey(item),
    triggersAt,
    title: item.title,
    body: joinDetails(t('schedule.reminderBody', { time }), item.location),
    target: createNotificationTarget(item),
  };
}
