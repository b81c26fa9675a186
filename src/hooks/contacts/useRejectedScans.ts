import { useEvent, useUserScope } from '@/providers/contexts';
import { contactMutation } from '@/queries/connections/contactMutation';
import { filterMutations } from '@/queries/mutationDefinition';

import { useRejectionActions } from '../sync/useQueue';

interface RejectedScanActions {
  resendScans: (badgeHash: string) => Promise<unknown>;
  discardScans: (badgeHash: string) => Promise<unknown>;
}

/** One badge can have several rejected scans, because each edit of a pending connection is a scan. */
export function useRejectedScans(): RejectedScanActions {
  const event = useEvent();
  const { queue } = useUserScope();
  const { resendMutation, dismissRejection } = useRejectionActions();

  function listMutationIds(badgeHash: string): string[] {
    return filterMutations(queue.store.getState().rejected, contactMutation)
      .filter(({ payload }) => payload.eventId === event.id && payload.contactId === badgeHash)
      .map(({ id }) => id);
  }

  return {
    resendScans: (badgeHash) => Promise.all(listMutationIds(badgeHash).map(resendMutation)),
    discardScans: (badgeHash) => Promise.all(listMutationIds(badgeHash).map(dismissRejection)),
  };
}
