import { MILLISECONDS_PER_DAY, toLocalDate, type LocalDate } from '@/shared/time/local-date';
import {
  EPOCH_TIMESTAMP,
  getLaterTimestamp,
  toTimestamp,
  type Timestamp,
} from '@/shared/time/timestamp';

import type { SyncStateStore } from './persistence/sync-state-store';

/** The device clock, corrected by what the server last reported. A guest's has no correction. */
export interface ChangeClock {
  /** Returns milliseconds since the epoch. */
  getTime: () => number;
  getToday: () => LocalDate;
  /** True if the device clock is days behind the last pull, so that `getToday` is only a lower bound. */
  isDateUncertain: () => boolean;
  /** Returns a timestamp that is later than every earlier one, even if the clock was set back. */
  issueTimestamp: () => Timestamp;
  /** Makes every timestamp issued from now on later than `timestamp`. */
  advanceTo: (timestamp: Timestamp) => void;
  /** Like `advanceTo`, but also moves back. No stored change may be later than `timestamp`. */
  restartAt: (timestamp: Timestamp) => void;
}

export function createChangeClock(
  getCurrentTime: () => number,
  syncState: SyncStateStore,
): ChangeClock {
  let latestTimestamp = EPOCH_TIMESTAMP;

  function getTime(): number {
    const { serverOffsetMs, lastServerTime } = syncState.getState();
    const minTime = Date.parse(lastServerTime ?? EPOCH_TIMESTAMP);
    const deviceTime = getCurrentTime();
    const correctedTime = deviceTime + serverOffsetMs;
    if (correctedTime >= minTime) return correctedTime;

    // The clock has been set back since the last pull. If that has fixed it, the offset no longer applies.
    const isOffsetOutdated = Math.abs(deviceTime - minTime) < minTime - correctedTime;
    return isOffsetOutdated ? Math.max(deviceTime, minTime) : minTime;
  }

  return {
    getTime,
    getToday: () => toLocalDate(getTime()),
    isDateUncertain() {
      const latestReading = getCurrentTime() + Math.max(0, syncState.getState().serverOffsetMs);
      return getTime() - latestReading > MILLISECONDS_PER_DAY;
    },
    issueTimestamp() {
      latestTimestamp = toTimestamp(Math.max(getTime(), Date.parse(latestTimestamp) + 1));
      return latestTimestamp;
    },
    advanceTo(timestamp) {
      latestTimestamp = getLaterTimestamp(latestTimestamp, timestamp);
    },
    restartAt(timestamp) {
      latestTimestamp = timestamp;
    },
  };
}
