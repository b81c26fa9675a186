import type { ReactNode } from 'react';

import { useNow } from '@/hooks/device/useDeviceState';
import { useEvent } from '@/providers/contexts';
import type { Session } from '@/types/api';

import { listSessionPills, type SessionPill } from '../program/listSessionPills';
import { Pill } from '../ui/Pill';

const URGENT_KINDS: SessionPill['kind'][] = ['cancelled', 'moved', 'onNow'];
const ALL_KINDS: SessionPill['kind'][] = [...URGENT_KINDS, 'cpdHours', 'stream'];

interface SessionStatusPillProps {
  session: Session;
  /** The row's "Clash" pill replaces the CPD hours or the stream. */
  isClashing: boolean;
}

/** The most urgent one of a session's pills. Session Detail shows them all. */
export function SessionStatusPill({ session, isClashing }: SessionStatusPillProps): ReactNode {
  const pills = listSessionPills(session, useEvent(), useNow());
  const kindsByPriority = isClashing ? URGENT_KINDS : ALL_KINDS;
  const [firstPill] = kindsByPriority.flatMap((kind) => pills.filter((pill) => pill.kind === kind));
  return firstPill && <Pill {...firstPill} />;
}
