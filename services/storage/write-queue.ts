import type { KeyValueStorage } from './key-value-storage';

export const WRITE_RETRY_DELAY_MS = 5000;

/** Returns the text to store, or `null` to remove the key. */
type Serializer = () => string | null;

/** Writes one key at a time, in the order of enqueueing, and retries a failed write. */
export interface WriteQueue {
  /** Replaces a pending write to `key`. `serialize` runs when the write starts. */
  enqueueWrite: (key: string, serialize: Serializer) => void;
  listPendingKeys: () => string[];
  /** Resolves when no write is pending. Rejects if a write fails; that write stays pending. */
  flushWrites: () => Promise<void>;
}

export function createWriteQueue(
  storage: KeyValueStorage,
  onWriteStatusChange: (hasWriteFailure: boolean) => void,
): WriteQueue {
  const pendingWrites = new Map<string, Serializer>();
  let lastFlush: Promise<void> = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeKey(key: string): Promise<void> {
    const serialize = pendingWrites.get(key);
    const text = serialize?.() ?? null;
    await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
    const wasReplacedDuringWrite = pendingWrites.get(key) !== serialize;
    if (wasReplacedDuringWrite) await writeKey(key);
    else pendingWrites.delete(key);
  }

  async function writePendingKeys(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      // The iterator also visits the keys that are enqueued while it runs.
      for (const key of pendingWrites.keys()) await writeKey(key);
      onWriteStatusChange(false);
    } catch (error) {
      onWriteStatusChange(true);
      retryTimer = setTimeout(flushInBackground, WRITE_RETRY_DELAY_MS);
      throw error;
    }
  }

  function flushWrites(): Promise<void> {
    lastFlush = lastFlush.then(writePendingKeys, writePendingKeys);
    return lastFlush;
  }

  function flushInBackground(): void {
    // writePendingKeys has already reported the failure and scheduled the retry.
    flushWrites().catch(() => undefined);
  }

  return {
    enqueueWrite(key, serialize) {
      if (pendingWrites.size === 0) flushInBackground();
      pendingWrites.set(key, serialize);
    },
    listPendingKeys: () => [...pendingWrites.keys()],
    flushWrites,
  };
}
