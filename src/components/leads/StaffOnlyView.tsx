import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollFrame } from '../ui/ScrollFrame';
import { StatusView } from '../ui/StatusView';

/** Replaces a leads screen for a user who does not work for an exhibitor at the event. */
export function StaffOnlyView(): ReactNode {
  return (
    <ScrollFrame>
      <ScreenHeader title={t('leads.title')} />
      <StatusView
        icon="privacy"
        tone="secondary"
        title={t('leads.staffOnlyTitle')}
        message={t('leads.staffOnlyMessage')}
      />
    </ScrollFrame>
  );
}
