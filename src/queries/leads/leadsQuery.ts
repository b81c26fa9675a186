import type { QueryClient } from '@tanstack/react-query';

import { isRejection } from '@/api/errors';
import { fetchLeads } from '@/api/leads';
import type { StaffRole } from '@/types/api';
import type { Lead } from '@/types/contacts';

import { createCurrentUserQuery } from '../account/currentUserQuery';
import type { MutationContext } from '../mutationDefinition';
import { defineQuery, type QueryDefinition, USER_SCOPE } from '../queryDefinition';

const KEY_PREFIX = [USER_SCOPE, 'leads'];

/** With a null `exhibitorId`, the list is empty and no request is sent. */
export function createLeadsQuery(
  { api, queryClient }: MutationContext,
  exhibitorId: string | null,
): QueryDefinition<Lead[]> {
  return defineQuery([...KEY_PREFIX, exhibitorId], async () => {
    if (!exhibitorId) return [];
    try {
      return await fetchLeads(api, exhibitorId);
    } catch (error) {
      if (!isRejection(error) || error.code !== 'exhibitor_role_required') throw error;
      // The role was revoked. An error would keep the cached leads.
      void queryClient.invalidateQueries(
        { queryKey: createCurrentUserQuery(api).queryKey },
        { cancelRefetch: false },
      );
      return [];
    }
  });
}

/** Removes the cached leads of each exhibitor that is not in `roles`. Returns true if it removed a list. */
export function removeRevokedLeads(queryClient: QueryClient, roles: StaffRole[]): boolean {
  const cache = queryClient.getQueryCache();
  const allowedIds: unknown[] = [null, ...roles.map(({ exhibitorId }) => exhibitorId)];
  const revokedQueries = cache.findAll({
    queryKey: KEY_PREFIX,
    predicate: ({ queryKey }) => !allowedIds.includes(queryKey.at(-1)),
  });
  revokedQueries.forEach((query) => cache.remove(query));
  return revokedQueries.length > 0;
}
