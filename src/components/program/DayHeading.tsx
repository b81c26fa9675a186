import type { ReactNode } from 'react';

import { getLocalDate, type Instant } from '@/helpers/time/eventTime';
import { formatDayHeading } from '@/helpers/time/formatTime';
import { useNow } from '@/hooks/device/useDeviceState';
import { useEvent } from '@/providers/contexts';

import { SectionTitle } from '../ui/Section';

interface DayHeadingProps {
  instant: Instant;
  /** The instant of the preceding row. No heading is shown when it falls on the same day. */
  previousInstant: Instant | undefined;
}

export function DayHeading({ instant, previousInstant }: DayHeadingProps): ReactNode {
  const event = useEvent();
  const now = useNow();
  if (previousInstant && getLocalDate(event, previousInstant) === getLocalDate(event, instant)) return null;
  return <SectionTitle title={formatDayHeading(event, instant, now)} />;
}
