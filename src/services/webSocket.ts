export interface WebSocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection fails. */
  onClose(code: number): void;
}

export interface WebSocketHandle {
  send(text: string): void;
  /** No listener is called afterwards. */
  close(): void;
}

export type WebSocketFactory = (url: string, listeners: WebSocketListeners) => WebSocketHandle;
