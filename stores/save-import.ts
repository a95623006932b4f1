import { buildImportChanges, type ImportSettings } from '@/shared/import-export/import-changes';
import type { ImportPreview } from '@/shared/import-export/import-preview';
import { findListByName } from '@/shared/my-words/word-list';

import type { LearnerStores } from './learner-stores';

/** Stores an import in one transaction, and returns its lists' IDs. A list with the same name is extended. */
export function saveImport(
  { database, clock, words, myWords, progress }: LearnerStores,
  preview: ImportPreview,
  settings: ImportSettings,
): string[] {
  const timestamp = clock.issueTimestamp();
  const learnerState = { ...progress.getState(), getWord: words.getState().getWord };
  const changes = buildImportChanges(preview, settings, learnerState, timestamp);
  const existingLists = words.getState().listWordLists();

  return database.runTransaction(() => {
    const listIds = changes.lists.map(({ name, isStudiedFirst, wordIds }) => {
      const existingList = findListByName(existingLists, name);
      const listId = existingList?.id ?? myWords.createList({ name, isStudiedFirst });
      myWords.addToList(listId, wordIds);
      return listId;
    });
    // Each change of a list rebuilds `words` from every custom word, so the new words follow the lists.
    myWords.saveCustomWords(changes.customEntries);
    progress.changeManyWords(changes.progressChanges, timestamp);
    return listIds;
  });
}
