import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatBooth } from '@/helpers/exhibitors/formatBooth';
import type { SponsorProfile } from '@/hooks/sponsors/useSponsorProfiles';

import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface SponsorCardProps {
  sponsor: SponsorProfile;
}

export function SponsorCard({ sponsor }: SponsorCardProps): ReactNode {
  return (
    <Touchable
      onPress={() => router.push(`/sponsors/${sponsor.id}`)}
      className="grow rounded-xl border border-border bg-card"
    >
      {sponsor.tier === 'platinum' ? (
        <FeaturedSponsor sponsor={sponsor} />
      ) : (
        <CompactSponsor sponsor={sponsor} />
      )}
    </Touchable>
  );
}

function FeaturedSponsor({ sponsor: { name, logoUrl, blurb, exhibitor } }: SponsorCardProps): ReactNode {
  return (
    <View className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} imageUrl={logoUrl} kind="company" size="medium" />
        <View className="flex-1">
          <AppText variant="heading" numberOfLines={3}>
            {name}
          </AppText>
          {exhibitor && (
            <AppText variant="detail" color="secondary">
              {formatBooth(exhibitor)}
            </AppText>
          )}
        </View>
        <Icon name="chevronRight" size={18} color="secondary" />
      </View>
      {blurb !== '' && (
        <AppText variant="detail" color="secondary" numberOfLines={3}>
          {blurb}
        </AppText>
      )}
    </View>
  );
}

function CompactSponsor({ sponsor: { name, logoUrl, tier } }: SponsorCardProps): ReactNode {
  const isGold = tier === 'gold';
  return (
    <View className={isGold ? 'items-center gap-2 px-2 py-4' : 'items-center gap-2 px-1 py-3'}>
      <Avatar name={name} imageUrl={logoUrl} kind="company" size={isGold ? 'medium' : 'small'} />
      <AppText variant={isGold ? 'label' : 'caption'} numberOfLines={3} className="w-full text-center">
        {name}
      </AppText>
    </View>
  );
}
