import type { ReactNode } from 'react';

import type { SponsorTier } from '@/helpers/sponsors/sponsorTiers';
import { t } from '@/i18n';

import { Pill } from '../ui/Pill';

export function SponsorPill({ tier }: { tier: SponsorTier }): ReactNode {
  const label = t('sponsors.tierSponsor', { tier: t(`sponsors.tier.${tier}`) });
  return <Pill tone="warning" icon="sponsor" label={label} />;
}
