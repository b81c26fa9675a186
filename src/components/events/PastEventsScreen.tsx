import type { ReactNode } from 'react';

import { getEventPhase } from '@/helpers/events/eventDates';
import { useNow } from '@/hooks/device/useDeviceState';
import { useEvents } from '@/hooks/events/useEvents';
import { t } from '@/i18n';

import { EventCard } from './EventCard';
import { ListFrame } from '../ui/ListFrame';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StatusView } from '../ui/StatusView';

export function PastEventsScreen(): ReactNode {
  const now = useNow();
  const { data: events, loadState } = useEvents();
  return (
    <>
      <ScreenHeader title={t('events.past')} />
      <ListFrame
        items={events.filter((event) => getEventPhase(event, now) === 'ended').reverse()}
        loadState={loadState}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EventCard event={item} />}
        emptyView={
          <StatusView
            icon="history"
            title={t('events.pastEmptyTitle')}
            message={t('events.pastEmptyMessage')}
          />
        }
      />
    </>
  );
}
