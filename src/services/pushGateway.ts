import type { Schemas } from '@/types/api';
import type { Unsubscribe } from '@/types/device';

export type PushMessage = Schemas['PushData'];

export interface PushGateway {
  /** Resolves with the device's push token, or with null when registration fails. */
  register(): Promise<string | null>;
  /** Reports the messages that arrive while the app is running. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  unregister(): Promise<void>;
}
