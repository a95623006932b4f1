import { debounce } from 'es-toolkit/function/debounce';
import { AppState } from 'react-native';

import type { Logger } from '@/services/logging/logger';
import type { ReadonlyStore } from '@/stores/readonly-store';

/** Longer than a pause between two swipes. Widgets and reminders show only outside the app. */
export const UPDATE_DEBOUNCE_MS = 10_000;

/**
 * Runs `runUpdate` once, and again after each change to one of `sources`: when the debounce ends, or
 * sooner if the app leaves the foreground. Returns a function that stops the updates.
 */
export function startDeferredUpdates(
  logger: Logger,
  runUpdate: () => Promise<void>,
  sources: ReadonlyStore<unknown>[] = [],
): () => void {
  const debouncedFlush = debounce(flushUpdate, UPDATE_DEBOUNCE_MS);
  let isStale = false;

  function flushUpdate(): void {
    if (!isStale) return;
    isStale = false;
    runUpdate().catch((error: unknown) => {
      isStale = true;
      logger.logError('A deferred update failed, and the next flush retries it', error);
    });
  }

  function scheduleUpdate(): void {
    isStale = true;
    debouncedFlush();
  }

  const unsubscribers = sources.map((source) => source.subscribe(scheduleUpdate));
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') flushUpdate();
  });
  scheduleUpdate();

  return () => {
    debouncedFlush.cancel();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    appStateSubscription.remove();
  };
}
