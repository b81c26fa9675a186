import type { DataTag, QueryClient, QueryKey } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import type { RosterRegistry } from '@/stores/kiosk/RosterRegistry';
import type { QueuedMutation } from '@/stores/queueStore';

export interface MutationContext {
  api: ApiClient;
  queryClient: QueryClient;
  rosters: RosterRegistry;
  /**
   * Changes a query's data and resolves once it is persisted. A fetch in progress is restarted, so its
   * older response cannot overwrite the change. `update` receives undefined when the query has no data.
   */
  updateQuery<Data>(
    query: { queryKey: DataTag<QueryKey, Data, Error> },
    update: (data: Data | undefined) => Data | undefined,
  ): Promise<void>;
}

/** One kind of queued write. List each definition in `sync/mutationDefinitions.ts`. */
export interface MutationDefinition<Payload> {
  /** Stored with each queued item, so it never changes. */
  type: string;
  /** Writes to one resource are sent in order, one at a time. */
  resource: string;
  /** Returns true when a screen lists the rejection for resending; otherwise it appears as a notice. */
  isResendable?(payload: Payload): boolean;
  /** Returns true when the acknowledgement of `payload` dismisses the rejection of `rejectedPayload`. */
  supersedesRejection?(payload: Payload, rejectedPayload: Payload): boolean;
  /** Sends the write and stores the response. It may run more than once for one payload. */
  sendMutation(context: MutationContext, payload: Payload): Promise<void>;
}

export function filterMutations<Payload>(
  mutations: QueuedMutation[],
  definition: MutationDefinition<Payload>,
): QueuedMutation<Payload>[] {
  return mutations.filter(
    (mutation): mutation is QueuedMutation<Payload> => mutation.type === definition.type,
  );
}
