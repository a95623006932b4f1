import { formatISO } from 'date-fns/formatISO';

/** A calendar date as `YYYY-MM-DD`, with no time zone. Such strings compare chronologically. */
export type LocalDate = string;

export const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the date of `time` in the device's time zone. */
export function toLocalDate(time: number): LocalDate {
  return formatISO(time, { representation: 'date' });
}

/** Returns how far the device's time zone is ahead of UTC at `time`. */
export function getUtcOffsetMinutes(time: number): number {
  // A unary minus would return -0 in UTC.
  return 0 - new Date(time).getTimezoneOffset();
}

/** Returns the number of days from 1970-01-01 to `date`. Daylight saving time has no effect. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function toUtcDate(time: number): LocalDate {
  return new Date(time).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toUtcDate((toDayNumber(date) + dayCount) * MILLISECONDS_PER_DAY);
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** True if only a wrong clock can have recorded `date`. A flight west explains a lead of one day. */
export function isFutureDate(date: LocalDate, today: LocalDate): boolean {
  return date > today && countDaysBetween(today, date) > 1;
}
