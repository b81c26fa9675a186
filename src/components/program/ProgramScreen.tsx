import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hasSearchQuery } from '@/helpers/program/programIndex';
import { joinDetails } from '@/helpers/text/joinDetails';
import { formatShortDate } from '@/helpers/time/formatTime';
import { useProgram } from '@/hooks/program/useProgram';
import { t } from '@/i18n';
import type { Stream } from '@/types/api';

import { DayHeading } from './DayHeading';
import { SessionRow } from './SessionRow';
import { ChipGroup } from '../ui/ChipGroup';
import { HeaderLastUpdated } from '../ui/LastUpdated';
import { ListFrame } from '../ui/ListFrame';
import type { Option } from '../ui/option';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StatusView } from '../ui/StatusView';

const STREAMS: Stream[] = ['CPD', 'Business', 'General'];
const STREAM_OPTIONS: Option<Stream | null>[] = [
  { value: null, label: t('common.all') },
  ...STREAMS.map((value) => ({ value, label: t(`program.stream.${value}`) })),
];

export function ProgramScreen(): ReactNode {
  const { entries, hasSessions, dates, filter, updateFilter, loadState } = useProgram();
  const isSearching = hasSearchQuery(filter);

  return (
    <>
      <ScreenHeader title={t('program.title')} trailing={<HeaderLastUpdated loadState={loadState} />} />
      <ListFrame
        items={entries}
        loadState={loadState}
        keyExtractor={({ session }) => session.id}
        header={
          <>
            {dates.length > 1 && (
              <SegmentedControl
                options={dates.map((date) => ({ value: date, label: formatShortDate(date) }))}
                value={isSearching ? undefined : filter.date}
                onChange={(date) => updateFilter({ date, query: '' })}
              />
            )}
            <SearchField
              placeholder={t('program.search')}
              value={filter.query}
              onChange={(query) => updateFilter({ query })}
            />
            <ChipGroup
              options={STREAM_OPTIONS}
              value={filter.stream}
              onChange={(stream) => updateFilter({ stream })}
            />
          </>
        }
        renderItem={({ item: { session, speakerNames }, index }) => (
          <View className="pb-2">
            <DayHeading instant={session.startsAt} previousInstant={entries[index - 1]?.session.startsAt} />
            <SessionRow session={session} subtitle={joinDetails(session.room, speakerNames)} />
          </View>
        )}
        emptyView={
          <NoSessions
            hasSessions={hasSessions}
            isFiltered={isSearching || filter.stream !== null}
            onClearFilters={() => updateFilter({ query: '', stream: null })}
          />
        }
      />
    </>
  );
}

interface NoSessionsProps {
  hasSessions: boolean;
  isFiltered: boolean;
  onClearFilters: () => void;
}

function NoSessions({ hasSessions, isFiltered, onClearFilters }: NoSessionsProps): ReactNode {
  if (!hasSessions)
    return <StatusView icon="program" title={t('program.emptyTitle')} message={t('program.emptyMessage')} />;
  if (!isFiltered)
    return (
      <StatusView icon="calendar" title={t('program.emptyDayTitle')} message={t('program.emptyDayMessage')} />
    );
  return (
    <StatusView
      icon="search"
      title={t('program.noResultsTitle')}
      message={t('program.noResultsMessage')}
      action={{ label: t('program.clearFilters'), onPress: onClearFilters }}
    />
  );
}
