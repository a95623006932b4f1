import { parseISO } from 'date-fns/parseISO';

import { addDays, toLocalDate } from '@/shared/time/local-date';

/** A repeating notification cannot skip a day, so each day has its own. iOS keeps at most 64. */
const SCHEDULED_DAY_COUNT = 60;

/** Returns the coming instants at which the local time is `reminderTime` (`HH:mm`). */
export function listReminderTimes(
  now: number,
  reminderTime: string,
  isTodayDone: boolean,
): number[] {
  const firstDate = addDays(toLocalDate(now), isTodayDone ? 1 : 0);
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayIndex) =>
    parseISO(`${addDays(firstDate, dayIndex)}T${reminderTime}`).getTime(),
  ).filter((time) => time > now);
}
