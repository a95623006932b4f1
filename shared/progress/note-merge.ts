import { changeFields } from '@/shared/sync/field-merge';
import { truncateText } from '@/shared/text/text-schema';
import { getNextTimestamp } from '@/shared/time/timestamp';

import { MAX_STORED_NOTE_LENGTH, mergeProgress, type WordProgress } from './word-progress';

/** Returns a note that contains both texts. */
export function joinNotes(first: string, second: string): string {
  if (first.includes(second)) return first;
  if (second.includes(first)) return second;
  return truncateText(`${first}\n\n${second}`, MAX_STORED_NOTE_LENGTH);
}

/** True if `stored` has a note that the author of `change` did not see when writing theirs. */
function hasNoteConflict(stored: WordProgress, change: WordProgress): boolean {
  if (change.replacedNote === undefined || stored.note === change.note) return false;
  if (change.noteEditId && change.noteEditId === stored.noteEditId) return false;
  // A note can have been changed, and then changed back to the text that `change` replaces.
  const isStoredNewer = (stored.fieldUpdatedAt.note ?? '') >= (change.fieldUpdatedAt.note ?? '');
  return stored.note !== change.replacedNote || isStoredNewer;
}

/** Merges a device's `change` into the server's copy. Notes that were written concurrently are joined. */
export function mergeProgressChange(stored: WordProgress, change: WordProgress): WordProgress {
  const merged = mergeProgress(stored, change);
  if (!hasNoteConflict(stored, change)) return merged;
  const note = joinNotes(stored.note, change.note);
  return changeFields(merged, { note, noteEditId: null }, getNextTimestamp(merged.updatedAt));
}

/** Like `mergeProgressChange`, for the device: an unsent note now replaces the text of `pulled`. */
export function rebaseProgressChange(pulled: WordProgress, change: WordProgress): WordProgress {
  const merged = mergeProgressChange(pulled, change);
  if (merged.note !== pulled.note) return { ...merged, replacedNote: pulled.note };

  // Nothing is left of the edit. With the edit's timestamp, this text would overwrite a newer one.
  const { note, noteEditId } = pulled.fieldUpdatedAt;
  return {
    ...merged,
    noteEditId: pulled.noteEditId,
    fieldUpdatedAt: { ...merged.fieldUpdatedAt, note, noteEditId },
  };
}
