import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getEventPhase } from '@/helpers/events/eventDates';
import { useNow } from '@/hooks/device/useDeviceState';
import { useEvents } from '@/hooks/events/useEvents';
import { t } from '@/i18n';

import { EventCard } from './EventCard';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListFrame } from '../ui/ListFrame';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StatusView } from '../ui/StatusView';

export function EventPickerScreen(): ReactNode {
  const now = useNow();
  const { data: events, loadState } = useEvents();
  const upcomingEvents = events.filter((event) => getEventPhase(event, now) !== 'ended');

  return (
    <>
      <ScreenHeader
        trailing={
          <IconButton icon="settings" label={t('settings.title')} onPress={() => router.push('/settings')} />
        }
      />
      <ListFrame
        items={upcomingEvents}
        loadState={loadState}
        keyExtractor={({ id }) => id}
        header={
          <AppText role="heading" variant="title">
            {t('events.title')}
          </AppText>
        }
        renderItem={({ item }) => <EventCard event={item} />}
        emptyView={
          <StatusView icon="calendar" title={t('events.emptyTitle')} message={t('events.emptyMessage')} />
        }
      >
        {upcomingEvents.length < events.length && (
          <RowGroup>
            <ListRow
              title={t('events.past')}
              leading={<IconTile icon="history" tone="secondary" />}
              onPress={() => router.push('/events/past')}
            />
          </RowGroup>
        )}
      </ListFrame>
    </>
  );
}
