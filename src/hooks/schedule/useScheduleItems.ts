import { applyStarChange } from '@/helpers/schedule/scheduleItems';
import { sortByStartTime } from '@/helpers/time/timeRange';
import { useEvent, useUserScope } from '@/providers/contexts';
import { createScheduleQuery } from '@/queries/schedule/scheduleQuery';
import { starMutation } from '@/queries/schedule/starMutation';
import type { ScheduleItem } from '@/types/api';

import { type QueryResult, useCachedList } from '../sync/useCachedQuery';
import { usePendingMutations } from '../sync/useQueue';

/** Returns the items of all events, with unsent stars applied. */
export function useAllScheduleItems(): QueryResult<ScheduleItem[]> {
  const { data: storedItems, loadState } = useCachedList(createScheduleQuery(useUserScope().api));
  const pendingStars = usePendingMutations(starMutation);
  return {
    data: pendingStars.reduce((items, { payload }) => applyStarChange(items, payload), storedItems),
    loadState,
  };
}

/** Returns the items of the selected event by start time. */
export function useScheduleItems(): QueryResult<ScheduleItem[]> {
  const event = useEvent();
  const { data, loadState } = useAllScheduleItems();
  return { data: sortByStartTime(data.filter(({ eventId }) => eventId === event.id)), loadState };
}
