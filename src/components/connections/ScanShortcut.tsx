import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsKioskStaff } from '@/hooks/kiosk/useIsKioskStaff';
import { t } from '@/i18n';

import { IconButton } from '../ui/IconButton';

export function ScanShortcut(): ReactNode {
  // At a door, a connection scan would report success and check nobody in.
  const href = useIsKioskStaff() ? '/kiosk' : '/scan';
  return (
    <IconButton icon="scan" color="onDark" label={t('connections.scan')} onPress={() => router.push(href)} />
  );
}
