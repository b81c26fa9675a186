import { useEvent, useUserScope } from '@/providers/contexts';
import { createContentQuery } from '@/queries/content/contentQuery';
import type { ContentItems, ContentKind } from '@/types/api';

import { type QueryResult, useCachedQuery } from '../sync/useCachedQuery';

const NO_ITEMS: never[] = [];

/** Returns one content list of the selected event. */
export function useContent<Kind extends ContentKind>(kind: Kind): QueryResult<ContentItems[Kind][]> {
  const { data, loadState } = useCachedQuery(createContentQuery(useUserScope().api, useEvent().id, kind));
  return { data: data?.items ?? NO_ITEMS, loadState };
}
