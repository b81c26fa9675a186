import { useEffect } from 'react';
import { useStore } from 'zustand';

import { listAdmissions } from '@/helpers/kiosk/admissions';
import type { Admission, Roster } from '@/helpers/kiosk/roster';
import { useEvent, useUserScope } from '@/providers/contexts';
import type { RosterCache } from '@/stores/kiosk/RosterCache';

import { useQueuedScans } from './useQueuedScans';
import { useIsOnline, useNow } from '../device/useDeviceState';
import type { QueryResult } from '../sync/useCachedQuery';

function useRosterCache(): RosterCache {
  return useUserScope().rosters.getCache(useEvent().id);
}

export function useRoster(): QueryResult<Roster> {
  const cache = useRosterCache();
  const { roster, hasFetchFailed } = useStore(cache.store);
  const isOnline = useIsOnline();
  const statusWithoutData = hasFetchFailed || !isOnline ? 'error' : 'loading';
  return {
    data: roster,
    loadState: {
      status: roster.fetchedAt > 0 ? 'ready' : statusWithoutData,
      updatedAt: roster.fetchedAt,
      refreshData: () => cache.refreshRoster(),
    },
  };
}

/** Fetches the roster's changes on mount, each minute and on reconnect. */
export function useRosterRefresh(): void {
  const cache = useRosterCache();
  const isOnline = useIsOnline();
  const now = useNow();

  useEffect(() => {
    if (isOnline) void cache.refreshRoster();
  }, [cache, isOnline, now]);
}

export function useAdmissions(): Admission[] {
  const pendingScans = useQueuedScans('pending').map(({ payload }) => payload);
  return listAdmissions(useRoster().data, pendingScans);
}
