import { createStore, type StoreApi } from 'zustand';

/** The stored form of a write. Every later release must be able to read it. */
export interface QueuedMutation<Payload = unknown> {
  id: string;
  /** Position in the queue. Unlike a timestamp, it is unaffected by changes to the phone's clock. */
  sequence: number;
  type: string;
  payload: Payload;
  /** The server's response, once it has rejected the write. */
  rejection?: { code: string; message: string };
}

export interface QueueState {
  /** Writes that the server has not acknowledged, in the order in which they were made. */
  pending: QueuedMutation[];
  /** Writes that the server rejected and the user has not dismissed. */
  rejected: QueuedMutation[];
}

export type QueueStore = StoreApi<QueueState>;

export function createQueueStore(mutations: QueuedMutation[]): QueueStore {
  return createStore<QueueState>(() => ({
    pending: mutations.filter(({ rejection }) => !rejection),
    rejected: mutations.filter(({ rejection }) => rejection),
  }));
}
