import type { ApiClient } from '@/api/client';
import { fetchVotes, type Vote } from '@/api/votes';

import { defineQuery, type QueryDefinition, USER_SCOPE } from '../queryDefinition';

export function createVotesQuery(api: ApiClient, eventId: string): QueryDefinition<Vote[]> {
  return defineQuery([USER_SCOPE, 'votes', eventId], () => fetchVotes(api, eventId));
}
