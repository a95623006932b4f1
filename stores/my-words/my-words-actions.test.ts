import {
  answerWord,
  changeWord,
  listStoredReviews,
  readProgress,
  readReviewState,
} from '@/e2e/support/study-data';
import { createEntry } from '@/e2e/support/test-custom-words';
import { accessStoredData, createGuestDevice, type TestDevice } from '@/e2e/support/test-device';
import { getTestWord } from '@/e2e/support/test-words';
import { MY_WORDS_LIST_ID } from '@/shared/my-words/word-list';
import { listPickedWords } from '@/shared/plan/new-words';

import { editCustomWord, saveWord, saveWords } from './my-words-actions';

jest.useFakeTimers();

let device: TestDevice;

beforeEach(async () => {
  device = await createGuestDevice();
});

describe('saveWord', () => {
  it("joins the sentence to a catalog word's note", async () => {
    await changeWord(device, 'abate', { note: 'Like rebate' });

    await accessStoredData(device, (learner) =>
      saveWord(learner, { word: getTestWord('abate'), sentence: 'It abated.' }),
    );

    expect((await readProgress(device, 'abate')).note).toBe('Like rebate\n\nIt abated.');
  });

  it('keeps the meaning as a note if the catalog has the headword', async () => {
    await accessStoredData(device, (learner) => saveWord(learner, createEntry('Abate', 'amainar')));

    expect((await readProgress(device, 'abate')).note).toBe('amainar');
  });
});

describe('saveWords', () => {
  it('queues the words for the plan in the order of inputs', async () => {
    const words = ['laconic', 'zeal', 'abate'].map((wordId) => getTestWord(wordId));
    const inputs = words.map((word) => ({ word, sentence: '' }));

    await accessStoredData(device, (learner) => saveWords(learner, inputs, MY_WORDS_LIST_ID));

    const pickedWords = await accessStoredData(device, (learner) =>
      listPickedWords({
        catalog: learner.words.getState(),
        progressView: learner.progress.getState(),
      }),
    );
    expect(pickedWords).toEqual(words);
  });
});

describe('editCustomWord with a new headword', () => {
  const changeHeadword = (wordId: string, headword: string): Promise<string> =>
    accessStoredData(device, (learner) => editCustomWord(learner, wordId, createEntry(headword)));

  beforeEach(async () => {
    await accessStoredData(device, (learner) => saveWord(learner, createEntry('higge')));
    await changeWord(device, 'higge', { favorite: true, note: 'Candles' });
    await answerWord(device, 'higge', 'recall');
  });

  it('carries over the marks and the note', async () => {
    await changeHeadword('higge', 'hygge');

    expect(await readProgress(device, 'hygge')).toMatchObject({ favorite: true, note: 'Candles' });
  });

  it('carries over the review state', async () => {
    const state = await readReviewState(device, 'higge');

    await changeHeadword('higge', 'hygge');

    expect(await readReviewState(device, 'hygge')).toEqual({ ...state, wordId: 'hygge' });
  });

  it('replaces the word in its lists', async () => {
    await changeHeadword('higge', 'hygge');

    const lists = await accessStoredData(device, ({ words }) => words.getState().listWordLists());
    expect(lists).toMatchObject([{ entries: [{ word: { id: 'hygge' } }] }]);
  });

  it('duplicates no review if the headword is changed back', async () => {
    await changeHeadword('higge', 'hygge');
    await changeHeadword('hygge', 'higge');

    const reviews = await listStoredReviews(device);
    expect(reviews.filter(({ isUndone }) => !isUndone)).toMatchObject([{ wordId: 'higge' }]);
  });
});

it("omits a deleted word from the plan's reviews", async () => {
  for (const headword of ['hygge', 'sobremesa']) {
    await accessStoredData(device, (learner) => saveWord(learner, createEntry(headword)));
    await answerWord(device, headword, 'miss');
  }

  await accessStoredData(device, ({ myWords }) => myWords.setCustomWordDeleted('hygge', true));

  const { reviewQueue } = await accessStoredData(device, ({ planOverview, clock }) =>
    planOverview.getState().getOverview(clock.getToday()),
  );
  expect(reviewQueue).toMatchObject([{ id: 'sobremesa' }]);
});
