import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';

import { findAdmissionTime } from '@/helpers/kiosk/admissions';
import { createNameIndex, searchNames } from '@/helpers/kiosk/nameSearch';
import type { Attendee } from '@/helpers/kiosk/verdict';
import { useScreenAwake } from '@/hooks/device/useDisplay';
import { useKioskDoor } from '@/hooks/kiosk/useKioskDoor';
import { useAdmissions, useRoster } from '@/hooks/kiosk/useRoster';
import { useScanRecorder } from '@/hooks/kiosk/useScanRecorder';
import { useVerdictFeedback } from '@/hooks/kiosk/useVerdictFeedback';
import { useToast } from '@/hooks/ui/useToast';
import { t } from '@/i18n';

import { AttendeeRow } from './AttendeeRow';
import { KioskGuard } from './KioskGuard';
import { Banner } from '../ui/Banner';
import { ListFrame } from '../ui/ListFrame';
import { RowGroupItem } from '../ui/RowGroup';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { StatusView } from '../ui/StatusView';

export function NameSearchScreen(): ReactNode {
  return (
    <KioskGuard>
      <ScreenHeader title={t('kiosk.search.title')} />
      <NameSearch />
    </KioskGuard>
  );
}

function NameSearch(): ReactNode {
  const { data: roster, loadState } = useRoster();
  const admissions = useAdmissions();
  const { session } = useKioskDoor();
  const { recordAttendee } = useScanRecorder();
  const playFeedback = useVerdictFeedback();
  const showToast = useToast();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const nameIndex = useMemo(() => createNameIndex(roster.entriesById), [roster.entriesById]);
  const matches = useMemo(() => searchNames(nameIndex, deferredQuery), [deferredQuery, nameIndex]);
  const emptyState = deferredQuery === '' ? 'idle' : 'noMatch';
  useScreenAwake();

  async function checkInAttendee(attendee: Attendee): Promise<void> {
    const verdict = await recordAttendee(attendee);
    playFeedback(verdict);
    if (verdict.status === 'saveFailed') showToast({ message: t('common.saveFailed') });
  }

  return (
    <ListFrame
      items={matches}
      loadState={loadState}
      keyExtractor={({ registrationId }) => registrationId}
      header={
        <>
          <SearchField
            autoFocus
            placeholder={t('kiosk.search.placeholder')}
            value={query}
            onChange={setQuery}
          />
          {session && (
            <Banner icon="cpd" tone="primary" message={t('kiosk.search.session', { title: session.title })} />
          )}
        </>
      }
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
          <AttendeeRow
            attendee={item}
            admittedAt={findAdmissionTime(item, admissions, session?.id ?? null)}
            onCheckIn={() => checkInAttendee(item)}
          />
        </RowGroupItem>
      )}
      emptyView={
        <StatusView
          icon="personSearch"
          tone="secondary"
          title={t(`kiosk.search.${emptyState}.title`)}
          message={t(`kiosk.search.${emptyState}.message`)}
        />
      }
    />
  );
}
