import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollFrame } from '../ui/ScrollFrame';
import { StatusView } from '../ui/StatusView';

/** Replaces a screen for a user who does not work for an exhibitor at the event. */
export function StaffOnlyView({ screenTitle, message }: { screenTitle: string; message: string }): ReactNode {
  return (
    <ScrollFrame>
      <ScreenHeader title={screenTitle} />
      <StatusView icon="privacy" tone="secondary" title={t('leads.staffOnlyTitle')} message={message} />
    </ScrollFrame>
  );
}
