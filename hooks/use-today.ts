import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { LocalDate } from '@/shared/time/local-date';

import { useLearnerStores } from './use-runtime';

const CLOCK_POLL_INTERVAL_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  const subscription = AppState.addEventListener('change', onTick);
  const timer = setInterval(onTick, CLOCK_POLL_INTERVAL_MS);
  return () => {
    subscription.remove();
    clearInterval(timer);
  };
}

/** Returns the local date. It updates after midnight and when the app returns to the foreground. */
export function useToday(): LocalDate {
  const { clock, syncState } = useLearnerStores();
  // A pull can correct the clock, and with it the date.
  useSyncExternalStore(syncState.subscribe, clock.getToday);
  return useSyncExternalStore(subscribeToClock, clock.getToday);
}
