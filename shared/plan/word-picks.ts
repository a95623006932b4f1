import type { Catalog } from '@/shared/catalog/catalog';
import type { Word } from '@/shared/catalog/word-schema';
import { isListStudiedFirst } from '@/shared/my-words/word-list';
import type { ProgressView } from '@/shared/progress/progress-view';
import type { WordProgress } from '@/shared/progress/word-progress';
import type { ReviewState } from '@/shared/review/review-state';
import { toLocalDate } from '@/shared/time/local-date';
import { getLaterTimestamp, type Timestamp } from '@/shared/time/timestamp';

export interface PickContext {
  catalog: Catalog;
  progressView: ProgressView;
}

export interface WordPick {
  word: Word;
  /** Words that were picked together, such as a list, share this. */
  pickedAt: Timestamp;
}

/** Returns the members of "My words" and of the lists that are studied first. */
export function listMemberPicks(catalog: Catalog): WordPick[] {
  return catalog
    .listWordLists()
    .filter(isListStudiedFirst)
    .flatMap(({ studiedFirstSince, entries }) =>
      entries.map(({ word, addedAt }) => ({
        word,
        pickedAt: getLaterTimestamp(addedAt, studiedFirstSince ?? ''),
      })),
    );
}

/** A state from version 1.0 has only the date of its last review. */
function isAfterReview(timestamp: Timestamp, review: ReviewState): boolean {
  if (review.lastReviewedAt) return timestamp > review.lastReviewedAt;
  return toLocalDate(Date.parse(timestamp)) > review.lastReviewDate;
}

/** A tap writes `mark` alone. An undo, an import and the guest merge write it together with `seenAt`. */
function getTappedAt(
  { fieldUpdatedAt }: WordProgress,
  mark: 'bookmarked' | 'mastered',
): Timestamp | undefined {
  return fieldUpdatedAt[mark] === fieldUpdatedAt.seenAt ? undefined : fieldUpdatedAt[mark];
}

/**
 * Returns, by word ID, when the learner asked for a word again: by bookmarking, listing or
 * unmastering it after its last review or, if it has none, after marking it as mastered.
 * The next review ends the request.
 */
export function findReviewRequests({ catalog, progressView }: PickContext): Map<string, Timestamp> {
  const requests = new Map<string, Timestamp>();
  const masteredAtByWordId = new Map<string, Timestamp | undefined>();

  function addRequest(wordId: string, pickedAt: Timestamp | undefined): void {
    if (!pickedAt) return;
    const review = progressView.getReviewState(wordId);
    const masteredAt = masteredAtByWordId.get(wordId);
    const isPending = review
      ? isAfterReview(pickedAt, review)
      : masteredAt && pickedAt > masteredAt;
    if (isPending) requests.set(wordId, getLaterTimestamp(pickedAt, requests.get(wordId) ?? ''));
  }

  for (const progress of progressView.listProgress()) {
    const { wordId, fieldUpdatedAt } = progress;
    const isReset = (fieldUpdatedAt.mastered ?? '') <= (progressView.masteredResetAt ?? '');
    if (progress.mastered) masteredAtByWordId.set(wordId, fieldUpdatedAt.mastered);
    else if (!isReset) addRequest(wordId, getTappedAt(progress, 'mastered'));
    if (progress.bookmarked) addRequest(wordId, getTappedAt(progress, 'bookmarked'));
  }
  for (const { word, pickedAt } of listMemberPicks(catalog)) addRequest(word.id, pickedAt);
  return requests;
}
