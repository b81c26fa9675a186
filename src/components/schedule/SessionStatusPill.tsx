import type { ReactNode } from 'react';

import { formatMoveOrigin } from '@/helpers/schedule/formatMoveOrigin';
import { hasEnded, isInProgress } from '@/helpers/time/timeRange';
import { useNow } from '@/hooks/device/useDeviceState';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { Session } from '@/types/api';

import { STREAM_TONES } from '../program/streamTones';
import { Pill } from '../ui/Pill';

interface SessionStatusPillProps {
  session: Session;
  /** The row's "Clash" pill replaces the CPD hours or the stream. */
  isClashing: boolean;
}

/** The most urgent one of a session's pills. Session Detail shows them all. */
export function SessionStatusPill({ session, isClashing }: SessionStatusPillProps): ReactNode {
  const now = useNow();
  const origin = formatMoveOrigin(useEvent(), session);
  const { status, cpdHours, stream } = session;

  if (status === 'cancelled') return <Pill tone="danger" icon="cancel" label={t('program.cancelled')} />;
  if (origin !== '' && !hasEnded(session, now))
    return <Pill tone="warning" icon="history" label={t('program.movedFrom', { origin })} />;
  if (isInProgress(session, now)) return <Pill tone="success" icon="live" label={t('program.onNow')} />;
  if (isClashing) return null;
  if (cpdHours > 0) return <Pill tone="primary" label={t('program.cpdHours', { count: cpdHours })} />;
  return <Pill tone={STREAM_TONES[stream]} label={t(`program.stream.${stream}`)} />;
}
