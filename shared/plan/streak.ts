import { countDaysBetween, isFutureDate } from '@/shared/time/local-date';

import type { StudyDay } from './study-day';

/** More than any daylight saving change. */
const MIN_TRAVEL_OFFSET_MINUTES = 120;

type ZonedDate = Pick<StudyDay, 'date' | 'utcOffsetMinutes'>;

/** A flight east can skip a local date within 24 hours, so that gap does not end a streak. */
function areConsecutive(earlier: ZonedDate, later: ZonedDate): boolean {
  const hasTravelledEast =
    later.utcOffsetMinutes - earlier.utcOffsetMinutes >= MIN_TRAVEL_OFFSET_MINUTES;
  return countDaysBetween(earlier.date, later.date) <= (hasTravelledEast ? 2 : 1);
}

/** Counts the consecutive dates with study, up to today or yesterday. */
export function countStreakDays(studyDays: ZonedDate[], today: ZonedDate): number {
  const newestFirst = studyDays
    .filter((day) => !isFutureDate(day.date, today.date))
    .sort(
      (left, right) =>
        countDaysBetween(left.date, right.date) || left.utcOffsetMinutes - right.utcOffsetMinutes,
    );
  const streakDates = new Set<string>();
  let laterDay = today;
  for (const day of newestFirst) {
    if (!areConsecutive(day, laterDay)) break;
    streakDates.add(day.date);
    laterDay = day;
  }
  return streakDates.size;
}
