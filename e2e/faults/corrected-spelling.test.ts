import { createSecondDevice } from '@/e2e/support/account-data';
import { syncAllDevices } from '@/e2e/support/device-sync';
import { answerWord, changeWord, runAfterLaunch } from '@/e2e/support/study-data';
import { createEntry } from '@/e2e/support/test-custom-words';
import { accessStoredData, createSignedInDevice, type TestDevice } from '@/e2e/support/test-device';
import type { LearnerStores } from '@/stores/learner-stores';
import { editCustomWord, saveWord } from '@/stores/my-words/my-words-actions';
import { listRecords } from '@/stores/persistence/record-store';

jest.useFakeTimers();

let phone: TestDevice;
let tablet: TestDevice;

async function editWord(
  device: TestDevice,
  wordId: string,
  headword: string,
  meaning = 'coziness',
): Promise<void> {
  jest.advanceTimersByTime(1000);
  await runAfterLaunch(device, (learner) =>
    editCustomWord(learner, wordId, createEntry(headword, meaning)),
  );
}

async function studyOldSpelling(): Promise<void> {
  await changeWord(tablet, 'higge', { favorite: true, note: 'Candles' });
  await answerWord(tablet, 'higge', 'miss');
  await runAfterLaunch(tablet, ({ myWords }) =>
    myWords.addToList(myWords.createList({ name: 'Danish', isStudiedFirst: false }), ['higge']),
  );
}

const STUDIED_DATA = {
  favorite: true,
  note: 'Candles',
  listNames: ['My words', 'Danish'],
  reviewCount: 1,
  missCount: 1,
};

function readWordData({ words, progress, collections }: LearnerStores, wordId: string): object {
  const { getWord, listWordLists } = words.getState();
  return {
    ...progress.getState().getProgress(wordId),
    meaning: getWord(wordId)?.definitions[0],
    listNames: listWordLists()
      .filter(({ entries }) => entries.some(({ word }) => word.id === wordId))
      .map(({ name }) => name),
    reviewCount: listRecords(collections.reviews).filter(
      (review) => review.wordId === wordId && !review.isUndone,
    ).length,
    missCount: progress.getState().getReviewState(wordId)?.missCount,
  };
}

beforeEach(async () => {
  phone = await createSignedInDevice();
  tablet = await createSecondDevice(phone);
  await runAfterLaunch(phone, (learner) => saveWord(learner, createEntry('higge', 'coziness')));
  await syncAllDevices(phone, tablet);
});

describe.each(['phone', 'tablet'])('a corrected word, if the %s syncs first,', (firstDevice) => {
  const syncDevices = (): Promise<void> =>
    firstDevice === 'phone' ? syncAllDevices(phone, tablet) : syncAllDevices(tablet, phone);

  async function expectAfterSync(wordId: string, expectedData: object): Promise<void> {
    await syncDevices();
    for (const device of [phone, tablet]) {
      const data = await accessStoredData(device, (learner) => readWordData(learner, wordId));
      expect(data).toMatchObject(expectedData);
    }
  }

  it('gets what the old spelling was given before the correction', async () => {
    await studyOldSpelling();
    await editWord(phone, 'higge', 'hygge');

    await expectAfterSync('hygge', STUDIED_DATA);
  });

  it('gets what the old spelling was given after the correction', async () => {
    await editWord(phone, 'higge', 'hygge');
    await studyOldSpelling();

    await expectAfterSync('hygge', STUDIED_DATA);
  });

  it('gets that data through two corrections', async () => {
    await editWord(phone, 'higge', 'hyge');
    await editWord(phone, 'hyge', 'hygge');
    await studyOldSpelling();

    await expectAfterSync('hygge', STUDIED_DATA);
  });

  it('has each review once if both devices make the correction', async () => {
    await studyOldSpelling();
    await syncDevices();
    await editWord(phone, 'higge', 'hygge');
    await editWord(tablet, 'higge', 'hygge');

    await expectAfterSync('hygge', STUDIED_DATA);
  });

  it('gets an extended note once', async () => {
    await studyOldSpelling();
    await syncDevices();
    await changeWord(tablet, 'higge', { note: 'Candles and tea' });
    await editWord(phone, 'higge', 'hygge');

    await expectAfterSync('hygge', { note: 'Candles and tea' });
  });

  it('does not regain what the learner then removes', async () => {
    await editWord(phone, 'higge', 'hygge');
    await studyOldSpelling();
    await syncDevices();
    await changeWord(phone, 'hygge', { favorite: false, note: '' });

    await expectAfterSync('hygge', { favorite: false, note: '' });
  });

  it("gets the old spelling's edited meaning", async () => {
    await editWord(tablet, 'higge', 'higge', 'comfort');
    await editWord(phone, 'higge', 'hygge');

    await expectAfterSync('hygge', { meaning: 'comfort' });
  });

  it('gets both meanings if both devices edit it', async () => {
    await editWord(tablet, 'higge', 'higge', 'comfort');
    await editWord(phone, 'higge', 'hygge', 'warmth');

    await expectAfterSync('hygge', { meaning: 'warmth\n\ncomfort' });
  });

  it('gets an edited meaning in its note if it is a catalog word', async () => {
    await editWord(tablet, 'higge', 'higge', 'comfort');
    await editWord(phone, 'higge', 'abate');

    await expectAfterSync('abate', { note: 'coziness\n\ncomfort' });
  });
});
