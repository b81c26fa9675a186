import type { DeviceServices } from '@/services/deviceServices';
import { getCachePrefix, getUserPrefix, removeKeys } from '@/stores/storageKeys';

import type { UserScope } from '../userScope';

/** Removes the data of a closed `scope` from the phone. A step that fails does not prevent the others. */
export async function clearUserData(
  services: DeviceServices,
  scope: UserScope,
  { keepsQueue }: { keepsQueue: boolean },
): Promise<void> {
  const prefix = keepsQueue ? getCachePrefix(scope.userId) : getUserPrefix(scope.userId);
  const steps = [
    removeKeys(services.storage, prefix),
    services.files.deleteAllFiles(),
    services.sharing.deleteSharedFiles(),
    scope.reconcileReminders([]),
  ];
  await Promise.all(steps.map((step) => step.catch(services.crashReporter.reportError)));
}
