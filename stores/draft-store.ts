import { createStore } from 'zustand/vanilla';

import type { DeviceDatabase } from '@/services/storage/device-database';
import { selectRecords } from '@/services/storage/record-queries';
import { buildRecordDeletion, buildUpsert } from '@/services/storage/record-statements';
import { removeUnstorableCharacters } from '@/shared/text/text-schema';

import type { ReadonlyStore } from './readonly-store';

/** With a word ID appended, the key of a question about that word. */
export const QUESTION_DRAFT_PREFIX = 'question/';

interface Draft {
  key: string;
  text: string;
}

/** Unsent text by field. It is stored on the device until sign-out, and never synced. */
export interface DraftStore extends ReadonlyStore<Record<string, string>> {
  loadDrafts: () => Promise<void>;
  /** An empty `text` deletes the stored draft. */
  setDraft: (key: string, text: string) => void;
  deleteDrafts: (keyPrefix: string) => void;
}

export function createDraftStore(database: DeviceDatabase, ownerId: string): DraftStore {
  const scope = { ownerId, collection: 'drafts' };
  const store = createStore<Record<string, string>>(() => ({}));

  function setDraft(key: string, input: string): void {
    const text = removeUnstorableCharacters(input);
    database.writeStatement(
      text === ''
        ? buildRecordDeletion(scope, [key])
        : buildUpsert(scope, [[key, { key, text }]], false),
    );
    store.setState({ [key]: text });
  }

  return {
    ...store,
    setDraft,
    async loadDrafts() {
      const { sent: drafts } = await selectRecords<Draft>(database, scope, { type: 'all' });
      store.setState(Object.fromEntries(drafts.map(({ key, text }) => [key, text])));
    },
    deleteDrafts(keyPrefix) {
      for (const key of Object.keys(store.getState()))
        if (key.startsWith(keyPrefix)) setDraft(key, '');
    },
  };
}
