import { onResume } from '@/stores/deviceStore';
import type { Unsubscribe } from '@/types/device';

import { handlePushMessage, handleResume } from './syncTriggers';
import type { AppScope } from '../appScope';
import type { UserScope } from '../userScope';

/** Sends queued writes and keeps the user's data current until the returned function is called. */
export function startBackgroundSync(
  { deviceStore, services }: AppScope,
  { queue, syncScheduler, liveConnection, pushRegistration }: UserScope,
): Unsubscribe {
  function resumeSync(): void {
    queue.flushQueue();
    handleResume(syncScheduler);
    if (deviceStore.getState().isForeground) liveConnection.connect();
  }

  resumeSync();
  const subscriptions = [
    onResume(deviceStore, resumeSync),
    services.push.onMessage((message) => handlePushMessage(syncScheduler, message)),
    deviceStore.subscribe(({ isForeground, notificationPermission }, previous) => {
      if (!isForeground) liveConnection.disconnect();
      if (notificationPermission !== previous.notificationPermission) pushRegistration.requestUpdate();
    }),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    liveConnection.disconnect();
  };
}
