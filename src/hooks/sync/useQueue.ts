import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { t } from '@/i18n';
import { useUserScope } from '@/providers/contexts';
import { filterMutations, type MutationDefinition } from '@/queries/mutationDefinition';
import type { QueuedMutation } from '@/stores/queueStore';

import { useServices } from '../device/useServices';
import { useToast } from '../ui/useToast';

/**
 * Returns a function that queues a write. It resolves with the mutation's id once that is stored, or
 * with null after telling the user that it was not saved.
 */
export function useEnqueue<Payload>(
  definition: MutationDefinition<Payload>,
): (payload: Payload) => Promise<string | null> {
  const { queue } = useUserScope();
  const handleStorageError = useStorageErrorHandler();
  return (payload) => queue.enqueueMutation(definition, payload).catch(handleStorageError);
}

/** Each action tells the user when it could not be stored, and never rejects. */
interface RejectionActions {
  resendMutation: (mutationId: string) => Promise<unknown>;
  dismissRejection: (mutationId: string) => Promise<unknown>;
}

export function useRejectionActions(): RejectionActions {
  const { queue } = useUserScope();
  const handleStorageError = useStorageErrorHandler();
  return {
    resendMutation: (mutationId) => queue.resendMutation(mutationId).catch(handleStorageError),
    dismissRejection: (mutationId) => queue.dismissRejection(mutationId).catch(handleStorageError),
  };
}

function useStorageErrorHandler(): (error: unknown) => null {
  const { crashReporter } = useServices();
  const showToast = useToast();
  return (error) => {
    crashReporter.reportError(error);
    showToast({ message: t('common.saveFailed') });
    return null;
  };
}

/** Returns the unsent writes of one kind, oldest first. A screen applies them on top of the server's data. */
export function usePendingMutations<Payload>(
  definition: MutationDefinition<Payload>,
): QueuedMutation<Payload>[] {
  return useStore(
    useUserScope().queue.store,
    useShallow((state) => filterMutations(state.pending, definition)),
  );
}

/** Counts pending writes, and rejected ones that can be sent again. */
export function useUnsentCount(): number {
  const { queue } = useUserScope();
  return useStore(
    queue.store,
    ({ pending, rejected }) =>
      pending.length + rejected.filter((mutation) => queue.isResendable(mutation)).length,
  );
}

/** Returns the oldest rejection that no screen lists. */
export function useRejectionNotice(): { message: string; dismissNotice: () => void } | null {
  const { queue } = useUserScope();
  const { crashReporter } = useServices();
  const mutation = useStore(queue.store, ({ rejected }) =>
    rejected.find((candidate) => !queue.isResendable(candidate)),
  );
  if (!mutation?.rejection) return null;
  return {
    message: mutation.rejection.message,
    dismissNotice: () => void queue.dismissRejection(mutation.id).catch(crashReporter.reportError),
  };
}
