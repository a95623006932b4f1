import { createMemoryStorage } from '@/dev/fakes/memory-storage';

import { createWriteQueue } from './write-queue';

beforeEach(() => jest.useFakeTimers());

it('writes a key once when it is enqueued several times before the write starts', async () => {
  const storage = createMemoryStorage();
  const setItem = jest.spyOn(storage, 'setItem');
  const queue = createWriteQueue(storage, jest.fn());

  queue.enqueueWrite('key', () => 'first');
  queue.enqueueWrite('key', () => 'second');
  await queue.flushWrites();

  expect(setItem.mock.calls).toEqual([['key', 'second']]);
});

it('writes a key again when it is enqueued during its own write', async () => {
  const storage = createMemoryStorage();
  const queue = createWriteQueue(storage, jest.fn());
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async () => {
    queue.enqueueWrite('key', () => 'second');
  });

  queue.enqueueWrite('key', () => 'first');
  await jest.advanceTimersByTimeAsync(0);

  expect(storage.values.get('key')).toBe('second');
});

it('does not write a later key while an earlier one fails', async () => {
  const storage = createMemoryStorage();
  const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk is full'));
  const queue = createWriteQueue(storage, jest.fn());

  queue.enqueueWrite('earlier', () => 'value');
  queue.enqueueWrite('later', () => 'value');

  await expect(queue.flushWrites()).rejects.toThrow('disk is full');
  expect(setItem).not.toHaveBeenCalledWith('later', 'value');
});
