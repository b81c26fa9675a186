import type { PermissionStatus } from '@/types/device';

/** Ignores Expo's `status`, which Android reports as denied while the prompt can still be shown. */
export function toPermissionStatus({
  granted,
  canAskAgain,
}: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
