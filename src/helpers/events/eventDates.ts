import type { Event } from '@/types/api';

import { addDays, countDaysBetween, getLocalDate } from '../time/eventTime';

export type EventPhase = 'upcoming' | 'inProgress' | 'ended';

export function getEventPhase(event: Event, now: Date): EventPhase {
  const today = getLocalDate(event, now);
  if (today < event.startDate) return 'upcoming';
  return today > event.endDate ? 'ended' : 'inProgress';
}

/** Returns each date from `startDate` to `endDate`, inclusive. */
export function listEventDates({ startDate, endDate }: Event): string[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    addDays(startDate, index),
  );
}
