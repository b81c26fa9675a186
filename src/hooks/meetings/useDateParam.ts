import { router, useLocalSearchParams } from 'expo-router';

import { listEventDates } from '@/helpers/events/eventDates';
import { getLocalDate, type Instant } from '@/helpers/time/eventTime';
import { useEvent } from '@/providers/contexts';

/** Returns the route's `date`, else the date of `defaultInstant`, else the event's first date. */
export function useDateParam(defaultInstant: Instant): [date: string, setDate: (date: string) => void] {
  const event = useEvent();
  const params = useLocalSearchParams<{ date?: string }>();
  const eventDates = listEventDates(event);
  const date = [params.date, getLocalDate(event, defaultInstant)].find(
    (candidate) => candidate && eventDates.includes(candidate),
  );
  return [date ?? event.startDate, (selectedDate) => router.setParams({ date: selectedDate })];
}
