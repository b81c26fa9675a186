import type { ReactNode } from 'react';

import type { CalendarEntry } from '@/helpers/calendar/calendarEntries';
import { formatCalendar } from '@/helpers/calendar/formatCalendar';
import { useShareDocument } from '@/hooks/device/useShareDocument';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { SharedDocument } from '@/services/sharingService';

import { IconButton } from '../ui/IconButton';

interface ShareCalendarButtonProps {
  /** The name of the .ics file, without its extension. */
  baseName: string;
  entries: CalendarEntry[];
}

export function ShareCalendarButton({ baseName, entries }: ShareCalendarButtonProps): ReactNode {
  const event = useEvent();
  const shareDocument = useShareDocument();

  // Asynchronous, so that `shareDocument` also reports a failure of `formatCalendar`.
  async function createDocument(): Promise<SharedDocument> {
    return { baseName, format: 'ics', content: formatCalendar(event, entries) };
  }

  return (
    <IconButton icon="share" label={t('calendar.share')} onPress={() => shareDocument(createDocument())} />
  );
}
