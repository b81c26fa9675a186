import type { StoreApi } from 'zustand';

import type { DeviceServices } from '@/services/deviceServices';

import { loadPersistedStore } from './loadPersistedStore';
import { getCachePrefix } from './storageKeys';

interface SelectedEventState {
  eventId: string | null;
}

export type SelectedEventStore = StoreApi<SelectedEventState>;

export function loadSelectedEventStore(
  services: DeviceServices,
  userId: string,
): Promise<SelectedEventStore> {
  return loadPersistedStore<SelectedEventState>(services, `${getCachePrefix(userId)}selected-event`, {
    eventId: null,
  });
}
