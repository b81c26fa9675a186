import type { ReactNode } from 'react';

import { joinDetails } from '@/helpers/text/joinDetails';
import { formatDayHeading, formatTimeRange } from '@/helpers/time/formatTime';
import type { TimeRange } from '@/helpers/time/timeRange';
import { useNow } from '@/hooks/device/useDeviceState';
import { useEvent } from '@/providers/contexts';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function MeetingTimeRow({ timeRange, detail }: { timeRange: TimeRange; detail: string }): ReactNode {
  const event = useEvent();
  const now = useNow();
  return (
    <ListRow
      leading={<IconTile icon="clock" />}
      title={formatTimeRange(event, timeRange)}
      subtitle={joinDetails(formatDayHeading(event, timeRange.startsAt, now), detail)}
    />
  );
}
