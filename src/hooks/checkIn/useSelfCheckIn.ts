import { useEvent, useUserScope } from '@/providers/contexts';
import { type PresenceProof, selfCheckInMutation } from '@/queries/checkIn/selfCheckInMutation';

import { useServices } from '../device/useServices';
import { useActiveRegistration } from '../registration/useRegistrations';
import { useEnqueue, usePendingMutations } from '../sync/useQueue';

export interface OwnCheckIn {
  checkedInAt: string;
  /** True until the server has confirmed it. */
  isPending: boolean;
}

/** Returns the user's check-in at the selected event, if any. */
export function useOwnCheckIn(): OwnCheckIn | null {
  const event = useEvent();
  const checkedInAt = useActiveRegistration().data?.checkedInAt;
  const mutation = usePendingMutations(selfCheckInMutation).find(
    ({ payload }) => payload.eventId === event.id,
  );
  if (checkedInAt) return { checkedInAt, isPending: false };
  return mutation ? { checkedInAt: mutation.payload.occurredAt, isPending: true } : null;
}

/** Returns a function that queues the user's check-in, and resolves with whether it was saved. */
export function useSelfCheckIn(): (proof: PresenceProof) => Promise<boolean> {
  const event = useEvent();
  const { getServerTime } = useUserScope();
  const { playHaptic } = useServices();
  const enqueueCheckIn = useEnqueue(selfCheckInMutation);

  return async (proof) => {
    const mutationId = await enqueueCheckIn({
      ...proof,
      eventId: event.id,
      occurredAt: getServerTime().toISOString(),
    });
    playHaptic(mutationId ? 'success' : 'error');
    return mutationId !== null;
  };
}
