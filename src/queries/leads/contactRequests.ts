import type { ApiClient } from '@/api/client';
import { fetchContactRequests, putContactRequest } from '@/api/leads';

import type { MutationDefinition } from '../mutationDefinition';
import { defineQuery, type QueryDefinition, USER_SCOPE } from '../queryDefinition';

/** The ids of the exhibitors that the user has asked to contact them. */
export function createContactRequestsQuery(api: ApiClient): QueryDefinition<string[]> {
  return defineQuery([USER_SCOPE, 'contactRequests'], async () =>
    (await fetchContactRequests(api)).map(({ exhibitorId }) => exhibitorId),
  );
}

export const contactRequestMutation: MutationDefinition<{ exhibitorId: string }> = {
  type: 'requestContact',
  resource: 'contactRequests',
  async sendMutation({ api, updateQuery }, { exhibitorId }) {
    await putContactRequest(api, exhibitorId);
    await updateQuery(createContactRequestsQuery(api), (exhibitorIds = []) => [
      ...new Set([...exhibitorIds, exhibitorId]),
    ]);
  },
};
