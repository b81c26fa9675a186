import type { ReactNode } from 'react';

import { formatEventDates } from '@/helpers/time/formatTime';
import { useNow } from '@/hooks/device/useDeviceState';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { StatusView } from '../ui/StatusView';

export function CheckInClosed({ phase }: { phase: 'upcoming' | 'ended' }): ReactNode {
  const event = useEvent();
  const dates = formatEventDates(event, useNow());
  return (
    <StatusView
      icon={phase === 'upcoming' ? 'calendar' : 'history'}
      title={t(`checkIn.${phase}.title`)}
      message={t(`checkIn.${phase}.message`, { name: event.name, venue: event.venueName, dates })}
    />
  );
}
