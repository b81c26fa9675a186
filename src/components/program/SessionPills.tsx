import type { ReactNode } from 'react';

import { formatRelativeToDay } from '@/helpers/time/formatTime';
import { hasEnded, isInProgress } from '@/helpers/time/timeRange';
import { useNow } from '@/hooks/device/useDeviceState';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { Session } from '@/types/api';

import { STREAM_TONES } from './streamTones';
import { Pill } from '../ui/Pill';

export function SessionPills({ session }: { session: Session }): ReactNode {
  const event = useEvent();
  const now = useNow();
  if (session.status === 'cancelled')
    return <Pill tone="danger" icon="cancel" label={t('program.cancelled')} />;

  const { stream, cpdHours, previousStartsAt, previousRoom, startsAt } = session;
  const previousTime = previousStartsAt && formatRelativeToDay(event, previousStartsAt, startsAt);
  const origin = [previousTime, previousRoom].filter(Boolean).join(', ');
  // "1 CPD hour" already names the CPD stream.
  const showsStream = stream !== 'CPD' || cpdHours === 0;
  return (
    <>
      {showsStream && <Pill tone={STREAM_TONES[stream]} label={t(`program.stream.${stream}`)} />}
      {cpdHours > 0 && <Pill tone="primary" label={t('program.cpdHours', { count: cpdHours })} />}
      {isInProgress(session, now) && <Pill tone="success" icon="live" label={t('program.onNow')} />}
      {origin !== '' && !hasEnded(session, now) && (
        <Pill tone="warning" icon="history" label={t('program.movedFrom', { origin })} />
      )}
    </>
  );
}
