import { ApiError, NetworkError } from '@/api/errors';
import type { RosterEntry } from '@/helpers/kiosk/roster';

import { RosterCache } from './RosterCache';
import { RosterFile } from './RosterFile';
import { FakeDevice } from '../../../test/fakes/FakeDevice';
import { createRosterEntry } from '../../../test/rosterFactories';

const [liam, hanh, amir] = [
  createRosterEntry({ name: 'Liam' }),
  createRosterEntry({ name: 'Hanh' }),
  createRosterEntry({ name: 'Amir' }),
];
const fetchEntries = jest.fn<Promise<RosterEntry[]>, [string | null]>();
let device: FakeDevice;

beforeEach(() => {
  device = new FakeDevice();
  fetchEntries.mockReset();
});

function openCache() {
  const file = new RosterFile(device, 'user-1', 'event-1');
  return new RosterCache({ file, fetchEntries, onUnexpectedError: device.crashReporter.reportError });
}

async function refreshWithEntries(cache: RosterCache, ...entries: RosterEntry[]) {
  fetchEntries.mockResolvedValueOnce(entries);
  await cache.refreshRoster();
  return cache;
}

async function listStoredNames() {
  const { entriesById } = await openCache().loadRoster();
  return [...entriesById.values()].map(({ name }) => name);
}

function truncateFile() {
  for (const [key, content] of device.storage.entries) device.storage.entries.set(key, content.slice(0, -20));
}

test('a refresh does not rewrite the file', async () => {
  const cache = await refreshWithEntries(openCache(), liam);
  const writeFile = jest.spyOn(device.files, 'writeFile');

  await refreshWithEntries(cache, hanh);

  expect(writeFile).not.toHaveBeenCalled();
  expect(await listStoredNames()).toEqual(['Liam', 'Hanh']);
});

test('concurrent refreshes send one request', async () => {
  const cache = openCache();
  fetchEntries.mockResolvedValue([liam]);

  await Promise.all([cache.refreshRoster(), cache.refreshRoster()]);

  expect(fetchEntries).toHaveBeenCalledTimes(1);
});

test('an interrupted append loses only its own update', async () => {
  await refreshWithEntries(await refreshWithEntries(openCache(), liam), hanh);
  truncateFile();

  await refreshWithEntries(openCache(), amir);

  expect(await listStoredNames()).toEqual(['Liam', 'Amir']);
});

test('an update that could not be written is stored with the next one', async () => {
  const cache = await refreshWithEntries(openCache(), liam);
  device.storage.isFull = true;
  await refreshWithEntries(cache, hanh);
  device.storage.isFull = false;

  await refreshWithEntries(cache, amir);

  expect(await listStoredNames()).toEqual(['Liam', 'Hanh', 'Amir']);
});

test('the name of a deleted account is erased from the file', async () => {
  const cache = await refreshWithEntries(openCache(), liam, hanh);

  await refreshWithEntries(cache, {
    ...liam,
    status: 'cancelled',
    name: '',
    company: '',
    badgeTokenHash: '',
  });

  expect([...device.storage.entries.values()]).toEqual([expect.not.stringContaining('Liam')]);
});

test.each([
  ['a 403 deletes', new ApiError(403, { code: 'roster_expired', message: 'This event has ended.' }), []],
  ['a 503 keeps', new ApiError(503, { code: 'unavailable', message: 'Try again.' }), ['Liam']],
  [
    'a captive portal’s 403 keeps',
    new NetworkError('Response with status 403 is not from the API'),
    ['Liam'],
  ],
])('%s the roster', async (_, error, expectedNames) => {
  const cache = await refreshWithEntries(openCache(), liam);
  fetchEntries.mockRejectedValueOnce(error);

  await cache.refreshRoster();

  expect(await listStoredNames()).toEqual(expectedNames);
});

test('a closed cache writes nothing', async () => {
  const cache = openCache();
  await cache.closeCache();

  await cache.addAdmission({
    registrationId: liam.registrationId,
    sessionId: null,
    occurredAt: liam.updatedAt,
  });

  expect(device.storage.entries.size).toBe(0);
});

describe('downloadRoster', () => {
  test('removes the entries that the server no longer has', async () => {
    const cache = await refreshWithEntries(openCache(), liam, hanh);
    fetchEntries.mockResolvedValueOnce([hanh]);

    await cache.downloadRoster();

    expect(fetchEntries).toHaveBeenLastCalledWith(null);
    expect(await listStoredNames()).toEqual(['Hanh']);
  });

  test('keeps this phone’s admissions', async () => {
    const cache = await refreshWithEntries(openCache(), liam);
    const admission = {
      registrationId: liam.registrationId,
      sessionId: 'session-1',
      occurredAt: liam.updatedAt,
    };
    await cache.addAdmission(admission);
    fetchEntries.mockResolvedValueOnce([liam]);

    await cache.downloadRoster();

    expect((await openCache().loadRoster()).admissions).toEqual([admission]);
  });

  test('does not delay a refresh', async () => {
    const cache = await refreshWithEntries(openCache(), liam);
    fetchEntries.mockReturnValueOnce(new Promise(() => {}));
    void cache.downloadRoster();

    await refreshWithEntries(cache, hanh);

    expect(await listStoredNames()).toEqual(['Liam', 'Hanh']);
  });

  test('does not restore a roster that was deleted during the request', async () => {
    const cache = await refreshWithEntries(openCache(), liam);
    fetchEntries.mockResolvedValueOnce([liam]);

    await Promise.all([cache.downloadRoster(), cache.deleteRoster()]);

    expect(await listStoredNames()).toEqual([]);
  });
});
