import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatRosterStatus } from '@/helpers/kiosk/kioskText';
import { useCheckInPhase } from '@/hooks/checkIn/useCheckInPhase';
import { useNow } from '@/hooks/device/useDeviceState';
import { useIsKioskStaff } from '@/hooks/kiosk/useIsKioskStaff';
import { useQueuedScans } from '@/hooks/kiosk/useQueuedScans';
import { useRoster } from '@/hooks/kiosk/useRoster';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { CheckInClosed } from '../checkIn/CheckInClosed';
import { Banner } from '../ui/Banner';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollFrame } from '../ui/ScrollFrame';
import { StatusView } from '../ui/StatusView';

/** Shows `children` only when the server would accept a scan: to kiosk staff, on an event day. */
export function KioskGuard({ children }: { children: ReactNode }): ReactNode {
  const isKioskStaff = useIsKioskStaff();
  const phase = useCheckInPhase();

  if (!isKioskStaff) {
    return (
      <UnavailableKiosk>
        <StatusView icon="privacy" title={t('kiosk.staffOnlyTitle')} message={t('kiosk.staffOnlyMessage')} />
      </UnavailableKiosk>
    );
  }
  if (phase === 'inProgress') return children;
  return (
    <UnavailableKiosk>
      {phase === 'upcoming' && <RosterBanner />}
      <CheckInClosed phase={phase} />
    </UnavailableKiosk>
  );
}

function UnavailableKiosk({ children }: { children: ReactNode }): ReactNode {
  const pendingCount = useQueuedScans('pending').length;
  const rejectedCount = useQueuedScans('rejected').length;
  return (
    <ScrollFrame>
      <ScreenHeader title={t('kiosk.title')} />
      {pendingCount > 0 && (
        <Banner icon="offline" tone="warning" message={t('kiosk.pendingNotice', { count: pendingCount })} />
      )}
      {rejectedCount > 0 && (
        <Banner
          icon="error"
          tone="danger"
          message={t('kiosk.rejectedNotice', { count: rejectedCount })}
          action={{ label: t('kiosk.review'), onPress: () => router.navigate('/kiosk/rejected') }}
        />
      )}
      {children}
    </ScrollFrame>
  );
}

/** Lets staff confirm, before the day, that the phone can scan offline. */
function RosterBanner(): ReactNode {
  const { loadState } = useRoster();
  const message = formatRosterStatus(useEvent(), loadState, useNow());
  return loadState.status === 'ready' ? (
    <Banner icon="checkCircle" tone="success" message={message} />
  ) : (
    <Banner icon="download" tone="warning" message={message} />
  );
}
