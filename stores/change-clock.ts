import {
  EPOCH_TIMESTAMP,
  getLaterTimestamp,
  toTimestamp,
  type Timestamp,
} from '@/shared/time/timestamp';

/** Issues strictly increasing timestamps, even if the device clock moves back. */
export interface ChangeClock {
  issueTimestamp: () => Timestamp;
  /** Makes every timestamp issued from now on later than `timestamp`. */
  advanceTo: (timestamp: Timestamp) => void;
}

export function createChangeClock(getCurrentTime: () => number): ChangeClock {
  let latestTimestamp = EPOCH_TIMESTAMP;
  return {
    issueTimestamp() {
      latestTimestamp = toTimestamp(Math.max(getCurrentTime(), Date.parse(latestTimestamp) + 1));
      return latestTimestamp;
    },
    advanceTo(timestamp) {
      latestTimestamp = getLaterTimestamp(latestTimestamp, timestamp);
    },
  };
}
