import { createSecondDevice } from '@/e2e/support/account-data';
import { signInAndSync, syncAllDevices } from '@/e2e/support/device-sync';
import { answerWord, readReviewState, runAfterLaunch } from '@/e2e/support/study-data';
import { createEntry } from '@/e2e/support/test-custom-words';
import {
  createGuestDevice,
  createSignedInDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { MY_WORDS_LIST_ID } from '@/shared/my-words/word-list';
import type { LearnerStores } from '@/stores/learner-stores';
import { saveWord } from '@/stores/my-words/my-words-actions';

jest.useFakeTimers();

let phone: TestDevice;
let tablet: TestDevice;

function changeData<Result>(
  device: TestDevice,
  change: (learner: LearnerStores) => Result,
): Promise<Result> {
  jest.advanceTimersByTime(1000);
  return runAfterLaunch(device, change);
}

function addWord(device: TestDevice, headword: string, meaning?: string): Promise<string> {
  return changeData(device, (learner) => saveWord(learner, createEntry(headword, meaning)));
}

function deleteWord(device: TestDevice, wordId: string): Promise<void> {
  return changeData(device, ({ myWords }) => myWords.setCustomWordDeleted(wordId, true));
}

async function expectAfterSync<Data>(
  readData: (learner: LearnerStores) => Data,
  expected: Data,
): Promise<void> {
  await syncAllDevices(phone, tablet);
  expect(await runAfterLaunch(phone, readData)).toEqual(expected);
  expect(await runAfterLaunch(tablet, readData)).toEqual(expected);
}

function getHeadwordsByList({ words }: LearnerStores): Record<string, string[]> {
  const lists = words.getState().listWordLists();
  return Object.fromEntries(
    lists.map(({ name, entries }) => [name, entries.map(({ word }) => word.headword)]),
  );
}

function listMeanings({ words }: LearnerStores): string[] {
  const customWords = words.getState().listCustomWords();
  return customWords.map((word) => word.definitions[0]);
}

describe('two offline devices', () => {
  beforeEach(async () => {
    phone = await createSignedInDevice();
    tablet = await createSecondDevice(phone);
  });

  it('have one word with the later meaning after both add it', async () => {
    await addWord(phone, 'Кошка', 'cat');
    await addWord(tablet, 'кошка', 'a female cat');

    await expectAfterSync(getHeadwordsByList, { 'My words': ['кошка'] });
    await expectAfterSync(listMeanings, ['a female cat']);
  });

  it('keep the changes of both to one list', async () => {
    const listId = await changeData(phone, ({ myWords }) =>
      myWords.createList({ name: 'Week 1', isStudiedFirst: false }),
    );
    await changeData(phone, ({ myWords }) => myWords.addToList(listId, ['abate']));
    await syncAllDevices(phone, tablet);

    await changeData(phone, ({ myWords }) => {
      myWords.changeList(listId, { name: 'Unit 1' });
      myWords.addToList(listId, ['candor', 'laconic']);
    });
    await changeData(tablet, ({ myWords }) => {
      myWords.removeFromList(listId, 'abate');
      myWords.addToList(listId, ['laconic', 'mitigate']);
    });

    await expectAfterSync(getHeadwordsByList, {
      'My words': [],
      'Unit 1': ['candor', 'laconic', 'mitigate'],
    });
  });

  describe('of which one deletes a word that the other studies', () => {
    beforeEach(async () => {
      await addWord(phone, 'hygge');
      await syncAllDevices(phone, tablet);
      await changeData(tablet, ({ flashcards }) => flashcards.startDeck({ searchText: 'hygge' }));
      await deleteWord(phone, 'hygge');
      await answerWord(tablet, 'hygge', 'miss');
      await syncAllDevices(phone, tablet);
    });

    it('both lose the word', async () => {
      await expectAfterSync(getHeadwordsByList, { 'My words': [] });
    });

    it('drop it from a stored deck', async () => {
      await runAfterLaunch(tablet, ({ flashcards }) => {
        expect(flashcards.getState().wordIds).toEqual(['hygge']);
        flashcards.refreshDeck({});
        expect(flashcards.getState().wordIds).toEqual([]);
      });
    });

    it('keep its review for when it is added again', async () => {
      await addWord(phone, 'hygge');

      expect(await readReviewState(phone, 'hygge')).toMatchObject({ missCount: 1 });
    });
  });
});

describe('a guest who signs in to an account with the same word', () => {
  beforeEach(async () => {
    tablet = await createSignedInDevice();
    phone = await createGuestDevice({ server: tablet.server });
    await addWord(tablet, 'hygge', 'coziness');
    await syncAllDevices(tablet);
    await addWord(phone, 'hygge', 'comfort');
  });

  it('keeps both meanings', async () => {
    await signInAndSync(phone);

    await expectAfterSync(listMeanings, ['coziness\n\ncomfort']);
  });

  it("does not delete the account's word", async () => {
    await deleteWord(phone, 'hygge');
    await signInAndSync(phone);

    await expectAfterSync(listMeanings, ['coziness']);
  });

  it("does not remove it from the account's list", async () => {
    await changeData(phone, ({ myWords }) => myWords.removeFromList(MY_WORDS_LIST_ID, 'hygge'));
    await signInAndSync(phone);

    await expectAfterSync(getHeadwordsByList, { 'My words': ['hygge'] });
  });

  it('keeps the word if the account has deleted its own', async () => {
    await deleteWord(tablet, 'hygge');
    await syncAllDevices(tablet);
    await signInAndSync(phone);

    await expectAfterSync(listMeanings, ['comfort']);
  });
});
