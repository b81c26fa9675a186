import type { WebSocketListeners } from '@/services/webSocket';

import { LiveConnection } from './LiveConnection';

const READY = JSON.stringify({ type: 'ready', heartbeatSeconds: 25 });
const HEARTBEAT = JSON.stringify({ type: 'heartbeat' });

function openConnection() {
  const sockets: (WebSocketListeners & { url: string; send: jest.Mock; close: jest.Mock })[] = [];
  const callbacks = { onMessage: jest.fn(), onUnauthorized: jest.fn() };
  const getSocket = () => sockets.at(-1)!;
  const connection = new LiveConnection({
    ...callbacks,
    apiUrl: 'https://api.example.com',
    token: 'token-1',
    openWebSocket(url, listeners) {
      sockets.push({ ...listeners, url, send: jest.fn(), close: jest.fn() });
      return getSocket();
    },
  });
  connection.connect();

  /** Closes the socket and returns the time until the next one opens. */
  function measureReconnectDelay() {
    const closedAt = Date.now();
    getSocket().onClose(1006);
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  }

  return { ...callbacks, connection, sockets, getSocket, measureReconnectDelay };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('the token is sent as the first message and not in the URL', () => {
  const socket = openConnection().getSocket();

  socket.onOpen();

  expect(socket.url).toBe('wss://api.example.com/live');
  expect(socket.send.mock.calls).toEqual([['{"type":"authenticate","token":"token-1"}']]);
});

test('unknown and malformed messages are ignored', () => {
  const { getSocket, onMessage } = openConnection();

  for (const text of ['<html>', 'null', '{"type":"pollOpened"}', '{"type":"resync"}'])
    getSocket().onMessage(text);

  expect(onMessage.mock.calls).toEqual([[{ type: 'resync' }]]);
});

test('the reconnect delay is a random part of a backoff that doubles up to a minute', () => {
  const { measureReconnectDelay } = openConnection();

  const delays = Array.from({ length: 6 }, measureReconnectDelay);

  expect(delays).toEqual([2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test.each([
  [HEARTBEAT, 2000],
  [READY, 4000],
])('after a failure and %s, the next delay is %d ms', (message, expectedDelayMs) => {
  const { getSocket, measureReconnectDelay } = openConnection();
  measureReconnectDelay();

  getSocket().onMessage(message);

  expect(measureReconnectDelay()).toBe(expectedDelayMs);
});

test('the socket is closed two heartbeat periods after its last message', () => {
  const socket = openConnection().getSocket();
  socket.onMessage(READY);
  jest.advanceTimersByTime(25_000);
  socket.onMessage(HEARTBEAT);

  jest.advanceTimersByTime(49_999);
  expect(socket.close).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);

  expect(socket.close).toHaveBeenCalled();
});

test('a socket that never becomes ready is replaced', () => {
  const { sockets } = openConnection();

  jest.advanceTimersByTime(17_000);

  expect(sockets).toHaveLength(2);
});

test('close code 4401 is reported and ends reconnection', () => {
  const { sockets, getSocket, onUnauthorized } = openConnection();

  getSocket().onClose(4401);
  jest.advanceTimersByTime(120_000);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('disconnect cancels a pending reconnection', () => {
  const { connection, sockets, getSocket } = openConnection();
  getSocket().onClose(1001);

  connection.disconnect();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
