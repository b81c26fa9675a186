import { fetchConnections } from '@/api/connections';
import type { CachedConnection } from '@/types/contacts';

import type { MutationContext } from '../mutationDefinition';
import { defineQuery, type QueryDefinition, USER_SCOPE } from '../queryDefinition';

/** The server does not return `badgeHashes`, so each fetch carries them over from the cached data. */
export function createConnectionsQuery(
  { api, queryClient }: MutationContext,
  eventId: string,
): QueryDefinition<CachedConnection[]> {
  const queryKey = [USER_SCOPE, 'connections', eventId];
  return defineQuery(queryKey, async () => {
    const connections = await fetchConnections(api, eventId);
    const cachedConnections = queryClient.getQueryData<CachedConnection[]>(queryKey) ?? [];
    const hashesById = new Map(cachedConnections.map(({ id, badgeHashes }) => [id, badgeHashes]));
    return connections.map((connection) => ({
      ...connection,
      badgeHashes: hashesById.get(connection.id) ?? [],
    }));
  });
}
