import type { Event, ScheduleItem, Session } from '@/types/api';
import type { NotificationTarget } from '@/types/reminder';

import { getLocalDate } from '../time/eventTime';
import { hasEnded, hasStarted, sortByStartTime } from '../time/timeRange';

export interface StarChange {
  sessionId: string;
  /** The item to show until the server responds; null removes the star. */
  item: ScheduleItem | null;
}

/** Unlike `id`, the key of a star is the same before and after the server has stored it. */
export function getItemKey(item: ScheduleItem): string {
  return item.sessionId ?? item.id;
}

export function createNotificationTarget({ id, eventId, sessionId }: ScheduleItem): NotificationTarget {
  return sessionId ? { eventId, sessionId } : { eventId, sessionId, meetingId: id };
}

export function createProvisionalItem(session: Session, userId: string, now: Date): ScheduleItem {
  const { id, eventId, title, room, startsAt, endsAt, status } = session;
  return {
    id,
    userId,
    eventId,
    sessionId: id,
    exhibitorId: null,
    title,
    location: room,
    startsAt,
    endsAt,
    status,
    createdAt: now.toISOString(),
  };
}

export function applyStarChange(items: ScheduleItem[], { sessionId, item }: StarChange): ScheduleItem[] {
  const otherItems = items.filter((other) => other.sessionId !== sessionId);
  return item ? [...otherItems, item] : otherItems;
}

/** Returns today's next item or, when no other follows today, the item in progress. */
export function findNextItem(items: ScheduleItem[], event: Event, now: Date): ScheduleItem | undefined {
  const today = getLocalDate(event, now);
  const remainingItems = sortByStartTime(items).filter(
    (item) =>
      item.status === 'scheduled' && !hasEnded(item, now) && getLocalDate(event, item.startsAt) <= today,
  );
  return remainingItems.find((item) => !hasStarted(item, now)) ?? remainingItems.at(-1);
}
