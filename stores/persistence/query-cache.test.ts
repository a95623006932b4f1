import { createTestDevice } from '@/e2e/support/test-device';

import { getQueryCacheKey, loadQueryCache, QUERY_KEYS } from './query-cache';

jest.useFakeTimers();

it('stores a changed query', async () => {
  const device = createTestDevice();
  const { queryClient } = await loadQueryCache(device, 'owner');

  queryClient.setQueryData(QUERY_KEYS.entitlements, ['ad_free']);
  await jest.runAllTimersAsync();

  expect(await device.storage.getItem(getQueryCacheKey('owner'))).toContain('ad_free');
});

it('drops a write that is pending at stopPersisting', async () => {
  const device = createTestDevice();
  const { queryClient, stopPersisting } = await loadQueryCache(device, 'owner');

  queryClient.setQueryData(QUERY_KEYS.entitlements, ['ad_free']);
  stopPersisting();
  await jest.runAllTimersAsync();

  expect(await device.storage.getAllKeys()).toEqual([]);
});
