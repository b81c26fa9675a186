import { useQuery } from '@tanstack/react-query';

import { t } from '@/i18n';
import type { QueryDefinition } from '@/queries/queryDefinition';
import type { LoadState } from '@/types/loadState';

import { useToast } from '../ui/useToast';

export interface QueryResult<Data> {
  data: Data;
  loadState: LoadState;
}

/** Returns the cached data at once, and fetches it when it is absent or stale. */
export function useCachedQuery<Data>(definition: QueryDefinition<Data>): QueryResult<Data | undefined> {
  const { data, dataUpdatedAt, errorUpdateCount, refetch } = useQuery(definition);
  const showToast = useToast();

  async function refreshData(): Promise<void> {
    const { isRefetchError } = await refetch();
    if (isRefetchError) showToast({ message: t('common.refreshFailed') });
  }

  // `isError` resets during each background retry, which would alternate the error and the skeleton.
  const statusWithoutData = errorUpdateCount > 0 ? 'error' : 'loading';
  return {
    data,
    loadState: {
      // Before the first fetch, `data` can hold the responses to writes, which are only a part of it.
      status: dataUpdatedAt === 0 ? statusWithoutData : 'ready',
      updatedAt: dataUpdatedAt,
      refreshData,
    },
  };
}

const NO_ITEMS: never[] = [];

/** Like `useCachedQuery`, with an empty array in place of absent data. */
export function useCachedList<Item>(definition: QueryDefinition<Item[]>): QueryResult<Item[]> {
  const { data, loadState } = useCachedQuery(definition);
  return { data: data ?? NO_ITEMS, loadState };
}
