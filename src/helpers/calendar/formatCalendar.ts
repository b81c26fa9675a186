import { createEvents, type EventAttributes } from 'ics';

import { t } from '@/i18n';
import type { Event } from '@/types/api';

import type { CalendarEntry } from './calendarEntries';

/** Returns an iCalendar file with UTC times. Importing a later file updates its entries in place. */
export function formatCalendar(event: Event, entries: CalendarEntry[]): string {
  const { error, value } = createEvents(
    entries.map((entry) => toEventAttributes(event, entry)),
    { productId: '-//Cuspid//Schedule//EN' },
  );
  // The library's own error holds the entry, whose title can be an attendee's name.
  if (!value) throw new Error(`ics.createEvents failed with ${error?.name}`);
  return value;
}

function toEventAttributes(event: Event, entry: CalendarEntry): EventAttributes {
  const { id, title, location, startsAt, endsAt } = entry;
  const isCancelled = entry.status === 'cancelled';
  return {
    uid: `${id}@cuspid`,
    // A calendar replaces a stored entry only when its sequence has not decreased.
    sequence: event.revision,
    start: Date.parse(startsAt),
    end: Date.parse(endsAt),
    // Some calendars show an entry without its status.
    title: normaliseLineBreaks(isCancelled ? t('calendar.cancelledTitle', { title }) : title),
    // Not the session's description: the library folds a line in quadratic time, which takes seconds on Hermes.
    description: normaliseLineBreaks(event.name),
    location: normaliseLineBreaks([location, event.venueName].filter(Boolean).join(', ')),
    status: isCancelled ? 'CANCELLED' : 'CONFIRMED',
  };
}

/** The library escapes LF and CRLF, but a lone CR would end the property's line. */
function normaliseLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}
