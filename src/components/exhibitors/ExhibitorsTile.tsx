import type { ReactNode } from 'react';

import { useContent } from '@/hooks/content/useContent';
import { usePreferredIds } from '@/hooks/exhibitors/usePreferred';
import { t } from '@/i18n';

import { HomeTile } from '../home/HomeTile';

export function ExhibitorsTile(): ReactNode {
  const count = useContent('exhibitors').data.length;
  const preferredCount = usePreferredIds().data.size;
  const totalLabel = count > 0 ? t('exhibitors.count', { count }) : t('home.browse');
  const subtitle =
    preferredCount > 0 ? t('exhibitors.preferredCount', { count: preferredCount }) : totalLabel;
  return (
    <HomeTile
      title={t('exhibitors.title')}
      subtitle={subtitle}
      icon="exhibitor"
      tone="info"
      href="/exhibitors"
    />
  );
}
