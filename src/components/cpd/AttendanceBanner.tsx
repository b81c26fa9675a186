import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getLocalDate } from '@/helpers/time/eventTime';
import { hasEnded } from '@/helpers/time/timeRange';
import { useAttendance } from '@/hooks/cpd/useCpdRecords';
import { useNow } from '@/hooks/device/useDeviceState';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { Session } from '@/types/api';

import { Banner } from '../ui/Banner';

/** Shows the hours that the user earned at `session` or, until it ends, how to earn them. */
export function AttendanceBanner({ session }: { session: Session }): ReactNode {
  const event = useEvent();
  const now = useNow();
  const hasAttended = useAttendance().some(({ sessionId }) => sessionId === session.id);
  if (hasAttended)
    return (
      <Banner icon="verified" tone="success" message={t('cpd.sessionEarned', { count: session.cpdHours })} />
    );
  if (session.cpdHours === 0 || hasEnded(session, now)) return null;

  const isToday = getLocalDate(event, session.startsAt) === getLocalDate(event, now);
  const action = { label: t('cpd.showBadge'), onPress: () => router.dismissTo('/badge') };
  return <Banner icon="cpd" message={t('cpd.sessionHint')} action={isToday ? action : undefined} />;
}
