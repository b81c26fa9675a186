import { MS_PER_SECOND } from '@/constants/time';
import type { DeviceServices } from '@/services/deviceServices';
import { loadPersistedStore } from '@/stores/loadPersistedStore';
import { CLOCK_OFFSET_KEY } from '@/stores/storageKeys';

/** The `Date` header has a resolution of one second. */
const OFFSET_TOLERANCE_MS = 2 * MS_PER_SECOND;

export interface ServerClock {
  /** Returns the phone's time corrected by the last observed offset. Use it for `occurredAt`. */
  getServerTime(): Date;
  /** `epochMs` was the server's time at some instant in the last `requestDurationMs`. */
  recordServerTime(epochMs: number, requestDurationMs: number): void;
}

export async function loadServerClock(services: DeviceServices): Promise<ServerClock> {
  const store = await loadPersistedStore(services, CLOCK_OFFSET_KEY, { offsetMs: 0 });
  return {
    getServerTime: () => new Date(Date.now() + store.getState().offsetMs),
    recordServerTime(epochMs, requestDurationMs) {
      // A slow download or a suspended app makes the range wide, so the offset changes only as far as it must.
      const storedOffsetMs = store.getState().offsetMs;
      const minOffsetMs = epochMs - Date.now();
      const maxOffsetMs = minOffsetMs + requestDurationMs;
      const offsetMs = Math.min(Math.max(storedOffsetMs, minOffsetMs), maxOffsetMs);
      if (Math.abs(offsetMs - storedOffsetMs) > OFFSET_TOLERANCE_MS) store.setState({ offsetMs });
    },
  };
}
