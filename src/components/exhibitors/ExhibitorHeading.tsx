import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatBoothAndSize } from '@/helpers/exhibitors/formatBooth';
import { findSponsorTier } from '@/helpers/sponsors/sponsorTiers';
import { useContent } from '@/hooks/content/useContent';
import { usePreferredIds, useSetPreferred } from '@/hooks/exhibitors/usePreferred';
import { t } from '@/i18n';
import type { Exhibitor } from '@/types/api';

import { BookMeetingAction } from '../meetings/BookMeetingAction';
import { SponsorPill } from '../sponsors/SponsorPill';
import { Pill } from '../ui/Pill';
import { ProfileHeading } from '../ui/ProfileHeading';
import { RoundAction } from '../ui/RoundAction';
import { VoteAction } from '../voting/VoteAction';

export function ExhibitorHeading({ exhibitor }: { exhibitor: Exhibitor }): ReactNode {
  const sponsorTier = findSponsorTier(useContent('sponsors').data, exhibitor.id);
  const isPreferred = usePreferredIds().data.has(exhibitor.id);
  const setPreferred = useSetPreferred();

  return (
    <>
      <ProfileHeading
        kind="company"
        name={exhibitor.name}
        imageUrl={exhibitor.logoUrl}
        pills={
          <>
            <Pill label={formatBoothAndSize(exhibitor)} />
            {sponsorTier && <SponsorPill tier={sponsorTier} />}
          </>
        }
      />
      <View className="mt-1 flex-row gap-2">
        <RoundAction
          icon={isPreferred ? 'heartFilled' : 'heart'}
          label={t(isPreferred ? 'exhibitors.preferred' : 'exhibitors.markPreferred')}
          onPress={() => setPreferred({ exhibitorId: exhibitor.id, isPreferred: !isPreferred })}
        />
        <BookMeetingAction exhibitor={exhibitor} />
        <VoteAction exhibitor={exhibitor} />
      </View>
    </>
  );
}
