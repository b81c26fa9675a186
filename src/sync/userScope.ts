import { createApiClient } from '@/api/client';
import { isRequestError } from '@/api/errors';
import { restoreSyncTimes } from '@/queries/content/contentRevisions';
import { findTodaysEventId } from '@/queries/events/ownEvents';
import type { MutationContext } from '@/queries/mutationDefinition';
import type { DeviceServices } from '@/services/deviceServices';
import { type DoorStore, loadDoorStore } from '@/stores/kiosk/doorStore';
import { RosterRegistry } from '@/stores/kiosk/RosterRegistry';
import { loadScheduleChangeStore } from '@/stores/scheduleChangeStore';
import { loadSelectedEventStore, type SelectedEventStore } from '@/stores/selectedEventStore';

import type { Credentials } from './auth/credentials';
import { PersistentCache } from './cache/PersistentCache';
import { LiveConnection } from './live/LiveConnection';
import { MUTATION_DEFINITIONS } from './mutationDefinitions';
import { PushRegistration } from './push/PushRegistration';
import { MutationQueue } from './queue/MutationQueue';
import { createQueueStorage } from './queue/queueStorage';
import { createReminderReconciler, type ReminderReconciler } from './reminderReconciler';
import { loadServerClock, type ServerClock } from './serverClock';
import { ScheduleChangeTracker } from './updates/ScheduleChangeTracker';
import { SyncScheduler } from './updates/SyncScheduler';
import { handleLiveMessage } from './updates/syncTriggers';

/** Everything that belongs to the signed-in user. Nothing in it is shared with the next user. */
export interface UserScope extends Credentials, MutationContext {
  queue: MutationQueue;
  syncScheduler: SyncScheduler;
  changeTracker: ScheduleChangeTracker;
  liveConnection: LiveConnection;
  pushRegistration: PushRegistration;
  selectedEventStore: SelectedEventStore;
  rosters: RosterRegistry;
  doorStore: DoorStore;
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
  const [serverClock, selectedEventStore, scheduleChangeStore, doorStore] = await Promise.all([
    loadServerClock(services),
    loadSelectedEventStore(services, userId),
    loadScheduleChangeStore(services, userId),
    loadDoorStore(services, userId),
    cache.restoreQueries(),
  ]);
  const api = createApiClient({
    baseUrl: services.apiUrl,
    adapter: services.httpAdapter,
    token,
    onUnauthorized,
    onServerTime: serverClock.recordServerTime,
  });
  const rosters = new RosterRegistry(services, api, userId);
  const context = { api, rosters, queryClient: cache.queryClient, updateQuery: cache.updateQuery };
  const queue = await MutationQueue.loadQueue({
    definitions: MUTATION_DEFINITIONS,
    context,
    storage: createQueueStorage(services, userId),
    createId: services.createId,
    onError: reportUnexpectedError,
  });
  restoreSyncTimes(context);
  selectedEventStore.setState(({ eventId }) => ({ eventId: findTodaysEventId(context) ?? eventId }));

  const changeTracker = new ScheduleChangeTracker(context, queue.store, scheduleChangeStore);
  const syncScheduler = new SyncScheduler(
    { ...context, changeTracker },
    selectedEventStore,
    reportUnexpectedError,
  );
  const pushRegistration = new PushRegistration(services, context, reportUnexpectedError);
  const liveConnection = new LiveConnection({
    apiUrl: services.apiUrl,
    token,
    openWebSocket: services.openWebSocket,
    onMessage: (message) => handleLiveMessage(syncScheduler, message),
    onUnauthorized,
  });

  return {
    ...context,
    token,
    userId,
    queue,
    syncScheduler,
    changeTracker,
    liveConnection,
    pushRegistration,
    selectedEventStore,
    doorStore,
    getServerTime: serverClock.getServerTime,
    reconcileReminders: createReminderReconciler(services.notifications),
    async closeScope() {
      queue.stopQueue();
      liveConnection.disconnect();
      syncScheduler.stopScheduler();
      changeTracker.stopTracking();
      pushRegistration.stopUpdates();
      await Promise.all([rosters.closeRegistry(), cache.stopPersisting()]);
    },
  };
}
