import type { ReactNode } from 'react';

import type { CalendarEntry } from '@/helpers/calendar/calendarEntries';
import { useShareCalendar } from '@/hooks/calendar/useShareCalendar';
import { t } from '@/i18n';

import { IconButton } from '../ui/IconButton';

export function AddToCalendarButton({ entry }: { entry: CalendarEntry }): ReactNode {
  const shareCalendar = useShareCalendar();
  return (
    <IconButton
      icon="calendarAdd"
      label={t('calendar.add')}
      onPress={() => shareCalendar(entry.title, [entry])}
    />
  );
}
