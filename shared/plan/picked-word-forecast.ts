import type { Word } from '@/shared/catalog/word-schema';
import { isListStudiedFirst, type WordList } from '@/shared/my-words/word-list';
import { addDays, type LocalDate } from '@/shared/time/local-date';

import { estimateDaysToStart, FIRST_DAY_ANSWERS_PER_WORD } from './coverage';
import { estimateBacklogDays, estimateSpareMs, type PlanOverview } from './plan-overview';
import { DAILY_PICKED_WORD_COUNT } from './select-exercise';

/** When the plan starts the first and the last unstarted word of a list. */
export interface PickedWordForecast {
  /** `undefined` for the bookmarked words that are in no such list. */
  list: WordList | undefined;
  wordCount: number;
  startDate: LocalDate;
  endDate: LocalDate;
}

/** Estimates the date on which the plan starts `overview.pickedWords[index]`. */
function estimateStartDate(overview: PlanOverview, index: number): LocalDate {
  const { pace, startedWords, usedMs, today } = overview;
  const spareAnswerCount = estimateSpareMs(overview) / pace.answerMs;
  const todayCount = Math.max(
    usedMs === 0 ? DAILY_PICKED_WORD_COUNT : 0,
    Math.floor(spareAnswerCount / FIRST_DAY_ANSWERS_PER_WORD),
  );
  const laterCount = index + 1 - todayCount;
  if (laterCount <= 0) return today;

  const paceDayCount =
    estimateBacklogDays(overview) +
    estimateDaysToStart(pace, startedWords.length + todayCount, laterCount);
  return addDays(today, Math.ceil(Math.min(paceDayCount, laterCount / DAILY_PICKED_WORD_COUNT)));
}

/** Covers "My words", each list that is studied first, and the other bookmarks. */
export function forecastPickedWords(overview: PlanOverview): PickedWordForecast[] {
  const { catalog, pickedWords } = overview;

  function forecastWords(list: WordList | undefined, words: Set<Word>): PickedWordForecast[] {
    const indexes = pickedWords.flatMap((word, index) => (words.has(word) ? index : []));
    const [firstIndex] = indexes;
    if (firstIndex === undefined) return [];
    const startDate = estimateStartDate(overview, firstIndex);
    const endDate = estimateStartDate(overview, indexes.at(-1) ?? firstIndex);
    return [{ list, wordCount: indexes.length, startDate, endDate }];
  }

  const forecasts: PickedWordForecast[] = [];
  const unlistedWords = new Set(pickedWords);
  for (const list of catalog.listWordLists().filter(isListStudiedFirst)) {
    const words = new Set(list.entries.map(({ word }) => word));
    words.forEach((word) => unlistedWords.delete(word));
    forecasts.push(...forecastWords(list, words));
  }
  return [...forecasts, ...forecastWords(undefined, unlistedWords)];
}
