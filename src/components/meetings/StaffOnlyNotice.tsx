import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { ScrollFrame } from '../ui/ScrollFrame';
import { StatusView } from '../ui/StatusView';

export function StaffOnlyNotice(): ReactNode {
  return (
    <ScrollFrame>
      <StatusView
        icon="privacy"
        tone="secondary"
        title={t('meetings.team.staffOnlyTitle')}
        message={t('meetings.team.staffOnlyMessage')}
      />
    </ScrollFrame>
  );
}
