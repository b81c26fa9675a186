import { useQueries } from '@tanstack/react-query';

import { applyPendingStars, listStarredEventIds } from '@/helpers/schedule/pendingStars';
import { sortByStartTime } from '@/helpers/time/timeRange';
import { useEvent, useUserScope } from '@/providers/contexts';
import { createContentQuery } from '@/queries/content/contentQuery';
import { createScheduleQuery } from '@/queries/schedule/scheduleQuery';
import { starMutation } from '@/queries/schedule/starMutation';
import type { ScheduleItem } from '@/types/api';

import { type QueryResult, useCachedList } from '../sync/useCachedQuery';
import { usePendingMutations } from '../sync/useQueue';

/** Returns the items of all events, with unsent stars applied. */
export function useAllScheduleItems(): QueryResult<ScheduleItem[]> {
  const { api } = useUserScope();
  const { data: storedItems, loadState } = useCachedList(createScheduleQuery(api));
  const changes = usePendingMutations(starMutation).map(({ payload }) => payload);
  const sessions = useQueries({
    queries: listStarredEventIds(changes).map((eventId) => createContentQuery(api, eventId, 'sessions')),
    combine: (results) => results.flatMap(({ data }) => data?.items ?? []),
  });
  return { data: applyPendingStars(storedItems, changes, sessions), loadState };
}

/** Returns the items of the selected event by start time. */
export function useScheduleItems(): QueryResult<ScheduleItem[]> {
  const event = useEvent();
  const { data, loadState } = useAllScheduleItems();
  return { data: sortByStartTime(data.filter(({ eventId }) => eventId === event.id)), loadState };
}
