import type { ReactNode } from 'react';

import { formatDayHeading, formatTimeRange } from '@/helpers/time/formatTime';
import { useNow } from '@/hooks/device/useDeviceState';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { Session } from '@/types/api';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

export function SessionFacts({ session }: { session: Session }): ReactNode {
  const event = useEvent();
  const now = useNow();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="clock" />}
        title={formatTimeRange(event, session)}
        subtitle={formatDayHeading(event, session.startsAt, now)}
      />
      <ListRow
        leading={<IconTile icon="location" />}
        title={session.room || t('program.roomUnknown')}
        subtitle={session.capacity === null ? null : t('program.capacity', { count: session.capacity })}
      />
    </RowGroup>
  );
}
