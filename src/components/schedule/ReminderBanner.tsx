import type { ReactNode } from 'react';

import { useNotificationPrompt } from '@/hooks/device/useNotificationPermission';
import { useServices } from '@/hooks/device/useServices';
import { t } from '@/i18n';

import { Banner } from '../ui/Banner';

export function ReminderBanner({ permission }: { permission: 'undetermined' | 'denied' }): ReactNode {
  const { openSystemSettings } = useServices();
  const promptForNotifications = useNotificationPrompt();
  const action =
    permission === 'denied'
      ? { label: t('schedule.openSettings'), onPress: openSystemSettings }
      : { label: t('schedule.turnOn'), onPress: promptForNotifications };
  return (
    <Banner icon="notificationOff" tone="warning" message={t('schedule.remindersOff')} action={action} />
  );
}
