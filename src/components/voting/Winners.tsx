import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatBooth } from '@/helpers/exhibitors/formatBooth';
import { sortByText } from '@/helpers/text/sortByText';
import { useContent } from '@/hooks/content/useContent';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { BoothSize } from '@/types/api';

import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function Winners({ boothSize }: { boothSize: BoothSize }): ReactNode {
  const { winningExhibitorIds } = useEvent();
  const { data: exhibitors, loadState } = useContent('exhibitors');
  if (loadState.status !== 'ready') return null;

  const winners = exhibitors.filter(
    (exhibitor) => exhibitor.boothSize === boothSize && winningExhibitorIds?.includes(exhibitor.id),
  );
  if (winners.length === 0) return <Banner icon="info" message={t('voting.noWinner')} />;
  return (
    <Card className="border-warning">
      <View className="flex-row items-center gap-2 bg-warning-background px-3 py-2.5">
        <Icon name="trophyFilled" size={20} color="warning" />
        <AppText role="heading" variant="strong" color="warning" className="flex-1">
          {t('voting.winner', { count: winners.length })}
        </AppText>
      </View>
      {sortByText(winners, ({ name }) => name).map((winner) => (
        <ListRow
          key={winner.id}
          title={winner.name}
          subtitle={formatBooth(winner)}
          leading={<Avatar name={winner.name} imageUrl={winner.logoUrl} kind="company" size="medium" />}
          onPress={() => router.push(`/exhibitors/${winner.id}`)}
        />
      ))}
    </Card>
  );
}
