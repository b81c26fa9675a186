import { z } from 'zod';

import { createSerialExecutor } from '@/helpers/async/createSerialExecutor';
import type { DeviceServices } from '@/services/deviceServices';
import type { QueuedMutation } from '@/stores/queueStore';
import { getQueuePrefix, listKeys } from '@/stores/storageKeys';

const mutationSchema = z.object({
  id: z.string(),
  sequence: z.number(),
  type: z.string(),
  payload: z.unknown(),
  rejection: z.object({ code: z.string(), message: z.string() }).optional(),
});

/** Operations complete in the order of their calls. */
export interface QueueStorage {
  /** Returns the mutations in queue order. */
  loadMutations(): Promise<QueuedMutation[]>;
  saveMutation(mutation: QueuedMutation): Promise<void>;
  removeMutation(id: string): Promise<void>;
}

/** Stores one mutation per key, so a write costs the same in a long queue and cannot damage another item. */
export function createQueueStorage({ storage, crashReporter }: DeviceServices, userId: string): QueueStorage {
  const prefix = getQueuePrefix(userId);
  const runSerially = createSerialExecutor();

  function parseEntry([key, value]: readonly [string, string | null]): QueuedMutation[] {
    try {
      return [mutationSchema.parse(JSON.parse(value ?? ''))];
    } catch {
      crashReporter.reportError(new Error(`Cannot read the queued mutation at ${key}`));
      return [];
    }
  }

  return {
    async loadMutations() {
      const keys = await listKeys(storage, prefix);
      const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
      return entries.flatMap(parseEntry).sort((first, second) => first.sequence - second.sequence);
    },
    saveMutation: (mutation) =>
      runSerially(() => storage.setItem(prefix + mutation.id, JSON.stringify(mutation))),
    removeMutation: (id) => runSerially(() => storage.removeItem(prefix + id)),
  };
}
