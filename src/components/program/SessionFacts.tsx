import type { ReactNode } from 'react';

import { formatDay, formatTimeRange, formatZoneLabel } from '@/helpers/time/formatTime';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { Session } from '@/types/api';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

export function SessionFacts({ session }: { session: Session }): ReactNode {
  const event = useEvent();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="clock" />}
        title={`${formatDay(event, session.startsAt)}, ${formatTimeRange(event, session)}`}
        subtitle={formatZoneLabel(event, session.startsAt)}
      />
      <ListRow
        leading={<IconTile icon="location" />}
        title={session.room || t('program.roomUnknown')}
        subtitle={session.capacity === null ? null : t('program.capacity', { count: session.capacity })}
      />
    </RowGroup>
  );
}
