import { useUserScope } from '@/providers/contexts';
import { contactRequestMutation, createContactRequestsQuery } from '@/queries/leads/contactRequests';

import { useServices } from '../device/useServices';
import { useCachedList } from '../sync/useCachedQuery';
import { useEnqueue, usePendingMutations } from '../sync/useQueue';

interface ContactRequest {
  isRequested: boolean;
  isPending: boolean;
  requestContact: () => Promise<void>;
}

export function useContactRequest(exhibitorId: string): ContactRequest {
  const { playHaptic } = useServices();
  const { data: requestedIds } = useCachedList(createContactRequestsQuery(useUserScope().api));
  const enqueueRequest = useEnqueue(contactRequestMutation);
  const isPending = usePendingMutations(contactRequestMutation).some(
    ({ payload }) => payload.exhibitorId === exhibitorId,
  );

  async function requestContact(): Promise<void> {
    if (await enqueueRequest({ exhibitorId })) playHaptic('success');
  }

  return { isRequested: isPending || requestedIds.includes(exhibitorId), isPending, requestContact };
}
