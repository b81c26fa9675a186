import type { PushGateway, PushMessage } from '@/services/pushGateway';
import type { Unsubscribe } from '@/types/device';

import { Emitter } from './Emitter';

/** Delivers messages on demand, with no APNs or FCM. */
export class FakePushGateway implements PushGateway {
  isRegistered = false;

  private readonly messages = new Emitter<PushMessage>();

  /** A null `token` makes registration fail. */
  constructor(public token: string | null) {}

  async register(): Promise<string | null> {
    this.isRegistered = this.token !== null;
    return this.token;
  }

  onMessage(handler: (message: PushMessage) => void): Unsubscribe {
    return this.messages.addListener(handler);
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  emitMessage(message: PushMessage): void {
    this.messages.emitValue(message);
  }

  emitSessionMoved(eventId: string, sessionId: string): void {
    this.emitMessage({ kind: 'sessionMoved', eventId, sessionId });
  }
}
