import type { ReactNode } from 'react';

import { createItemEntry } from '@/helpers/calendar/calendarEntries';
import { useShareCalendar } from '@/hooks/calendar/useShareCalendar';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { ScheduleItem } from '@/types/api';

import { IconButton } from '../ui/IconButton';

export function ShareScheduleButton({ items }: { items: ScheduleItem[] }): ReactNode {
  const event = useEvent();
  const shareCalendar = useShareCalendar();
  return (
    <IconButton
      icon="share"
      label={t('calendar.shareSchedule')}
      onPress={() => shareCalendar(`${event.slug}-schedule`, items.map(createItemEntry))}
    />
  );
}
