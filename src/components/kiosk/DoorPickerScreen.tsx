import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { listDoorSessions } from '@/helpers/kiosk/doorSessions';
import { createSearchIndex, searchItems } from '@/helpers/text/search';
import { useContent } from '@/hooks/content/useContent';
import { useNow } from '@/hooks/device/useDeviceState';
import { useKioskDoor } from '@/hooks/kiosk/useKioskDoor';
import { t } from '@/i18n';
import type { Session } from '@/types/api';

import { DoorRow } from './DoorRow';
import { KioskGuard } from './KioskGuard';
import { ListFrame } from '../ui/ListFrame';
import { RowGroup, RowGroupItem } from '../ui/RowGroup';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { Section } from '../ui/Section';
import { StatusView } from '../ui/StatusView';

export function DoorPickerScreen(): ReactNode {
  return (
    <KioskGuard>
      <ScreenHeader title={t('kiosk.door.title')} />
      <DoorList />
    </KioskGuard>
  );
}

function DoorList(): ReactNode {
  const now = useNow();
  const door = useKioskDoor();
  const { data: sessions, loadState } = useContent('sessions');
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(
    () => createSearchIndex(listDoorSessions(sessions, now), ({ title, room }) => [title, room]),
    [now, sessions],
  );
  const matches = searchItems(searchIndex, query);

  function selectDoor(session: Session | null): void {
    door.selectSession(session);
    router.dismissTo('/kiosk');
  }

  return (
    <ListFrame
      items={matches}
      loadState={loadState}
      keyExtractor={({ id }) => id}
      header={
        <>
          <RowGroup>
            <DoorRow
              session={null}
              pillLabel={!door.session && t('kiosk.door.current')}
              onSelect={selectDoor}
            />
          </RowGroup>
          <Section title={t('kiosk.door.sessions')}>
            <SearchField placeholder={t('kiosk.door.searchPlaceholder')} value={query} onChange={setQuery} />
          </Section>
        </>
      }
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
          <DoorRow
            session={item}
            pillLabel={item.id === door.session?.id && t('kiosk.door.current')}
            onSelect={selectDoor}
          />
        </RowGroupItem>
      )}
      emptyView={
        <StatusView
          icon="search"
          tone="secondary"
          title={t('kiosk.door.emptyTitle')}
          message={t(searchIndex.length > 0 ? 'kiosk.door.noMatchMessage' : 'kiosk.door.noSessionsMessage')}
        />
      }
    />
  );
}
