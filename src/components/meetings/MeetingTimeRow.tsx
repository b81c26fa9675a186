import type { ReactNode } from 'react';

import { joinDetails } from '@/helpers/text/joinDetails';
import { formatDay, formatTimeRange, formatZoneLabel } from '@/helpers/time/formatTime';
import type { TimeRange } from '@/helpers/time/timeRange';
import { useEvent } from '@/providers/contexts';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function MeetingTimeRow({ timeRange, detail }: { timeRange: TimeRange; detail: string }): ReactNode {
  const event = useEvent();
  return (
    <ListRow
      leading={<IconTile icon="clock" />}
      title={`${formatDay(event, timeRange.startsAt)}, ${formatTimeRange(event, timeRange)}`}
      subtitle={joinDetails(detail, formatZoneLabel(event, timeRange.startsAt))}
    />
  );
}
