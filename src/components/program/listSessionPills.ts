import type { ComponentProps } from 'react';

import { formatMoveOrigin } from '@/helpers/schedule/formatMoveOrigin';
import type { TimeZone } from '@/helpers/time/eventTime';
import { hasEnded, isInProgress } from '@/helpers/time/timeRange';
import { t } from '@/i18n';
import type { Session } from '@/types/api';

import { STREAM_TONES } from './streamTones';
import type { Pill } from '../ui/Pill';

type PillKind = 'cancelled' | 'stream' | 'cpdHours' | 'onNow' | 'moved';

export type SessionPill = ComponentProps<typeof Pill> & { kind: PillKind };

/** Returns the pills that apply to `session`, in display order. */
export function listSessionPills(session: Session, zone: TimeZone, now: Date): SessionPill[] {
  const { status, stream, cpdHours } = session;
  if (status === 'cancelled')
    return [{ kind: 'cancelled', tone: 'danger', icon: 'cancel', label: t('program.cancelled') }];

  const origin = formatMoveOrigin(zone, session);
  const pills: SessionPill[] = [];
  // "1 CPD hour" already names the CPD stream.
  if (stream !== 'CPD' || cpdHours === 0)
    pills.push({ kind: 'stream', tone: STREAM_TONES[stream], label: t(`program.stream.${stream}`) });
  if (cpdHours > 0)
    pills.push({ kind: 'cpdHours', tone: 'primary', label: t('program.cpdHours', { count: cpdHours }) });
  if (isInProgress(session, now))
    pills.push({ kind: 'onNow', tone: 'success', icon: 'live', label: t('program.onNow') });
  if (origin !== '' && !hasEnded(session, now))
    pills.push({
      kind: 'moved',
      tone: 'warning',
      icon: 'history',
      label: t('program.movedFrom', { origin }),
    });
  return pills;
}
