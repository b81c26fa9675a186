import * as fc from 'fast-check';

import { createProvisionalItem } from '@/helpers/schedule/scheduleItems';
import { starMutation } from '@/queries/schedule/starMutation';
import { leadTimeMutation } from '@/queries/settings/leadTimeMutation';
import type { Session } from '@/types/api';

import { createSession } from '../../../test/factories';
import { FakeDevice } from '../../../test/fakes/FakeDevice';
import { openUserScope, type UserScope } from '../userScope';

const ERROR_BODY = { code: 'test_error', message: 'Server message' };

beforeEach(() => jest.useFakeTimers());

async function startQueue(device: FakeDevice) {
  const { data } = device.api;
  const scope = await openUserScope(
    device,
    { token: data.createToken(data.user), userId: data.user.id },
    () => {},
  );
  scope.queue.flushQueue();
  await jest.advanceTimersByTimeAsync(0);
  return scope;
}

async function setStar(scope: UserScope, session: Session, isStarred = true) {
  const item = isStarred ? createProvisionalItem(session, scope.userId, new Date()) : null;
  await scope.queue.enqueueMutation(starMutation, { sessionId: session.id, item });
  await jest.advanceTimersByTimeAsync(0);
}

test.each([
  { status: 408, body: ERROR_BODY },
  { status: 429, body: ERROR_BODY },
  { status: 503, body: ERROR_BODY },
  { status: 200, body: '<html>Accept the venue terms</html>' },
  { status: 403, body: '<html>Accept the venue terms</html>' },
])('three mutations stay queued after status $status with $body', async (errorResponse) => {
  const device = new FakeDevice();
  const scope = await startQueue(device);
  device.api.setErrorResponse(errorResponse);

  for (const isStarred of [false, true, true]) await setStar(scope, device.api.data.addSession(), isStarred);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(scope.queue.store.getState().pending).toHaveLength(3);
});

test.each([403, 404, 422])('a rejection with status %d is kept across a restart', async (status) => {
  const device = new FakeDevice();
  device.api.setErrorResponse({ status, body: ERROR_BODY });
  await setStar(await startQueue(device), device.api.data.addSession());
  device.api.setErrorResponse(null);

  const { queue } = await startQueue(device);

  expect(queue.store.getState()).toMatchObject({ pending: [], rejected: [{ rejection: ERROR_BODY }] });
});

test('a rejection does not block later mutations', async () => {
  const device = new FakeDevice();
  const scope = await startQueue(device);

  await setStar(scope, createSession());
  await setStar(scope, device.api.data.addSession());

  expect(device.api.data.stars).toContainEqual(
    expect.objectContaining({ sessionId: device.api.data.sessions[0]?.id }),
  );
});

test('the retry delay doubles from 2 seconds to 5 minutes', async () => {
  const device = new FakeDevice();
  const scope = await startQueue(device);
  device.api.setResponseLoss(true);
  await setStar(scope, device.api.data.addSession());
  const delaysSeconds = [];

  while (device.api.requests.length <= 10) {
    const previousAttemptTime = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delaysSeconds.push((Date.now() - previousAttemptTime) / 1000);
  }

  expect(delaysSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('a failing resource does not block another resource', async () => {
  const device = new FakeDevice();
  const scope = await startQueue(device);
  device.api.setErrorResponse({ status: 500, body: ERROR_BODY, requestPattern: /schedule/ });
  await setStar(scope, device.api.data.addSession());

  await scope.queue.enqueueMutation(leadTimeMutation, { reminderLeadMinutes: 30 });
  await jest.advanceTimersByTimeAsync(0);

  expect(device.api.settings.getSettings(device.api.data.user).reminderLeadMinutes).toBe(30);
});

test('a mutation in storage format 1 is sent', async () => {
  const device = new FakeDevice();
  const { user } = device.api.data;
  await device.storage.setItem(
    `cuspid/v1/users/${user.id}/queue/a`,
    '{"id":"a","sequence":1,"type":"setLeadTime","payload":{"reminderLeadMinutes":5}}',
  );

  await startQueue(device);

  expect(device.api.settings.getSettings(user).reminderLeadMinutes).toBe(5);
});

describe('under random faults', () => {
  const NETWORK_STATES = [
    'healthy',
    'offline',
    'responseLoss',
    'slow',
    'serverError',
    'captivePortal',
  ] as const;

  const stepArbitrary = fc.oneof(
    {
      weight: 5,
      arbitrary: fc.record({ kind: fc.constant('write'), sessionIndex: fc.nat(3), isStarred: fc.boolean() }),
    },
    {
      weight: 3,
      arbitrary: fc.record({ kind: fc.constant('network'), state: fc.constantFrom(...NETWORK_STATES) }),
    },
    { weight: 2, arbitrary: fc.record({ kind: fc.constant('delay'), durationMs: fc.nat(20_000) }) },
    { weight: 2, arbitrary: fc.record({ kind: fc.constantFrom('restart', 'revokeToken') }) },
  );

  function setNetworkState({ api }: FakeDevice, state: (typeof NETWORK_STATES)[number]) {
    api.setOffline(state === 'offline');
    api.setResponseLoss(state === 'responseLoss');
    api.setDelay(state === 'slow' ? 5000 : 0);
    api.setErrorResponse(null);
    if (state === 'serverError') api.setErrorResponse({ status: 503, body: ERROR_BODY });
    if (state === 'captivePortal') api.setErrorResponse({ status: 200, body: '<html></html>' });
  }

  /** A retry repeats the latest request, which the server treats as the same write. */
  function removeConsecutiveRepeats(requests: string[]) {
    return requests.filter((request, index) => request !== requests[index - 1]);
  }

  test('the server receives every write, in order, and none is replayed after a later one', async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 20, maxLength: 50 }),
      async (steps) => {
        const device = new FakeDevice();
        const sessions = Array.from({ length: 4 }, () => device.api.data.addSession());
        const expectedRequests = [];
        let scope = await startQueue(device);

        for (const step of [
          ...steps,
          { kind: 'network', state: 'healthy' },
          { kind: 'restart' },
          { kind: 'delay', durationMs: 20_000 },
        ] as const) {
          if (step.kind === 'network') setNetworkState(device, step.state);
          if (step.kind === 'delay') await jest.advanceTimersByTimeAsync(step.durationMs);
          if (step.kind === 'revokeToken') device.api.data.usersByToken.clear();
          if (step.kind === 'restart') {
            await scope.closeScope();
            scope = await startQueue(device);
          }
          if (step.kind === 'write') {
            const session = sessions[step.sessionIndex]!;
            await setStar(scope, session, step.isStarred);
            expectedRequests.push(`${step.isStarred ? 'PUT' : 'DELETE'} /schedule/${session.id}`);
          }
        }

        const requests = device.api.requests.map(({ method, path }) => `${method} ${path}`);
        expect(removeConsecutiveRepeats(requests)).toEqual(removeConsecutiveRepeats(expectedRequests));
        expect(scope.queue.store.getState()).toEqual({ pending: [], rejected: [] });
      },
    );

    await fc.assert(property, { seed: 20270318, numRuns: 100 });
  });
});
