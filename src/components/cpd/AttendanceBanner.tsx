import type { ReactNode } from 'react';

import { hasEnded } from '@/helpers/time/timeRange';
import { useAttendance } from '@/hooks/cpd/useCpdRecords';
import { useNow } from '@/hooks/device/useDeviceState';
import { t } from '@/i18n';
import type { Session } from '@/types/api';

import { Banner } from '../ui/Banner';

/** Shows the hours that the user earned at `session` or, until it ends, how to earn them. */
export function AttendanceBanner({ session }: { session: Session }): ReactNode {
  const now = useNow();
  const hasAttended = useAttendance().some(({ sessionId }) => sessionId === session.id);
  if (hasAttended)
    return (
      <Banner icon="verified" tone="success" message={t('cpd.sessionEarned', { count: session.cpdHours })} />
    );
  if (session.cpdHours === 0 || hasEnded(session, now)) return null;
  return <Banner icon="cpd" message={t('cpd.sessionHint')} />;
}
