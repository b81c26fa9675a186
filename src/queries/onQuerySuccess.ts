import { matchQuery, type QueryClient, type QueryKey } from '@tanstack/react-query';

import type { Unsubscribe } from '@/types/device';

interface QuerySuccess {
  queryKey: QueryKey;
  /** True for the response of the query's own request; false for data that the app has set. */
  isFetched: boolean;
}

/** Calls `listener` each time that a query whose key starts with `keyPrefix` receives data. */
export function onQuerySuccess(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  listener: (success: QuerySuccess) => void,
): Unsubscribe {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (matchQuery({ queryKey: keyPrefix }, event.query))
      listener({ queryKey: event.query.queryKey, isFetched: !event.action.manual });
  });
}
