import { t } from '@/i18n';
import type { Event } from '@/types/api';

import { listEventDates } from './eventDates';
import { joinDetails } from '../text/joinDetails';
import { getLocalDate } from '../time/eventTime';
import { formatDay, formatEventDates } from '../time/formatTime';

/** Uses the phone's zone: the greeting describes the reader's time of day, not the venue's. */
export function formatGreeting(now: Date, firstName: string | undefined): string {
  const greeting = t(`home.greeting.${getDayPeriod(now.getHours())}`);
  return firstName ? `${greeting}, ${firstName}` : greeting;
}

/** `Day 1 of 3 · Thu 18 March · ICC Sydney` during the event; its dates and venue otherwise. */
export function formatEventSummary(event: Event, now: Date): string {
  const dates = listEventDates(event);
  const dayNumber = dates.indexOf(getLocalDate(event, now)) + 1;
  if (dayNumber === 0) return joinDetails(formatEventDates(event, now), event.venueName);
  return joinDetails(
    dates.length > 1 && t('home.dayOfEvent', { dayNumber, dayCount: dates.length }),
    formatDay(event, now),
    event.venueName,
  );
}

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}
