import { findPreferredIds, type PreferredChange } from '@/helpers/exhibitors/findPreferredIds';
import { useUserScope } from '@/providers/contexts';
import { preferredMutation } from '@/queries/exhibitors/preferredMutation';
import { createPreferredQuery } from '@/queries/exhibitors/preferredQuery';

import { useContent } from '../content/useContent';
import { useServices } from '../device/useServices';
import { type QueryResult, useCachedList } from '../sync/useCachedQuery';
import { useEnqueue, usePendingMutations } from '../sync/useQueue';

/** Returns the ids of the selected event's preferred exhibitors, unsent changes included. */
export function usePreferredIds(): QueryResult<ReadonlySet<string>> {
  const { data: exhibitors } = useContent('exhibitors');
  const { data: rows, loadState } = useCachedList(createPreferredQuery(useUserScope().api));
  const changes = usePendingMutations(preferredMutation).map(({ payload }) => payload);
  const storedIds = rows.map(({ exhibitorId }) => exhibitorId);
  return { data: findPreferredIds(exhibitors, storedIds, changes), loadState };
}

export function useSetPreferred(): (change: PreferredChange) => void {
  const { playHaptic } = useServices();
  const enqueueChange = useEnqueue(preferredMutation);
  return (change) => {
    playHaptic('selection');
    void enqueueChange(change);
  };
}
