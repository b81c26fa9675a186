import { createApiClient } from '@/api/client';
import { isRequestError } from '@/api/errors';
import { RetryLoop } from '@/helpers/async/RetryLoop';
import { findTodaysEventId } from '@/queries/events/findTodaysEventId';
import type { MutationContext } from '@/queries/mutationDefinition';
import type { DeviceServices } from '@/services/deviceServices';
import { loadSelectedEventStore, type SelectedEventStore } from '@/stores/selectedEventStore';

import type { Credentials } from './auth/credentials';
import { PersistentCache } from './cache/PersistentCache';
import { MUTATION_DEFINITIONS } from './mutationDefinitions';
import { MutationQueue } from './queue/MutationQueue';
import { createQueueStorage } from './queue/queueStorage';
import { refreshData } from './refreshData';
import { createReminderReconciler, type ReminderReconciler } from './reminderReconciler';
import { loadServerClock, type ServerClock } from './serverClock';

/** Everything that belongs to the signed-in user. Nothing in it is shared with the next user. */
export interface UserScope extends Credentials, MutationContext {
  queue: MutationQueue;
  refreshLoop: RetryLoop;
  selectedEventStore: SelectedEventStore;
  getServerTime: ServerClock['getServerTime'];
  reconcileReminders: ReminderReconciler;
  /** Stops all requests and writes to storage. */
  closeScope(): Promise<void>;
}

/** Reads the user's cache and queue from storage. Sends no request. */
export async function openUserScope(
  services: DeviceServices,
  { token, userId }: Credentials,
  onUnauthorized: () => void,
): Promise<UserScope> {
  function reportUnexpectedError(error: unknown): void {
    if (!isRequestError(error)) services.crashReporter.reportError(error);
  }

  const cache = new PersistentCache(services, userId);
  const [serverClock, selectedEventStore] = await Promise.all([
    loadServerClock(services),
    loadSelectedEventStore(services, userId),
    cache.restoreQueries(),
  ]);
  const api = createApiClient({
    baseUrl: services.apiUrl,
    adapter: services.httpAdapter,
    token,
    onUnauthorized,
    onServerTime: serverClock.recordServerTime,
  });
  const context = { api, queryClient: cache.queryClient, updateQuery: cache.updateQuery };
  const queue = await MutationQueue.loadQueue({
    definitions: MUTATION_DEFINITIONS,
    context,
    storage: createQueueStorage(services, userId),
    createId: services.createId,
    onError: reportUnexpectedError,
  });
  const refreshLoop = new RetryLoop(() => refreshData(context), reportUnexpectedError);
  selectedEventStore.setState(({ eventId }) => ({ eventId: findTodaysEventId(context) ?? eventId }));

  return {
    ...context,
    token,
    userId,
    queue,
    refreshLoop,
    selectedEventStore,
    getServerTime: serverClock.getServerTime,
    reconcileReminders: createReminderReconciler(services.notifications),
    closeScope() {
      queue.stopQueue();
      refreshLoop.stopLoop();
      return cache.stopPersisting();
    },
  };
}
