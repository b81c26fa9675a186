import type { ReactNode } from 'react';

import { useContent } from '@/hooks/content/useContent';
import { t } from '@/i18n';

import { HomeTile } from '../home/HomeTile';

export function SpeakersTile(): ReactNode {
  const count = useContent('speakers').data.length;
  const subtitle = count > 0 ? t('speakers.count', { count }) : t('home.browse');
  return (
    <HomeTile title={t('speakers.title')} subtitle={subtitle} icon="speaker" tone="info" href="/speakers" />
  );
}
