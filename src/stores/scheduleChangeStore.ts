import type { StoreApi } from 'zustand';

import type { ScheduleChange } from '@/helpers/updates/scheduleChanges';
import type { DeviceServices } from '@/services/deviceServices';
import type { ScheduleItem } from '@/types/api';

import { loadPersistedStore } from './loadPersistedStore';
import { getCachePrefix } from './storageKeys';

export interface ScheduleChangeState {
  /** The changes that the user has not opened or dismissed, at most one for each item. */
  changes: ScheduleChange[];
  /** Items that a fetched schedule no longer had. The next sync of their event shows the cause. */
  missingItems: ScheduleItem[];
}

export type ScheduleChangeStore = StoreApi<ScheduleChangeState>;

export function loadScheduleChangeStore(
  services: DeviceServices,
  userId: string,
): Promise<ScheduleChangeStore> {
  return loadPersistedStore<ScheduleChangeState>(services, `${getCachePrefix(userId)}schedule-changes`, {
    changes: [],
    missingItems: [],
  });
}
