import type { ProgressFields } from '@/shared/progress/word-progress';
import type { SettingsFields } from '@/shared/settings/settings';
import type { LearnerStores } from '@/stores/learner-stores';
import type { RecordStore } from '@/stores/persistence/record-store';

/** Returns the guest's values to apply. An unset mark is omitted, because it would erase the account's. */
function selectGuestFields(
  guest: ProgressFields,
  account: ProgressFields,
): Partial<ProgressFields> {
  const changes: Partial<ProgressFields> = {};
  if (guest.favorite) changes.favorite = true;
  if (guest.bookmarked) changes.bookmarked = true;
  if (guest.mastered) changes.mastered = true;
  if (guest.unlocked) changes.unlocked = true;
  if (guest.seenAt && !account.seenAt) changes.seenAt = guest.seenAt;
  if (guest.note && !account.note) changes.note = guest.note;
  if (guest.review && !account.review) changes.review = guest.review;
  return changes;
}

function mergeGuestProgress(guest: LearnerStores, account: LearnerStores): void {
  const changesByWordId = guest.progress
    .getState()
    .listProgress()
    .map((progress): [string, Partial<ProgressFields>] => [
      progress.wordId,
      selectGuestFields(progress, account.progress.getState().getProgress(progress.wordId)),
    ]);
  account.progress.changeManyWords(
    changesByWordId.filter(([, changes]) => Object.keys(changes).length > 0),
  );
}

function mergeGuestSettings(guest: LearnerStores, account: LearnerStores): void {
  const guestSettings = guest.settings.getState();
  for (const field of Object.keys(guestSettings.fieldUpdatedAt) as (keyof SettingsFields)[]) {
    if (account.settings.getState().fieldUpdatedAt[field]) continue;
    account.settings.changeSettings({ [field]: guestSettings[field] });
  }
}

function copyMissingRecords<Item extends { id: string }>(
  source: RecordStore<Item>,
  target: RecordStore<Item>,
): void {
  const { getRecord } = target.getState();
  target.saveRecords(
    source
      .getState()
      .listRecords()
      .filter((record) => !getRecord(record.id)),
  );
}

/** Applies the guest's data to `account` as new changes. `account` must have just pulled. */
export function mergeGuestData(guest: LearnerStores, account: LearnerStores): void {
  mergeGuestProgress(guest, account);
  mergeGuestSettings(guest, account);
  copyMissingRecords(guest.collections.studyDays, account.collections.studyDays);
  copyMissingRecords(guest.collections.quizSessions, account.collections.quizSessions);
}
