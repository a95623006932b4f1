import { joinNotes } from './note-merge';
import type { ProgressFields } from './word-progress';

/** Returns the changes that add `source` to `target`. An unset mark is omitted, because it would erase the target's. */
export function selectAddedProgress(
  source: ProgressFields,
  target: ProgressFields,
): Partial<ProgressFields> {
  const changes: Partial<ProgressFields> = {};
  if (source.favorite) changes.favorite = true;
  if (source.bookmarked) changes.bookmarked = true;
  if (source.mastered) changes.mastered = true;
  if (source.unlocked) changes.unlocked = true;
  if (source.seenAt && !target.seenAt) changes.seenAt = source.seenAt;
  if (source.note) changes.note = joinNotes(target.note, source.note);
  if ((source.review?.lastReviewDate ?? '') > (target.review?.lastReviewDate ?? ''))
    changes.review = source.review;
  return changes;
}
