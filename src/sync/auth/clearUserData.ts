import type { DeviceServices } from '@/services/deviceServices';
import { getCachePrefix, removeKeys } from '@/stores/storageKeys';

import type { UserScope } from '../userScope';

/** Removes the data of a closed `scope`, except its queue. A step that fails does not prevent the others. */
export async function clearUserData(services: DeviceServices, scope: UserScope): Promise<void> {
  const steps = [
    removeKeys(services.storage, getCachePrefix(scope.userId)),
    services.files.deleteAllFiles(),
    services.sharing.deleteSharedFiles(),
    scope.reconcileReminders([]),
  ];
  await Promise.all(steps.map((step) => step.catch(services.crashReporter.reportError)));
}
