import { getPeriod, getWidgetWord, type WidgetName, type WidgetSnapshot } from './widget-snapshot';

const SNAPSHOT: WidgetSnapshot = {
  exam: 'GRE',
  firstPeriod: 100,
  words: ['abate', 'belie', 'candor'].map((id) => ({ id, headword: id, definition: id })),
};

function countPeriods(widgetName: WidgetName, localStart: string, localEnd: string): number {
  return (
    getPeriod(widgetName, Date.parse(localEnd)) - getPeriod(widgetName, Date.parse(localStart))
  );
}

describe('getPeriod', () => {
  test('is constant for WordOfTheDay within a local date', () => {
    expect(countPeriods('WordOfTheDay', '2027-01-10T00:00', '2027-01-10T23:59')).toBe(0);
  });

  test('is constant for Study within a local hour', () => {
    expect(countPeriods('Study', '2027-01-10T09:00', '2027-01-10T09:59')).toBe(0);
  });

  test.each(['WordOfTheDay', 'Study'] as const)('advances by one for %s at midnight', (name) => {
    expect(countPeriods(name, '2027-01-10T23:59', '2027-01-11T00:00')).toBe(1);
  });
});

describe('getWidgetWord', () => {
  test('indexes the words from firstPeriod', () => {
    expect(getWidgetWord(SNAPSHOT, 101)?.id).toBe('belie');
  });

  test('repeats the sequence after the last word', () => {
    expect(getWidgetWord(SNAPSHOT, 103)?.id).toBe('abate');
  });

  test('counts back from the last word before firstPeriod', () => {
    expect(getWidgetWord(SNAPSHOT, 99)?.id).toBe('candor');
  });

  test('returns undefined for a snapshot with no words', () => {
    expect(getWidgetWord({ ...SNAPSHOT, words: [] }, 100)).toBeUndefined();
  });
});
