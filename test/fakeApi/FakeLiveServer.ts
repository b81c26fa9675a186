import type { WebSocketFactory, WebSocketListeners } from '@/services/webSocket';
import type { Schemas } from '@/types/api';

import type { FakeApi } from './FakeApi';

const ABNORMAL_CLOSE_CODE = 1006;
export const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The fake API's `/live`. Apart from `ready`, it sends only the messages that a test asks for. */
export class FakeLiveServer {
  readonly sockets = new Set<WebSocketListeners>();
  /** Refuses connections while HTTP keeps working, as some venue networks do. */
  isBlocked = false;
  /** A week, so that a test that advances the time causes no reconnection. */
  heartbeatSeconds = 7 * 24 * 60 * 60;

  constructor(private readonly api: FakeApi) {}

  readonly openWebSocket: WebSocketFactory = (_url, socket) => {
    this.sockets.add(socket);
    void Promise.resolve().then(() => {
      if (this.isBlocked || this.api.isOffline) this.closeSocket(socket, ABNORMAL_CLOSE_CODE);
      else if (this.sockets.has(socket)) socket.onOpen();
    });
    return {
      send: (text) => this.authenticateSocket(socket, JSON.parse(text)),
      close: () => void this.sockets.delete(socket),
    };
  };

  sendMessage(message: Schemas['LiveServerMessage'], sockets = [...this.sockets]) {
    for (const socket of sockets) socket.onMessage(JSON.stringify(message));
  }

  /** Announces the edits that a test has made to the rows of `event`. */
  announceContentChange(event = this.api.data.event) {
    this.api.sync.commitChanges(event);
    this.sendMessage({ type: 'contentChanged', eventId: event.id, revision: event.revision });
  }

  closeSockets(code = ABNORMAL_CLOSE_CODE) {
    for (const socket of [...this.sockets]) this.closeSocket(socket, code);
  }

  private authenticateSocket(socket: WebSocketListeners, { type, token }: Schemas['LiveClientMessage']) {
    if (type === 'authenticate' && this.api.data.usersByToken.has(token))
      this.sendMessage({ type: 'ready', heartbeatSeconds: this.heartbeatSeconds }, [socket]);
    else this.closeSocket(socket, UNAUTHORIZED_CLOSE_CODE);
  }

  private closeSocket(socket: WebSocketListeners, code: number) {
    if (this.sockets.delete(socket)) socket.onClose(code);
  }
}
