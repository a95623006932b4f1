import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from './local-date';
import type { Timestamp } from './timestamp';

/** Formats `timestamp` in the device's time zone: `Jan 7, 2027, 9:05 PM`. */
export function formatDateTime(timestamp: Timestamp): string {
  return format(timestamp, 'MMM d, yyyy, h:mm a');
}

/** Formats `time` in the device's time zone: `9:05 PM`. */
export function formatTime(time: Timestamp | Date): string {
  return format(time, 'h:mm a');
}

/** Formats `date` with a date-fns `pattern`, by default as `Jan 7, 2027`. */
export function formatLocalDate(date: LocalDate, pattern = 'MMM d, yyyy'): string {
  return format(parseISO(date), pattern);
}
