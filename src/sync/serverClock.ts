import { MS_PER_SECOND } from '@/constants/time';
import type { DeviceServices } from '@/services/deviceServices';
import { loadPersistedStore } from '@/stores/loadPersistedStore';
import { CLOCK_OFFSET_KEY } from '@/stores/storageKeys';

/** The `Date` header has a resolution of one second and arrives after a network delay. */
const OFFSET_TOLERANCE_MS = 2 * MS_PER_SECOND;

export interface ServerClock {
  /** Returns the phone's time corrected by the last observed offset. Use it for `occurredAt`. */
  getServerTime(): Date;
  recordServerTime(epochMs: number): void;
}

export async function loadServerClock(services: DeviceServices): Promise<ServerClock> {
  const store = await loadPersistedStore(services, CLOCK_OFFSET_KEY, { offsetMs: 0 });
  return {
    getServerTime: () => new Date(Date.now() + store.getState().offsetMs),
    recordServerTime(epochMs) {
      const offsetMs = epochMs - Date.now();
      if (Math.abs(offsetMs - store.getState().offsetMs) > OFFSET_TOLERANCE_MS) store.setState({ offsetMs });
    },
  };
}
