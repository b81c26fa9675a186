import type { StoreApi } from 'zustand';

import type { DeviceServices } from '@/services/deviceServices';
import type { Session } from '@/types/api';

import { loadPersistedStore } from '../loadPersistedStore';
import { getCachePrefix } from '../storageKeys';

/** The door at which the kiosk scans. It is persisted, so that attendance is still recorded after a restart. */
interface DoorState {
  /** The session as it was when staff selected it. Null at the main entrance. */
  selectedSession: Session | null;
  /** The `key` of the last `SessionPrompt` that staff answered. */
  answeredPromptKey: string | null;
}

export type DoorStore = StoreApi<DoorState>;

export function loadDoorStore(services: DeviceServices, userId: string): Promise<DoorStore> {
  return loadPersistedStore<DoorState>(services, `${getCachePrefix(userId)}kiosk-door`, {
    selectedSession: null,
    answeredPromptKey: null,
  });
}
