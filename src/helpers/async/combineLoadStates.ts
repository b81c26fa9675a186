import type { LoadState } from '@/types/loadState';

/** Returns a state that is ready when both are, and refreshes both. "Last updated" follows `primary`. */
export function combineLoadStates(primary: LoadState, secondary: LoadState): LoadState {
  return {
    status: primary.status === 'ready' ? secondary.status : primary.status,
    updatedAt: primary.updatedAt,
    async refreshData() {
      await Promise.all([primary.refreshData(), secondary.refreshData()]);
    },
  };
}
