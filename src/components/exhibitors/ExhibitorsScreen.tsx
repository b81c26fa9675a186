import type { ReactNode } from 'react';

import { findMatchingProduct } from '@/helpers/exhibitors/exhibitorIndex';
import { type ExhibitorDirectory, useExhibitorDirectory } from '@/hooks/exhibitors/useExhibitorDirectory';
import { t } from '@/i18n';

import { ExhibitorRow } from './ExhibitorRow';
import { ChipGroup } from '../ui/ChipGroup';
import { HeaderLastUpdated } from '../ui/LastUpdated';
import { ListFrame } from '../ui/ListFrame';
import { RowGroupItem } from '../ui/RowGroup';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StatusView } from '../ui/StatusView';

export function ExhibitorsScreen(): ReactNode {
  const directory = useExhibitorDirectory();
  const { exhibitors, preferredIds, filter, loadState } = directory;

  return (
    <>
      <ScreenHeader title={t('exhibitors.title')} trailing={<HeaderLastUpdated loadState={loadState} />} />
      <ListFrame
        items={exhibitors}
        loadState={loadState}
        keyExtractor={({ id }) => id}
        header={<ExhibitorFilters directory={directory} />}
        renderItem={({ item: exhibitor, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === exhibitors.length - 1}>
            <ExhibitorRow
              exhibitor={exhibitor}
              isPreferred={preferredIds.has(exhibitor.id)}
              matchingProduct={findMatchingProduct(exhibitor, filter.query)}
            />
          </RowGroupItem>
        )}
        emptyView={<NoExhibitors directory={directory} />}
      />
    </>
  );
}

function ExhibitorFilters({ directory }: { directory: ExhibitorDirectory }): ReactNode {
  const { categories, preferredIds, filter, updateFilter } = directory;
  return (
    <>
      <SegmentedControl
        options={[
          { value: false, label: t('common.all') },
          { value: true, label: t('exhibitors.preferredTab', { count: preferredIds.size }) },
        ]}
        value={filter.isPreferredOnly}
        onChange={(isPreferredOnly) => updateFilter({ isPreferredOnly })}
      />
      <SearchField
        placeholder={t('exhibitors.search')}
        value={filter.query}
        onChange={(query) => updateFilter({ query })}
      />
      {categories.length > 0 && (
        <ChipGroup
          options={[
            { value: null, label: t('common.all') },
            ...categories.map(({ key, name }) => ({ value: key, label: name })),
          ]}
          value={filter.categoryKey}
          onChange={(categoryKey) => updateFilter({ categoryKey })}
        />
      )}
    </>
  );
}

function NoExhibitors({ directory }: { directory: ExhibitorDirectory }): ReactNode {
  const { hasExhibitors, preferredIds, filter, updateFilter } = directory;
  if (!hasExhibitors)
    return (
      <StatusView
        icon="exhibitor"
        title={t('exhibitors.emptyTitle')}
        message={t('exhibitors.emptyMessage')}
      />
    );
  if (filter.isPreferredOnly && preferredIds.size === 0)
    return (
      <StatusView
        icon="heart"
        title={t('exhibitors.noPreferredTitle')}
        message={t('exhibitors.noPreferredMessage')}
        action={{ label: t('exhibitors.browse'), onPress: () => updateFilter({ isPreferredOnly: false }) }}
      />
    );
  return (
    <StatusView
      icon="search"
      title={t('exhibitors.noResultsTitle')}
      message={t('exhibitors.noResultsMessage')}
      action={{
        label: t('exhibitors.clearFilters'),
        onPress: () => updateFilter({ query: '', categoryKey: null }),
      }}
    />
  );
}
