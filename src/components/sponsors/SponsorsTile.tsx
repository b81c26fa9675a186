import type { ReactNode } from 'react';

import { useContent } from '@/hooks/content/useContent';
import { t } from '@/i18n';

import { HomeTile } from '../home/HomeTile';

export function SponsorsTile(): ReactNode {
  const count = useContent('sponsors').data.length;
  const subtitle = count > 0 ? t('sponsors.count', { count }) : t('home.browse');
  return (
    <HomeTile
      title={t('sponsors.title')}
      subtitle={subtitle}
      icon="sponsor"
      tone="warning"
      href="/sponsors"
    />
  );
}
