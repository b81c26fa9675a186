import type { ReactNode } from 'react';

import { useActiveRegistration } from '@/hooks/registration/useRegistrations';
import { t } from '@/i18n';

import { HomeTile } from '../home/HomeTile';

export function BadgeTile(): ReactNode {
  const subtitle = t(useActiveRegistration().data ? 'home.badgeReady' : 'home.registerFirst');
  return <HomeTile title={t('badge.title')} subtitle={subtitle} icon="badge" tone="success" href="/badge" />;
}
