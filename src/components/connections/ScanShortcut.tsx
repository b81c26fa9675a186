import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { IconButton } from '../ui/IconButton';

export function ScanShortcut(): ReactNode {
  return (
    <IconButton
      icon="scan"
      color="onDark"
      label={t('connections.scan')}
      onPress={() => router.push('/scan')}
    />
  );
}
