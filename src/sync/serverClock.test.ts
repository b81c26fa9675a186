import { createApiClient } from '@/api/client';
import { MS_PER_MINUTE } from '@/constants/time';

import { loadServerClock } from './serverClock';
import { FakeDevice } from '../../test/fakes/FakeDevice';

const MS_PER_HOUR = 60 * MS_PER_MINUTE;
const SERVER_TIME = Date.parse('2027-03-17T09:00:00Z');

/** Returns the server time as estimated after one response, which the app handles `delayMs` after the request. */
async function estimateServerTime({ phoneErrorMs = 0, delayMs = 0 }) {
  jest.useFakeTimers({ now: SERVER_TIME + phoneErrorMs });
  const clock = await loadServerClock(new FakeDevice());
  const api = createApiClient({
    baseUrl: 'https://api.example.com',
    onServerTime: clock.recordServerTime,
    async adapter(config) {
      jest.advanceTimersByTime(delayMs);
      return {
        status: 204,
        statusText: '',
        data: '',
        headers: { date: new Date(SERVER_TIME).toUTCString() },
        config,
      };
    },
  });
  await api.get('/health');
  return clock.getServerTime().getTime();
}

test.each([MS_PER_HOUR, -MS_PER_HOUR])(
  'corrects a phone clock that is off by %i ms',
  async (phoneErrorMs) => {
    expect(await estimateServerTime({ phoneErrorMs })).toBe(SERVER_TIME);
  },
);

test('a response handled after the app was suspended overnight does not set the clock back', async () => {
  const delayMs = 12 * MS_PER_HOUR;

  expect(await estimateServerTime({ delayMs })).toBe(SERVER_TIME + delayMs);
});
