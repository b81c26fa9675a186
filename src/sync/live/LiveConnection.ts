import { z } from 'zod';

import { MS_PER_SECOND } from '@/constants/time';
import type { WebSocketFactory, WebSocketHandle } from '@/services/webSocket';
import type { Schemas } from '@/types/api';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const HANDSHAKE_TIMEOUT_MS = 15 * MS_PER_SECOND;
const INITIAL_BACKOFF_MS = 4 * MS_PER_SECOND;
const MAX_BACKOFF_MS = 60 * MS_PER_SECOND;

type ServerMessage = Schemas['LiveServerMessage'];

const messageSchema: z.ZodType<ServerMessage> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready'), heartbeatSeconds: z.number().positive() }),
  z.object({ type: z.literal('contentChanged'), eventId: z.string(), revision: z.number() }),
  z.object({ type: z.literal(['userChanged', 'resync', 'heartbeat']) }),
]);

interface LiveConnectionOptions {
  apiUrl: string;
  token: string;
  openWebSocket: WebSocketFactory;
  onMessage: (message: ServerMessage) => void;
  onUnauthorized: () => void;
}

/** Keeps a WebSocket to `/live` open between `connect` and `disconnect`. */
export class LiveConnection {
  private socket: WebSocketHandle | undefined;
  /** The idle timeout while there is a socket, and the backoff while there is none. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private idleTimeoutMs = HANDSHAKE_TIMEOUT_MS;
  private backoffMs = INITIAL_BACKOFF_MS;

  constructor(private readonly options: LiveConnectionOptions) {}

  /** Replaces an open socket, because one that predates a network change can be half-open. */
  connect(): void {
    this.disconnect();
    this.backoffMs = INITIAL_BACKOFF_MS;
    this.openSocket();
  }

  disconnect(): void {
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = undefined;
  }

  private openSocket(): void {
    const { apiUrl, token, openWebSocket } = this.options;
    const authentication: Schemas['LiveClientMessage'] = { type: 'authenticate', token };
    this.socket = openWebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`, {
      onOpen: () => this.socket?.send(JSON.stringify(authentication)),
      onMessage: (text) => this.handleMessage(parseMessage(text)),
      onClose: (code) => this.handleClose(code),
    });
    this.idleTimeoutMs = HANDSHAKE_TIMEOUT_MS;
    this.restartIdleTimer();
  }

  private handleMessage(message: ServerMessage | null): void {
    if (message?.type === 'ready') this.idleTimeoutMs = 2 * message.heartbeatSeconds * MS_PER_SECOND;
    // Not on `ready`: each `ready` causes a full sync, so a connection that keeps dropping must back off.
    if (message?.type === 'heartbeat') this.backoffMs = INITIAL_BACKOFF_MS;
    this.restartIdleTimer();
    if (message) this.options.onMessage(message);
  }

  private handleClose(code: number): void {
    if (code !== UNAUTHORIZED_CLOSE_CODE) return this.scheduleReconnect();
    this.disconnect();
    this.options.onUnauthorized();
  }

  private restartIdleTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), this.idleTimeoutMs);
  }

  /** The delay is random, because a server restart disconnects every phone at once. */
  private scheduleReconnect(): void {
    this.disconnect();
    this.timer = setTimeout(() => this.openSocket(), Math.random() * this.backoffMs);
    this.backoffMs = Math.min(2 * this.backoffMs, MAX_BACKOFF_MS);
  }
}

/** Returns null for a malformed message or an unknown `type`. */
function parseMessage(text: string): ServerMessage | null {
  try {
    return messageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
