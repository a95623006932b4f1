import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useLearnerStores, useServices } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';
import { updateStudyWidget, updateWordOfTheDayWidget } from '@/services/widgets/stored-snapshots';
import type { ReadonlyStore } from '@/stores/readonly-store';

/** Longer than a pause between two swipes. No widget is visible until the app leaves the foreground. */
export const WIDGET_DEBOUNCE_MS = 10_000;

/**
 * Runs `updateWidget` once, and again after each change to `source`: when the debounce ends, or
 * sooner if the app leaves the foreground. Returns a function that stops the updates.
 */
function startUpdates(
  updateWidget: () => Promise<void>,
  source?: ReadonlyStore<unknown>,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStale = false;

  function flushUpdate(): void {
    if (!isStale) return;
    isStale = false;
    updateWidget().catch((error: unknown) => {
      isStale = true;
      console.warn('The widget update failed, and the next flush retries it', error);
    });
  }

  function scheduleUpdate(): void {
    isStale = true;
    clearTimeout(timer);
    timer = setTimeout(flushUpdate, WIDGET_DEBOUNCE_MS);
  }

  const unsubscribe = source?.subscribe(scheduleUpdate);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') flushUpdate();
  });
  scheduleUpdate();

  return () => {
    clearTimeout(timer);
    unsubscribe?.();
    appStateSubscription.remove();
  };
}

/** Keeps the home screen widgets consistent with the current learner's exam and marks. */
export function useWidgetUpdates(): void {
  const services = useServices();
  const { progress } = useLearnerStores();
  const [exam] = useSetting('selectedExam');

  useEffect(() => startUpdates(() => updateWordOfTheDayWidget(services, exam)), [services, exam]);
  useEffect(
    () => startUpdates(() => updateStudyWidget(services, exam, progress.getState()), progress),
    [services, exam, progress],
  );
}
