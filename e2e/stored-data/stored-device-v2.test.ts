import { omit } from 'es-toolkit/object/omit';

import { requireAccount } from '@/e2e/support/account-data';
import {
  createV2Device,
  expectSameRecords,
  readV2Records,
  V2_SESSION,
  V2_SYNCED_COLLECTIONS,
  V2_SYNCED_SINGLETONS,
} from '@/e2e/support/v2-device';
import { readPendingRevocations } from '@/services/auth/session-storage';
import { loadAppRuntime, type AppRuntime } from '@/stores/app-runtime';
import type { LearnerStores } from '@/stores/learner-stores';
import { listRecords, listUnsentRecords } from '@/stores/persistence/record-store';
import { getRecordStore } from '@/stores/persistence/synced-collections';

let runtime: AppRuntime;
let learner: LearnerStores;

async function readV2Value(collection: string): Promise<Record<string, unknown>> {
  const [value] = await readV2Records(collection);
  return { ...value };
}

describe('a signed-in device of release 2.0.0', () => {
  beforeAll(async () => {
    runtime = await loadAppRuntime(await createV2Device());
    learner = runtime.session.getState().learner;
  });

  it('is still signed in', () => {
    expect(requireAccount(runtime).session).toEqual(V2_SESSION);
  });

  it('still has its ended session to revoke', async () => {
    expect(await readPendingRevocations(runtime.services.secureStorage)).toEqual([
      'ended-session-refresh-token',
    ]);
  });

  it.each([...V2_SYNCED_COLLECTIONS, ...V2_SYNCED_SINGLETONS])(
    'has every field of its %s',
    async (name) => {
      const store = getRecordStore(learner.collections, name);

      await store.loadRecords({ type: 'all' });

      expectSameRecords(listRecords(store), await readV2Records(name));
    },
  );

  it('still has its unsent change queued', () => {
    expect(listUnsentRecords(learner.collections.progress)).toMatchObject([{ wordId: 'zealot' }]);
  });

  it('has its review states', async () => {
    const states = learner.progress.getState().listReviewStates();

    expectSameRecords(states, await readV2Records('reviewStates'));
  });

  it('has the words of its list in order', () => {
    const lists = learner.words.getState().listWordLists();
    const list = lists.find(({ name }) => name === 'Week 1');

    expect(list?.entries.map(({ word }) => word.headword)).toEqual(['hygge', 'abate']);
  });

  it.each(['planSession', 'planConflict'] as const)('has its %s', async (name) => {
    expect(learner[name].getState()).toMatchObject(await readV2Value(name));
  });

  it('has its sync state, apart from the cursor that an app update resets', async () => {
    const expected = omit(await readV2Value('syncState'), ['appVersion', 'cursor']);

    expect(learner.syncState.getState()).toMatchObject(expected);
  });

  it('has its onboarding and reminder state', async () => {
    expect(runtime.installation.getState()).toMatchObject(await readV2Value('installation'));
  });

  it.each([
    ['deck', 'flashcards'],
    ['searchDeck', 'searchFlashcards'],
    ['groupDeck', 'groupFlashcards'],
  ] as const)('resumes its %s', async (collection, storeName) => {
    const deck = await readV2Value(collection);
    const position = omit(await readV2Value(`${collection}Position`), ['deckId']);

    expect(learner[storeName].getState()).toMatchObject({ ...deck, ...position });
  });

  it('has its draft', () => {
    expect(learner.drafts.getState()).toEqual({ feedback: 'I would like' });
  });

  it('has the unsent text of its conversation', () => {
    expect(requireAccount(runtime).conversation.getState()).toMatchObject({
      draft: 'And its opposite',
      pendingQuestions: [{ prompt: 'Give me another example', context: { wordId: 'abate' } }],
    });
  });

  it('knows its upgrades', () => {
    expect(learner.ownership.getState()).toMatchObject({ ai_plus: true, ad_free: false });
  });
});
