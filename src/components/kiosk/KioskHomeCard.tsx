import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { joinDetails } from '@/helpers/text/joinDetails';
import { useIsKioskStaff } from '@/hooks/kiosk/useIsKioskStaff';
import { useQueuedScans } from '@/hooks/kiosk/useQueuedScans';
import { t } from '@/i18n';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

export function KioskHomeCard(): ReactNode {
  const isKioskStaff = useIsKioskStaff();
  const pendingCount = useQueuedScans('pending').length;
  const rejectedCount = useQueuedScans('rejected').length;
  // Rejected scans stay reachable after the role is revoked.
  if (!isKioskStaff && rejectedCount === 0) return null;

  const queueSummary = joinDetails(
    pendingCount > 0 && t('kiosk.pendingCount', { count: pendingCount }),
    rejectedCount > 0 && t('kiosk.rejectedCount', { count: rejectedCount }),
  );
  return (
    <RowGroup>
      <ListRow
        title={t('kiosk.title')}
        subtitle={queueSummary || t('kiosk.homeHint')}
        leading={<IconTile icon="door" tone="success" />}
        onPress={() => router.navigate('/kiosk')}
      />
    </RowGroup>
  );
}
