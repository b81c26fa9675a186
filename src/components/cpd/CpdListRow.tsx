import type { ReactNode } from 'react';
import { View } from 'react-native';

import { sumHours } from '@/helpers/cpd/cpdHours';
import type { CpdRecord } from '@/helpers/cpd/cpdRecords';
import type { CpdRow } from '@/helpers/cpd/cpdRows';
import { joinDetails } from '@/helpers/text/joinDetails';
import { parseDate } from '@/helpers/time/eventTime';
import { formatDay } from '@/helpers/time/formatTime';
import { t } from '@/i18n';
import type { Event } from '@/types/api';

import { CycleSummary, EventSummary } from './CpdSummaries';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { RowGroupItem } from '../ui/RowGroup';
import { SectionTitle } from '../ui/Section';

export function CpdListRow({ row }: { row: CpdRow }): ReactNode {
  switch (row.kind) {
    case 'eventSummary':
      return (
        <View className="gap-2">
          <EventSummary event={row.event} records={row.records} />
          <SectionTitle title={t('cpd.sessionsAttended')} />
        </View>
      );
    case 'cycleSummary':
      return (
        <View className="pb-4">
          <CycleSummary cycle={row.cycle} records={row.records} />
        </View>
      );
    case 'eventHeading':
      return <EventHeading event={row.event} hours={sumHours(row.records)} />;
    case 'record':
      return (
        <View className={row.isLast ? 'pb-4' : 'pb-0'}>
          <RowGroupItem isFirst={row.isFirst} isLast={row.isLast}>
            <RecordRow record={row.record} />
          </RowGroupItem>
        </View>
      );
  }
}

function EventHeading({ event, hours }: { event: Event; hours: number }): ReactNode {
  return (
    <View className="flex-row items-center gap-3 pb-2">
      <View className="flex-1">
        <AppText role="heading" variant="strong">
          {event.name}
        </AppText>
        <AppText variant="detail" color="secondary">
          {parseDate(event.startDate).format('MMMM YYYY')}
        </AppText>
      </View>
      <Pill tone="primary" label={t('cpd.hours', { count: hours })} />
    </View>
  );
}

function RecordRow({
  record: { event, title, startsAt, category, cpdHours },
}: {
  record: CpdRecord;
}): ReactNode {
  const hasHours = cpdHours > 0;
  return (
    <ListRow
      leading={<Icon name="verified" size={22} color={hasHours ? 'success' : 'secondary'} />}
      title={title}
      subtitle={joinDetails(
        formatDay(event, startsAt),
        t(hasHours ? `cpd.category.${category}` : 'cpd.noHours'),
      )}
      trailing={
        hasHours && (
          <AppText variant="strong" aria-label={t('cpd.hours', { count: cpdHours })}>
            {t('cpd.shortHours', { hours: cpdHours })}
          </AppText>
        )
      }
    />
  );
}
