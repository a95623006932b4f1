import type { Word } from '@/shared/catalog/word-schema';

import type { PlanContext } from './plan-context';

/** Yields candidates in teaching order. A word can be yielded more than once. */
function* iterateCandidates({ catalog, view, settings }: PlanContext): Generator<Word> {
  const studyOrder = catalog.listStudyOrder(settings.selectedExam);
  const likelyKnownIds = new Set(catalog.frequencyBands.slice(0, settings.knownBandCount).flat());

  for (const { wordId, bookmarked } of view.listProgress()) {
    const word = bookmarked && catalog.getWord(wordId);
    if (word) yield word;
  }
  for (const word of studyOrder) {
    if (!likelyKnownIds.has(word.id)) yield word;
  }
  yield* studyOrder;
}

/** Returns up to `count` unstarted words: bookmarked ones, then the study order, likely known ones last. */
export function selectNewWords(context: PlanContext, count: number): Word[] {
  const { view } = context;
  const newWords = new Set<Word>();
  if (count <= 0) return [];
  for (const word of iterateCandidates(context)) {
    const isStarted = view.getReviewState(word.id) !== null || view.getProgress(word.id).mastered;
    if (!isStarted && !view.isLocked(word)) newWords.add(word);
    if (newWords.size === count) break;
  }
  return [...newWords];
}
