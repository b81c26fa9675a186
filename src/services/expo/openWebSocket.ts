import type { WebSocketHandle, WebSocketListeners } from '../webSocket';

export function openWebSocket(url: string, listeners: WebSocketListeners): WebSocketHandle {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = ({ data }) => listeners.onMessage(data);
  socket.onclose = ({ code }) => listeners.onClose(code);
  return {
    send: (text) => socket.send(text),
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
