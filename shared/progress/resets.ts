import { createFieldTimestampsSchema, type FieldTimestamps } from '@/shared/sync/field-merge';

import { EMPTY_PROGRESS_FIELDS, type WordProgress } from './word-progress';

const RESET_FIELDS = ['favorite', 'bookmarked', 'mastered', 'seenAt', 'review'] as const;
export type ResetField = (typeof RESET_FIELDS)[number];

/** For each field, the time up to which its values are cleared on every word. */
export type Resets = FieldTimestamps<ResetField>;

export const resetsSchema = createFieldTimestampsSchema(RESET_FIELDS);

export function mergeResets(left: Resets, right: Resets): Resets {
  const merged = { ...left };
  for (const field of RESET_FIELDS) {
    if ((right[field] ?? '') > (left[field] ?? '')) merged[field] = right[field];
  }
  return merged;
}

/** Clears each value set at or before its field's reset. Returns `progress` itself if there is none. */
export function applyResets(progress: WordProgress, resets: Resets): WordProgress {
  let result = progress;
  let field: ResetField;
  for (field in resets) {
    const resetAt = resets[field];
    if (resetAt && progress[field] && (progress.fieldUpdatedAt[field] ?? '') <= resetAt) {
      result = { ...result, [field]: EMPTY_PROGRESS_FIELDS[field] };
    }
  }
  return result;
}
