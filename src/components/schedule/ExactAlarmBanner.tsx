import type { ReactNode } from 'react';

import { useExactAlarmSettings } from '@/hooks/device/useExactAlarms';
import { t } from '@/i18n';

import { Banner } from '../ui/Banner';

export function ExactAlarmBanner(): ReactNode {
  const openSettings = useExactAlarmSettings();
  if (!openSettings) return null;
  return (
    <Banner
      icon="clock"
      tone="warning"
      message={t('schedule.remindersLate')}
      action={{ label: t('schedule.openSettings'), onPress: openSettings }}
    />
  );
}
