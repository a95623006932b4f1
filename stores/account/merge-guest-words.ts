import { joinEntryTexts, type CustomEntry } from '@/shared/my-words/custom-word';
import { createMemberRecord, getListMemberId } from '@/shared/my-words/word-list';
import type { LearnerStores } from '@/stores/learner-stores';
import { listRecords } from '@/stores/persistence/record-store';

function joinEntries(account: CustomEntry, guest: CustomEntry): CustomEntry {
  return {
    headword: account.headword,
    meaning: joinEntryTexts('meaning', account, guest),
    partOfSpeech: account.partOfSpeech ?? guest.partOfSpeech,
    sentence: joinEntryTexts('sentence', account, guest),
  };
}

/** Adds the guest's words, but not its deletions. A word that both have gets both meanings. */
export function mergeGuestCustomWords(guest: LearnerStores, account: LearnerStores): void {
  const accountWords = account.collections.customWords.getState().records;
  account.myWords.saveCustomWords(
    listRecords(guest.collections.customWords)
      .filter((guestWord) => !guestWord.isDeleted)
      .map((guestWord) => {
        const accountWord = accountWords.get(guestWord.id);
        return accountWord && !accountWord.isDeleted
          ? joinEntries(accountWord, guestWord)
          : guestWord;
      }),
  );
}

/** Adds the members that the account lacks, as new changes that no earlier removal overrides. */
export function mergeGuestListMembers(guest: LearnerStores, account: LearnerStores): void {
  const accountMembers = account.collections.listMembers.getState().records;
  const timestamp = account.clock.issueTimestamp();
  account.collections.listMembers.saveRecords(
    listRecords(guest.collections.listMembers)
      .filter(
        (member) =>
          !member.isDeleted && accountMembers.get(getListMemberId(member))?.isDeleted !== false,
      )
      .map((member) => createMemberRecord(member, timestamp)),
  );
}
