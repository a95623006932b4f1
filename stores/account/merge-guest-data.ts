import { dequal } from 'dequal/lite';
import { difference } from 'es-toolkit/array/difference';
import { pick } from 'es-toolkit/object/pick';

import { hasRecords } from '@/services/storage/record-queries';
import { buildOwnerDeletion } from '@/services/storage/record-statements';
import { getPlanSettings, hasChosenPlan, PLAN_FIELDS } from '@/shared/plan/plan-settings';
import { selectAddedProgress } from '@/shared/progress/added-progress';
import { mergeQuestionResults } from '@/shared/questions/question-result';
import { backdateReviews } from '@/shared/review/backdate-reviews';
import { isReviewActive } from '@/shared/review/review';
import type { SettingsFields } from '@/shared/settings/settings';
import { PUSHED_COLLECTIONS, type AnyCollection } from '@/shared/sync/collections';
import { GUEST_OWNER_ID, loadLearnerStores, type LearnerStores } from '@/stores/learner-stores';
import { listRecords } from '@/stores/persistence/record-store';
import { getRecordStore, getSingleton } from '@/stores/persistence/synced-collections';
import type { ProgressChanges } from '@/stores/progress/progress-store';

import { throwIfSessionEnded, type AccountContext } from './account-context';
import { mergeGuestCustomWords, mergeGuestListMembers } from './merge-guest-words';

type Merger = (guest: LearnerStores, account: LearnerStores, collection: AnyCollection) => void;

const mergeGuestProgress: Merger = (guest, account) => {
  const changesByWordId = guest.progress
    .getState()
    .listProgress()
    .map((progress): [string, ProgressChanges] => [
      progress.wordId,
      selectAddedProgress(progress, account.progress.getState().getProgress(progress.wordId)),
    ]);
  account.progress.changeManyWords(
    changesByWordId.filter(([, changes]) => Object.keys(changes).length > 0),
  );
};

const mergeGuestReviews: Merger = (guest, account) => {
  const guestResetAt = getSingleton(guest.collections.resets)?.review;
  const mergedAt = account.clock.issueTimestamp();
  const reviews = listRecords(guest.collections.reviews)
    .filter((review) => isReviewActive(review, guestResetAt))
    .map((review) => ({ ...review, mergedAt }));
  account.collections.reviews.saveRecords(backdateReviews(reviews, mergedAt));
};

const mergeGuestResults: Merger = (guest, account) => {
  account.collections.questionResults.saveRecords(
    listRecords(guest.collections.questionResults).map((result) =>
      mergeQuestionResults(account.questionResults.getResult(result.questionId) ?? result, result),
    ),
  );
};

/** Suits a collection with random IDs, where the account cannot have the same record. */
const copyRecords: Merger = (guest, account, { name }) => {
  getRecordStore(account.collections, name).saveRecords(
    listRecords(getRecordStore(guest.collections, name)),
  );
};

const CUSTOM_MERGERS: Partial<Record<AnyCollection['name'], Merger>> = {
  progress: mergeGuestProgress,
  reviews: mergeGuestReviews,
  customWords: mergeGuestCustomWords,
  listMembers: mergeGuestListMembers,
  questionResults: mergeGuestResults,
};

/** Studying on the default plan accepts it. */
function hasPlan({ settings, studyDays }: LearnerStores): boolean {
  return hasChosenPlan(settings.getState()) || studyDays.getState().listStudyDays().length > 0;
}

function mergeGuestPlan(guest: LearnerStores, account: LearnerStores): void {
  if (!hasPlan(guest)) return;
  const guestPlan = getPlanSettings(guest.settings.getState());
  if (!hasPlan(account)) account.settings.changeSettings(guestPlan);
  else if (!dequal(guestPlan, getPlanSettings(account.settings.getState())))
    account.planConflict.updateValue({ guestPlan });
}

/** The guest's other settings fill the fields that the account has never set. */
function mergeGuestSettings(guest: LearnerStores, account: LearnerStores): void {
  const listSetFields = ({ settings }: LearnerStores): (keyof SettingsFields)[] =>
    Object.keys(settings.getState().fieldUpdatedAt) as (keyof SettingsFields)[];
  const fields = difference(listSetFields(guest), [...listSetFields(account), ...PLAN_FIELDS]);
  if (fields.length > 0) account.settings.changeSettings(pick(guest.settings.getState(), fields));
}

function mergeGuestDrafts(guest: LearnerStores, { drafts }: LearnerStores): void {
  for (const [key, text] of Object.entries(guest.drafts.getState()))
    if (!drafts.getState()[key]) drafts.setDraft(key, text);
}

/**
 * Moves the guest's data into the account, which must have just pulled. One transaction adds it as new
 * changes and deletes the guest's. Rejects until that is stored, so that no repeatable merge is pushed.
 */
export async function mergeGuestData(context: AccountContext): Promise<void> {
  const { services, database, learner: account } = context;
  if (!(await hasRecords(database, GUEST_OWNER_ID))) return;
  // This stores an earlier merge that a full disk has delayed, after which the guest is empty.
  await database.flushWrites();

  const guest = await loadLearnerStores(services, database, GUEST_OWNER_ID);
  guest.queryCache.stopPersisting();
  for (const { name } of PUSHED_COLLECTIONS)
    await guest.collections[name].loadRecords({ type: 'all' });
  const reviewStates = guest.progress.getState().listReviewStates();
  const reviewedWordIds = reviewStates.map((state) => state.wordId);
  await account.reviews.loadLogs(reviewedWordIds);
  await account.questionResults.loadResults();

  throwIfSessionEnded(context);
  database.runTransaction(() => {
    mergeGuestPlan(guest, account);
    mergeGuestSettings(guest, account);
    mergeGuestDrafts(guest, account);
    for (const collection of PUSHED_COLLECTIONS)
      (CUSTOM_MERGERS[collection.name] ?? copyRecords)(guest, account, collection);
    account.reviews.replayLogs(reviewedWordIds);
    const guestDeck = guest.flashcards.getState();
    if (guestDeck.cardIndex > 0) account.flashcards.copyDeck(guestDeck);
    database.writeStatement(buildOwnerDeletion(GUEST_OWNER_ID));
  });
  await database.flushWrites();
}
