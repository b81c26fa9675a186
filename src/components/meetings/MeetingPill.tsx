import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { Pill } from '../ui/Pill';

export function MeetingPill(): ReactNode {
  return <Pill icon="meeting" label={t('meetings.meeting')} />;
}
