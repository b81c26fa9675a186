import { createStore, type StoreApi } from 'zustand';

import type { DeviceServices } from '@/services/deviceServices';

/**
 * Returns a store that starts from the JSON value at `key` and writes each change back.
 * For state that can be rebuilt: a failed read or write is reported and otherwise ignored.
 */
export async function loadPersistedStore<State extends object>(
  { storage, crashReporter }: DeviceServices,
  key: string,
  initialState: State,
): Promise<StoreApi<State>> {
  const store = createStore<State>(() => initialState);
  try {
    store.setState(JSON.parse((await storage.getItem(key)) ?? '{}'));
  } catch {
    crashReporter.reportError(new Error(`Cannot read the stored value at ${key}`));
  }
  store.subscribe(
    (state) => void storage.setItem(key, JSON.stringify(state)).catch(crashReporter.reportError),
  );
  return store;
}
