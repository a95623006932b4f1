import {
  EPOCH_TIMESTAMP,
  getLaterTimestamp,
  toTimestamp,
  type Timestamp,
} from '@/shared/time/timestamp';

import type { SyncStateStore } from './persistence/sync-state-store';

/** Issues strictly increasing timestamps on the server's clock, even if the device clock is wrong. */
export interface ChangeClock {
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
  let latestTimestamp = syncState.getState().lastServerTime ?? EPOCH_TIMESTAMP;
  return {
    issueTimestamp() {
      const serverTime = getCurrentTime() + syncState.getState().serverOffsetMs;
      latestTimestamp = toTimestamp(Math.max(serverTime, Date.parse(latestTimestamp) + 1));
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
