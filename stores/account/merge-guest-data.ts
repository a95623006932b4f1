import type { ProgressFields } from '@/shared/progress/word-progress';
import type { SettingsFields } from '@/shared/settings/settings';
import type { LearnerStores } from '@/stores/learner-stores';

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
  return changes;
}

function mergeGuestProgress(guest: LearnerStores, account: LearnerStores): void {
  const changesByWordId = guest.collections.progress
    .getState()
    .listRecords()
    .map(({ wordId }): [string, Partial<ProgressFields>] => [
      wordId,
      selectGuestFields(
        guest.progress.getState().getProgress(wordId),
        account.progress.getState().getProgress(wordId),
      ),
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

/** Applies the guest's data to `account` as new changes. `account` must have just pulled. */
export function mergeGuestData(guest: LearnerStores, account: LearnerStores): void {
  mergeGuestProgress(guest, account);
  mergeGuestSettings(guest, account);
}
