import type { KeyValueStorage } from '@/services/deviceServices';

/** The version names the format of every stored value. A format change needs a new version and a migration. */
const ROOT_PREFIX = 'cuspid/v1/';

export const CLOCK_OFFSET_KEY = `${ROOT_PREFIX}clock-offset`;

/** Account deletion removes every key with this prefix. */
export function getUserPrefix(userId: string): string {
  return `${ROOT_PREFIX}users/${userId}/`;
}

/** Sign-out removes every key with this prefix. */
export function getCachePrefix(userId: string): string {
  return `${getUserPrefix(userId)}cache/`;
}

/** Keys with this prefix outlive sign-out. */
export function getQueuePrefix(userId: string): string {
  return `${getUserPrefix(userId)}queue/`;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(storage: KeyValueStorage, prefix: string): Promise<void> {
  const keys = await listKeys(storage, prefix);
  if (keys.length > 0) await storage.multiRemove(keys);
}
