import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { REQUIRED_HOURS } from '@/helpers/cpd/cpdCycles';
import { sumHours } from '@/helpers/cpd/cpdHours';
import { listCycleRows, listEventRows } from '@/helpers/cpd/cpdRows';
import { useCpdRecords } from '@/hooks/cpd/useCpdRecords';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { CpdExportButtons } from './CpdExportButtons';
import { CpdListRow } from './CpdListRow';
import { AppText } from '../ui/AppText';
import { ListFrame } from '../ui/ListFrame';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StatusView } from '../ui/StatusView';

const SCOPE_OPTIONS = [
  { value: false, label: t('cpd.scope.event') },
  { value: true, label: t('cpd.scope.all') },
];

export function CpdScreen(): ReactNode {
  const event = useEvent();
  const { data: allRecords, loadState } = useCpdRecords();
  const [showsAllEvents, setShowsAllEvents] = useState(false);
  const records = showsAllEvents ? allRecords : allRecords.filter(({ eventId }) => eventId === event.id);

  return (
    <>
      <ScreenHeader title={t('cpd.title')} />
      <ListFrame
        items={showsAllEvents ? listCycleRows(records) : listEventRows(event, records)}
        loadState={loadState}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        header={
          <SegmentedControl options={SCOPE_OPTIONS} value={showsAllEvents} onChange={setShowsAllEvents} />
        }
        renderItem={({ item }) => <CpdListRow row={item} />}
        emptyView={
          <StatusView
            icon="cpd"
            title={t('cpd.emptyTitle')}
            message={t('cpd.emptyMessage')}
            action={{ label: t('schedule.browse'), onPress: () => router.dismissTo('/program') }}
          />
        }
        footer={
          sumHours(records) > 0 && (
            <CpdExportButtons records={records} eventSlug={showsAllEvents ? undefined : event.slug} />
          )
        }
      >
        {showsAllEvents && records.length > 0 && (
          <AppText variant="detail" color="secondary">
            {t('cpd.boardNote', REQUIRED_HOURS)}
          </AppText>
        )}
      </ListFrame>
    </>
  );
}
