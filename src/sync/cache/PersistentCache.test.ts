import { defineQuery } from '@/queries/queryDefinition';

import { PersistentCache } from './PersistentCache';
import { FakeDevice } from '../../../test/fakes/FakeDevice';

const programQuery = defineQuery(['program'], async () => 'fetched');
const badgeQuery = defineQuery(['badge'], async () => 'fetched');

async function openCache(device: FakeDevice, userId = 'user') {
  const cache = new PersistentCache(device, userId);
  await cache.restoreQueries();
  return cache;
}

test('a 3 MB value is restored whole under a 2 MB limit per entry', async () => {
  const device = new FakeDevice();
  // The 3-unit pattern puts a surrogate pair across at least one chunk boundary.
  const program = '🦷a'.repeat(600_000);
  await (await openCache(device)).updateQuery(programQuery, () => program);

  const { queryClient } = await openCache(device);

  expect(queryClient.getQueryData(programQuery.queryKey) === program).toBe(true);
});

test('a corrupt entry is skipped and the others are restored', async () => {
  const device = new FakeDevice();
  const cache = await openCache(device);
  await cache.updateQuery(programQuery, () => 'program');
  await cache.updateQuery(badgeQuery, () => 'badge');
  await device.storage.setItem('cuspid/v1/users/user/cache/queries/["program"]#0', '{"queryKey":["prog');

  const { queryClient } = await openCache(device);

  expect(queryClient.getQueriesData({})).toEqual([[['badge'], 'badge']]);
});

test('an entry in storage format 1 is restored', async () => {
  const device = new FakeDevice();
  await device.storage.multiSet([
    ['cuspid/v1/users/user/cache/queries/["badge"]', '1'],
    [
      'cuspid/v1/users/user/cache/queries/["badge"]#0',
      '{"queryKey":["badge"],"updatedAt":1000,"data":"stored"}',
    ],
  ]);

  const { queryClient } = await openCache(device);

  expect(queryClient.getQueryState(badgeQuery.queryKey)).toMatchObject({
    data: 'stored',
    dataUpdatedAt: 1000,
  });
});

test('the cache of another user is not restored', async () => {
  const device = new FakeDevice();
  await (await openCache(device, 'first')).updateQuery(badgeQuery, () => 'badge');

  const { queryClient } = await openCache(device, 'second');

  expect(queryClient.getQueriesData({})).toEqual([]);
});

test('updateQuery rejects when the change cannot be stored', async () => {
  const device = new FakeDevice();
  const cache = await openCache(device);
  device.storage.isFull = true;

  await expect(cache.updateQuery(badgeQuery, () => 'badge')).rejects.toThrow('disk is full');
});
