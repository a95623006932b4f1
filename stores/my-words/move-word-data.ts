import { omit } from 'es-toolkit/object/omit';
import { pickBy } from 'es-toolkit/object/pickBy';

import { ENTRY_TEXT_FIELDS, joinEntryTexts } from '@/shared/my-words/custom-word';
import { createMemberRecord, getListMemberId, MY_WORDS_LIST_ID } from '@/shared/my-words/word-list';
import { selectAddedProgress } from '@/shared/progress/added-progress';
import { joinNotes } from '@/shared/progress/note-merge';
import { EMPTY_PROGRESS_FIELDS } from '@/shared/progress/word-progress';
import { copyReview } from '@/shared/review/review';
import { compareStrings } from '@/shared/sync/compare-values';
import type { LearnerStores } from '@/stores/learner-stores';
import { listRecords } from '@/stores/persistence/record-store';

/** The IDs of a custom word before and after a change of its headword. */
export interface WordMove {
  sourceId: string;
  targetId: string;
}

/** `unlocked` never returns to false. */
const CLEARED_PROGRESS = omit(EMPTY_PROGRESS_FIELDS, ['unlocked']);

export function appendToNote({ progress }: LearnerStores, wordId: string, text: string): void {
  const { note } = progress.getState().getProgress(wordId);
  const joinedNote = joinNotes(note, text);
  if (joinedNote !== note) progress.changeProgress(wordId, { note: joinedNote });
}

function moveProgress({ progress }: LearnerStores, { sourceId, targetId }: WordMove): void {
  const { getProgress } = progress.getState();
  const source = getProgress(sourceId);
  const clearedFields = pickBy(CLEARED_PROGRESS, (value, field) => source[field] !== value);
  if (Object.keys(clearedFields).length === 0) return;
  progress.changeManyWords([
    [targetId, selectAddedProgress(source, getProgress(targetId))],
    [sourceId, clearedFields],
  ]);
}

function moveReviews(
  { collections, reviews }: LearnerStores,
  { sourceId, targetId }: WordMove,
): void {
  if (!reviews.getState().states.get(sourceId)) return;
  collections.reviews.saveRecords(
    listRecords(collections.reviews)
      .filter(({ wordId, isUndone }) => wordId === sourceId && !isUndone)
      .flatMap((review) => [copyReview(review, targetId), { ...review, isUndone: true }]),
  );
  reviews.replayLogs([sourceId, targetId]);
}

function moveListMembers(
  { collections: { lists, listMembers }, clock, myWords }: LearnerStores,
  { sourceId, targetId }: WordMove,
): void {
  const { records } = listMembers.getState();
  for (const listId of [MY_WORDS_LIST_ID, ...listRecords(lists).map(({ id }) => id)]) {
    const member = records.get(getListMemberId({ listId, wordId: sourceId }));
    if (!member || member.isDeleted) continue;
    listMembers.saveRecords([
      createMemberRecord({ ...member, wordId: targetId }, clock.issueTimestamp()),
    ]);
    myWords.removeFromList(listId, sourceId);
  }
}

/** Moves a meaning or sentence that another device wrote. If both devices changed it, the texts are joined. */
function moveEditedTexts(learner: LearnerStores, { sourceId, targetId }: WordMove): void {
  const { services, collections, myWords } = learner;
  const { records } = collections.customWords.getState();
  const source = records.get(sourceId);
  const replacement = source?.replacement;
  if (!replacement) return;
  const target = services.catalog.getWord(targetId) ? undefined : records.get(targetId);

  const editedFields = ENTRY_TEXT_FIELDS.filter((field) => source[field] !== replacement[field]);
  for (const field of editedFields) {
    if (target) {
      const isTargetEdited = target[field] !== replacement[field];
      const text = isTargetEdited ? joinEntryTexts(field, target, source) : source[field];
      myWords.changeCustomWord(targetId, { [field]: text });
    } else {
      appendToNote(learner, targetId, source[field]);
    }
  }
  if (editedFields.length > 0) myWords.replaceCustomWord(sourceId, targetId);
}

/** Leaves `move.sourceId` with no data, so a second call changes nothing. Both review logs must be loaded. */
export function moveWordData(learner: LearnerStores, move: WordMove): void {
  moveProgress(learner, move);
  moveReviews(learner, move);
  moveListMembers(learner, move);
  moveEditedTexts(learner, move);
}

/** Returns a move for each replaced word, oldest first, so that data follows a headword that changed twice. */
export function listWordMoves({ services, collections }: LearnerStores): WordMove[] {
  return listRecords(collections.customWords)
    .filter(({ id, isDeleted }) => isDeleted && !services.catalog.getWord(id))
    .sort((left, right) =>
      compareStrings(left.fieldUpdatedAt.replacement ?? '', right.fieldUpdatedAt.replacement ?? ''),
    )
    .flatMap(({ id, replacement }) =>
      replacement ? [{ sourceId: id, targetId: replacement.wordId }] : [],
    );
}
