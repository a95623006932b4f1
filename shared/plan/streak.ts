import { addDays, countDaysBetween, isFutureDate, type LocalDate } from '@/shared/time/local-date';

import type { StudyDay } from './study-day';

/** More than any daylight saving change. */
const MIN_TRAVEL_OFFSET_MINUTES = 120;
const MIN_DAYS_BETWEEN_RESTS = 7;

type ZonedDate = Pick<StudyDay, 'date' | 'utcOffsetMinutes'>;

/** A flight east can skip a local date within 24 hours, so that date is not missed. */
function countMissedDays(earlier: ZonedDate, later: ZonedDate): number {
  const hasTravelledEast =
    later.utcOffsetMinutes - earlier.utcOffsetMinutes >= MIN_TRAVEL_OFFSET_MINUTES;
  return Math.max(0, countDaysBetween(earlier.date, later.date) - (hasTravelledEast ? 2 : 1));
}

/** Counts the study dates of the current streak. One missed day in any seven is a rest day, and keeps it. */
export function countStreakDays(studyDays: ZonedDate[], today: ZonedDate): number {
  const oldestFirst = studyDays
    .filter((day) => !isFutureDate(day.date, today.date))
    .sort(
      (left, right) =>
        countDaysBetween(right.date, left.date) || right.utcOffsetMinutes - left.utcOffsetMinutes,
    );
  const streakDates = new Set<LocalDate>();
  let nextRestDate: LocalDate = '';
  for (const [index, day] of oldestFirst.entries()) {
    streakDates.add(day.date);
    const missedDayCount = countMissedDays(day, oldestFirst[index + 1] ?? today);
    if (missedDayCount === 0) continue;

    const missedDate = addDays(day.date, 1);
    if (missedDayCount === 1 && missedDate >= nextRestDate) {
      nextRestDate = addDays(missedDate, MIN_DAYS_BETWEEN_RESTS);
    } else {
      streakDates.clear();
      nextRestDate = '';
    }
  }
  return streakDates.size;
}
