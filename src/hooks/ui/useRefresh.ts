import { useState } from 'react';

import type { LoadState } from '@/types/loadState';

/** Tracks a refresh that the user started. Background refreshes show no indicator. */
export function useRefresh({ refreshData }: LoadState): {
  isRefreshing: boolean;
  startRefresh: () => Promise<void>;
} {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function startRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshData();
    setIsRefreshing(false);
  }

  return { isRefreshing, startRefresh };
}
