import { countStreakDays } from './streak';

/** Parses `DD+H`: a day of March 2027 and the UTC offset in hours. */
function parseZonedDate(text: string): { date: string; utcOffsetMinutes: number } {
  return { date: `2027-03-${text.slice(0, 2)}`, utcOffsetMinutes: 60 * Number(text.slice(2)) };
}

it.each([
  ['no study', [], '10+0', 0],
  ['study until yesterday', ['08+0', '09+0'], '10+0', 2],
  ['a rest day yesterday', ['07+0', '08+0'], '10+0', 2],
  ['study until three days ago', ['06+0', '07+0'], '10+0', 0],
  ['an earlier rest day', ['07+0', '09+0', '10+0'], '10+0', 3],
  ['two missed days in a row', ['06+0', '09+0', '10+0'], '10+0', 2],
  ['missed days six days apart', ['01+0', '03+0', '04+0', '05+0', '06+0', '07+0'], '09+0', 0],
  ['missed days a week apart', ['01+0', '03+0', '04+0', '05+0', '06+0', '07+0', '08+0'], '10+0', 7],
  ['a rest day in a new streak', ['01+0', '03+0', '05+0', '07+0'], '07+0', 2],
  ['a rest day and a flight east', ['05-5', '07-5', '09+7'], '09+7', 3],
  ['two devices on one day', ['10+0', '10+0'], '10+0', 1],
  ['a flight 12 zones east that skips a date', ['07-5', '08-5', '10+7'], '10+7', 3],
  ['that flight, before studying again', ['07-5', '08-5'], '10+7', 2],
  ['a flight 12 zones west that repeats a date', ['09+7', '10+7', '10-5'], '10-5', 2],
  ['a flight west to the previous date', ['09+7', '10+7'], '09-5', 2],
  ['a day studied with the clock ahead', ['08+0', '09+0', '30+0'], '10+0', 2],
  ['a daylight saving change', ['13-5', '14-4', '15-4'], '15-4', 3],
  ['a second day missed at a daylight saving change', ['11-5', '13-5', '15-4'], '15-4', 1],
])('counts the streak for %s', (_description, studyDays, today, expectedCount) => {
  expect(countStreakDays(studyDays.map(parseZonedDate), parseZonedDate(today))).toBe(expectedCount);
});
