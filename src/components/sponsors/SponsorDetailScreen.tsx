import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { formatBoothAndSize } from '@/helpers/exhibitors/formatBooth';
import { useSponsorProfiles } from '@/hooks/sponsors/useSponsorProfiles';
import { t } from '@/i18n';

import { SponsorPill } from './SponsorPill';
import { IconTile } from '../ui/IconTile';
import { OfflineBanner } from '../ui/LastUpdated';
import { ListRow } from '../ui/ListRow';
import { MissingItem } from '../ui/MissingItem';
import { ProfileHeading } from '../ui/ProfileHeading';
import { RowGroup } from '../ui/RowGroup';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollFrame } from '../ui/ScrollFrame';
import { Section } from '../ui/Section';
import { TextSection } from '../ui/TextSection';

export function SponsorDetailScreen(): ReactNode {
  const { sponsorId } = useLocalSearchParams<{ sponsorId: string }>();
  const { data: sponsors, loadState } = useSponsorProfiles();
  const sponsor = sponsors.find(({ id }) => id === sponsorId);
  if (!sponsor)
    return (
      <MissingItem
        loadState={loadState}
        title={t('sponsors.missingTitle')}
        message={t('sponsors.missingMessage')}
      />
    );

  const { name, logoUrl, tier, blurb, exhibitor } = sponsor;
  return (
    <ScrollFrame
      headerPanel={
        <ProfileHeading kind="company" name={name} imageUrl={logoUrl} pills={<SponsorPill tier={tier} />} />
      }
    >
      <ScreenHeader background="card" />
      <OfflineBanner loadState={loadState} />
      <TextSection title={t('sponsors.about')} text={blurb} />
      {exhibitor && (
        <Section title={t('sponsors.exhibiting')}>
          <RowGroup>
            <ListRow
              title={t('sponsors.viewExhibitor')}
              subtitle={formatBoothAndSize(exhibitor)}
              leading={<IconTile icon="exhibitor" tone="info" />}
              onPress={() => router.push(`/exhibitors/${exhibitor.id}`)}
            />
          </RowGroup>
        </Section>
      )}
    </ScrollFrame>
  );
}
