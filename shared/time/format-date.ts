import { format } from 'date-fns/format';

import type { Timestamp } from './timestamp';

/** Formats `timestamp` in the device's time zone: `Jan 7, 2027, 9:05 PM`. */
export function formatDateTime(timestamp: Timestamp): string {
  return format(timestamp, 'MMM d, yyyy, h:mm a');
}

/** Formats `time` in the device's time zone: `9:05 PM`. */
export function formatTime(time: Timestamp | Date): string {
  return format(time, 'h:mm a');
}
