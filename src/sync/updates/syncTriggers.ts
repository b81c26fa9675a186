import { MS_PER_SECOND } from '@/constants/time';
import { USER_SCOPE } from '@/queries/queryDefinition';
import type { PushMessage } from '@/services/pushGateway';
import type { Schemas } from '@/types/api';

import type { SyncScheduler } from './SyncScheduler';

// Every open app gets these messages at once. A random delay spreads the requests and joins a burst into one.
const MIN_DELAY_MS = 100;
const MAX_CHANGE_DELAY_MS = 600;
const MAX_RESYNC_DELAY_MS = 5 * MS_PER_SECOND;

/** `ready` needs a sync of its own, so a resumed app waits this long for it in order to sync only once. */
const READY_TIMEOUT_MS = MS_PER_SECOND;

/** Call at launch, on foreground and on reconnect. */
export function handleResume(scheduler: SyncScheduler): void {
  scheduler.scheduleFullSync(READY_TIMEOUT_MS);
}

export function handleLiveMessage(scheduler: SyncScheduler, message: Schemas['LiveServerMessage']): void {
  switch (message.type) {
    case 'ready':
      return scheduler.scheduleFullSync(0);
    case 'resync':
      return scheduler.scheduleFullSync(getRandomDelay(MAX_RESYNC_DELAY_MS));
    case 'userChanged':
      scheduler.markQueriesStale([USER_SCOPE]);
      return scheduler.scheduleRun(MIN_DELAY_MS);
    case 'contentChanged':
      scheduler.markEventStale(message.eventId, message.revision);
      return scheduler.scheduleRun(getRandomDelay(MAX_CHANGE_DELAY_MS));
  }
}

export function handlePushMessage(scheduler: SyncScheduler, { kind, eventId }: PushMessage): void {
  if (kind === 'meetingBooked' || kind === 'meetingCancelled') scheduler.markQueriesStale([USER_SCOPE]);
  else scheduler.markEventStale(eventId);
  scheduler.scheduleRun(getRandomDelay(MAX_CHANGE_DELAY_MS));
}

function getRandomDelay(maxDelayMs: number): number {
  return MIN_DELAY_MS + Math.random() * (maxDelayMs - MIN_DELAY_MS);
}
