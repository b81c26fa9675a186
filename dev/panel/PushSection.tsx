import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { MS_PER_MINUTE } from '@/constants/time';
import { upsertById } from '@/helpers/collections/upsertById';
import { sortByStartTime } from '@/helpers/time/timeRange';
import { isAttendable } from '@/helpers/updates/scheduleChanges';
import { createScheduleQuery } from '@/queries/schedule/scheduleQuery';
import type { UserScope } from '@/sync/userScope';

import type { FakePushGateway } from '../standIns/FakePushGateway';

interface PushSectionProps {
  push: FakePushGateway;
  scope: UserScope;
  onEmit: () => void;
}

export function PushSection({ push, scope, onEmit }: PushSectionProps): ReactNode {
  const { api, queryClient, updateQuery, changeTracker } = scope;
  const query = createScheduleQuery(api);
  const item = sortByStartTime(queryClient.getQueryData(query.queryKey) ?? []).find(
    (candidate) => candidate.sessionId && isAttendable(candidate, new Date()),
  );

  /** A push only prompts a sync. The cached item is first set an hour earlier, so that the sync finds a move. */
  async function emitSessionMoved(): Promise<void> {
    if (!item?.sessionId) return;
    const outdatedItem = {
      ...item,
      startsAt: subtractHour(item.startsAt),
      endsAt: subtractHour(item.endsAt),
    };
    const { changes } = changeTracker.store.getState();
    await updateQuery(query, (items = []) => upsertById(items, outdatedItem));
    changeTracker.store.setState({ changes });
    push.emitSessionMoved(item.eventId, item.sessionId);
    onEmit();
  }

  return (
    <Section title="Push">
      <RowGroup>
        <ListRow
          title="Emit “session moved”"
          subtitle={item?.title ?? 'Star an upcoming session first'}
          leading={<IconTile icon="send" tone={item ? 'primary' : 'secondary'} />}
          onPress={item && emitSessionMoved}
        />
      </RowGroup>
    </Section>
  );
}

function subtractHour(instant: string): string {
  return new Date(Date.parse(instant) - 60 * MS_PER_MINUTE).toISOString();
}
