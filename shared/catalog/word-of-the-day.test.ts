import { MILLISECONDS_PER_DAY, toLocalDate } from '@/shared/time/local-date';

import { bundledCatalog } from './bundled-catalog';
import { EXAM_CODES } from './exams';
import { getWordOfTheDay } from './word-of-the-day';

const LEAP_YEAR_DATES = Array.from({ length: 366 }, (_, dayIndex) =>
  toLocalDate(new Date(2028, 0, 1, 12).getTime() + dayIndex * MILLISECONDS_PER_DAY),
);

describe.each([...EXAM_CODES, null])('getWordOfTheDay for exam %s', (exam) => {
  const words = LEAP_YEAR_DATES.map((date) => getWordOfTheDay(bundledCatalog, exam, date));

  it('does not repeat within a year', () => {
    expect(new Set(words).size).toBe(366);
  });

  it('returns only core words', () => {
    expect(words.filter((word) => word?.isBonus !== false)).toEqual([]);
  });
});
