import { useEffect } from 'react';

import { useAppScope, useUserScope } from '@/providers/contexts';
import { startBackgroundSync } from '@/sync/updates/startBackgroundSync';

import { useOfflinePreload } from './useOfflinePreload';

/** Sends queued writes and syncs at launch, on foreground, on reconnect and on live and push messages. */
export function useBackgroundSync(): void {
  const appScope = useAppScope();
  const userScope = useUserScope();
  useOfflinePreload();
  useEffect(() => startBackgroundSync(appScope, userScope), [appScope, userScope]);
}
