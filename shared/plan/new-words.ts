import { groupBy } from 'es-toolkit/array/groupBy';

import type { Word } from '@/shared/catalog/word-schema';
import { isListStudiedFirst } from '@/shared/my-words/word-list';
import type { ProgressView } from '@/shared/progress/progress-view';
import { compareStrings } from '@/shared/sync/compare-values';
import { getLaterTimestamp, type Timestamp } from '@/shared/time/timestamp';

import type { PlanContext } from './plan-context';

type PickContext = Pick<PlanContext, 'catalog' | 'progressView'>;

interface WordPick {
  word: Word;
  /** Words that were picked together, such as a list, share this. */
  pickedAt: Timestamp;
}

/** True if the plan has yet to bring up `word`. */
export function isUnstarted(word: Word, progressView: ProgressView): boolean {
  return (
    !progressView.getReviewState(word.id) &&
    !progressView.getProgress(word.id).mastered &&
    !progressView.isLocked(word)
  );
}

function listPicks({ catalog, progressView }: PickContext): WordPick[] {
  const picks: WordPick[] = [];
  for (const { wordId, bookmarked, fieldUpdatedAt } of progressView.listProgress()) {
    const word = bookmarked && catalog.getWord(wordId);
    if (word) picks.push({ word, pickedAt: fieldUpdatedAt.bookmarked ?? '' });
  }
  for (const { studiedFirstSince, entries } of catalog.listWordLists().filter(isListStudiedFirst)) {
    for (const { word, addedAt } of entries)
      picks.push({ word, pickedAt: getLaterTimestamp(addedAt, studiedFirstSince ?? '') });
  }
  return picks;
}

/**
 * Returns the unstarted words that the learner has asked for: bookmarks, "My words" and the lists that
 * are studied first. Single words precede those picked together, and newer picks precede older ones.
 */
export function listPickedWords(context: PickContext): Word[] {
  const words = Object.entries(groupBy(listPicks(context), (pick) => pick.pickedAt))
    .sort(
      ([leftTime, left], [rightTime, right]) =>
        Number(left.length > 1) - Number(right.length > 1) || compareStrings(rightTime, leftTime),
    )
    .flatMap(([, picks]) => picks.map((pick) => pick.word));
  return [...new Set(words)].filter((word) => isUnstarted(word, context.progressView));
}

/** Returns the next `count` unstarted words: the picked ones, then the exam's study order. */
export function selectNewWords(context: PlanContext, count: number): Word[] {
  const { catalog, progressView, settings } = context;
  const newWords = new Set(listPickedWords(context).slice(0, Math.max(0, count)));
  for (const word of catalog.listStudyOrder(settings.selectedExam)) {
    if (newWords.size >= count) break;
    if (isUnstarted(word, progressView)) newWords.add(word);
  }
  return [...newWords];
}
