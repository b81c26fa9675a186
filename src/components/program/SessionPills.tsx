import type { ReactNode } from 'react';

import { useNow } from '@/hooks/device/useDeviceState';
import { useEvent } from '@/providers/contexts';
import type { Session } from '@/types/api';

import { listSessionPills } from './listSessionPills';
import { Pill } from '../ui/Pill';

export function SessionPills({ session }: { session: Session }): ReactNode {
  const pills = listSessionPills(session, useEvent(), useNow());
  return pills.map(({ kind, ...pillProps }) => <Pill key={kind} {...pillProps} />);
}
