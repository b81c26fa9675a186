import type { ApiClient } from '@/api/client';
import { fetchContentList } from '@/api/events';
import type { ContentKind, ContentList } from '@/types/api';

import { CONTENT_SCOPE, defineQuery, type QueryDefinition } from '../queryDefinition';

export const CONTENT_KINDS: ContentKind[] = ['sessions', 'speakers', 'exhibitors', 'sponsors'];

export function createContentQuery<Kind extends ContentKind>(
  api: ApiClient,
  eventId: string,
  kind: Kind,
): QueryDefinition<ContentList<Kind>> {
  return defineQuery([CONTENT_SCOPE, eventId, kind], () => fetchContentList(api, eventId, kind));
}
