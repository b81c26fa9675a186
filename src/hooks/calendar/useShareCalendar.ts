import type { CalendarEntry } from '@/helpers/calendar/calendarEntries';
import { formatCalendar } from '@/helpers/calendar/formatCalendar';
import { useEvent } from '@/providers/contexts';
import type { SharedDocument } from '@/services/sharingService';

import { useShareDocument } from '../device/useShareDocument';

/** Returns a function that shares `entries` of the selected event as an .ics file. */
export function useShareCalendar(): (baseName: string, entries: CalendarEntry[]) => Promise<void> {
  const event = useEvent();
  const shareDocument = useShareDocument();

  // Asynchronous, so that `shareDocument` also reports a failure of `formatCalendar`.
  async function createDocument(baseName: string, entries: CalendarEntry[]): Promise<SharedDocument> {
    return { baseName, format: 'ics', content: formatCalendar(event, entries) };
  }

  return (baseName, entries) => shareDocument(createDocument(baseName, entries));
}
