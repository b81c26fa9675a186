import type { ReactNode } from 'react';

import { createItemEntry } from '@/helpers/calendar/calendarEntries';
import { useShareCalendar } from '@/hooks/calendar/useShareCalendar';
import { useContent } from '@/hooks/content/useContent';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { ScheduleItem } from '@/types/api';

import { IconButton } from '../ui/IconButton';

export function ShareScheduleButton({ items }: { items: ScheduleItem[] }): ReactNode {
  const event = useEvent();
  const { data: sessions } = useContent('sessions');
  const shareCalendar = useShareCalendar();

  function shareSchedule(): void {
    const entries = items.map((item) =>
      createItemEntry(item, sessions.find(({ id }) => id === item.sessionId)?.description),
    );
    void shareCalendar(`${event.slug}-schedule`, entries);
  }

  return <IconButton icon="share" label={t('calendar.shareSchedule')} onPress={shareSchedule} />;
}
