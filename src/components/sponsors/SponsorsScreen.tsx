import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createSponsorGrid } from '@/helpers/sponsors/sponsorTiers';
import { useSponsorProfiles } from '@/hooks/sponsors/useSponsorProfiles';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { t } from '@/i18n';

import { SponsorCard } from './SponsorCard';
import { ListFrame } from '../ui/ListFrame';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionTitle } from '../ui/Section';
import { StatusView } from '../ui/StatusView';

const COLUMN_COUNTS = { platinum: 1, gold: 2, silver: 3 };
const LARGE_TEXT_COLUMN_COUNTS = { platinum: 1, gold: 1, silver: 2 };

export function SponsorsScreen(): ReactNode {
  const { data: sponsors, loadState } = useSponsorProfiles();
  const columnCounts = useIsLargeText() ? LARGE_TEXT_COLUMN_COUNTS : COLUMN_COUNTS;

  return (
    <>
      <ScreenHeader title={t('sponsors.title')} />
      <ListFrame
        items={createSponsorGrid(sponsors, columnCounts)}
        loadState={loadState}
        keyExtractor={({ tier, rowIndex }) => `${tier}-${rowIndex}`}
        getItemType={({ tier }) => tier}
        renderItem={({ item: { tier, rowIndex, cells }, index }) => (
          <View className={rowIndex === 0 && index > 0 ? 'py-2' : 'pb-2'}>
            {rowIndex === 0 && <SectionTitle title={t(`sponsors.tier.${tier}`)} />}
            <View className="flex-row gap-2">
              {cells.map((sponsor, columnIndex) => (
                <View key={columnIndex} className="flex-1">
                  {sponsor && <SponsorCard sponsor={sponsor} />}
                </View>
              ))}
            </View>
          </View>
        )}
        emptyView={
          <StatusView icon="sponsor" title={t('sponsors.emptyTitle')} message={t('sponsors.emptyMessage')} />
        }
      />
    </>
  );
}
