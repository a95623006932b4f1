import { groupBy } from 'es-toolkit/array/groupBy';
import { once } from 'es-toolkit/function/once';

import type { Word } from '@/shared/catalog/word-schema';
import type { ProgressView } from '@/shared/progress/progress-view';
import { compareStrings } from '@/shared/sync/compare-values';

import type { PlanContext } from './plan-context';
import { findReviewRequests, listMemberPicks, type PickContext, type WordPick } from './word-picks';

/** True for an unlocked word that has no review. */
export function isUnreviewed(word: Word, progressView: ProgressView): boolean {
  return !progressView.getReviewState(word.id) && !progressView.isLocked(word);
}

/** True if the plan has yet to bring up `word`. */
export function isUnstarted(word: Word, progressView: ProgressView): boolean {
  return isUnreviewed(word, progressView) && !progressView.getProgress(word.id).mastered;
}

function listPicks({ catalog, progressView }: PickContext): WordPick[] {
  const picks: WordPick[] = [];
  for (const { wordId, bookmarked, fieldUpdatedAt } of progressView.listProgress()) {
    const word = bookmarked && catalog.getWord(wordId);
    if (word) picks.push({ word, pickedAt: fieldUpdatedAt.bookmarked ?? '' });
  }
  return picks.concat(listMemberPicks(catalog));
}

/**
 * Returns the unreviewed words that the learner has asked for: bookmarks, "My words" and the lists that
 * are studied first, unless mastered since. Single words precede those picked together, and newer picks
 * precede older ones.
 */
export function listPickedWords(context: PickContext): Word[] {
  const { progressView } = context;
  const getRequests = once(() => findReviewRequests(context));
  const isPending = (word: Word): boolean =>
    isUnreviewed(word, progressView) &&
    (!progressView.getProgress(word.id).mastered || getRequests().has(word.id));
  const words = Object.entries(groupBy(listPicks(context), (pick) => pick.pickedAt))
    .sort(
      ([leftTime, left], [rightTime, right]) =>
        Number(left.length > 1) - Number(right.length > 1) || compareStrings(rightTime, leftTime),
    )
    .flatMap(([, picks]) => picks.map((pick) => pick.word));
  return [...new Set(words)].filter(isPending);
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
