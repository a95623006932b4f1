import { screen } from '@testing-library/react-native';

import { getCardHeadword } from '@/e2e/support/deck-interactions';
import { answerQuestions } from '@/e2e/support/quiz-interactions';
import { renderApp } from '@/e2e/support/render-app';
import { answerWord } from '@/e2e/support/study-data';
import { createEntry } from '@/e2e/support/test-custom-words';
import { accessStoredData, createGuestDevice, type TestDevice } from '@/e2e/support/test-device';
import { MY_WORDS_LIST_ID } from '@/shared/my-words/word-list';

jest.useFakeTimers();

const ENTRIES = [
  createEntry('hygge', 'Coziness'),
  createEntry('sobremesa', 'Talk after a meal'),
  createEntry('кошка', 'Cat'),
  createEntry('犬', 'Dog'),
];

let device: TestDevice;

function deleteWord(wordId: string): Promise<void> {
  return accessStoredData(device, ({ myWords }) => myWords.setCustomWordDeleted(wordId, true));
}

beforeEach(async () => {
  device = await createGuestDevice();
  await accessStoredData(device, ({ myWords }) => myWords.saveCustomWords(ENTRIES));
});

it('shows the next card of a deck whose current word is deleted', async () => {
  await accessStoredData(device, ({ flashcards }) => flashcards.startDeck({ exam: 'GRE' }));
  await deleteWord('hygge');

  await renderApp(device, '/flashcards');

  expect(getCardHeadword()).toBe('sobremesa');
});

it("omits a deleted word from the plan's reviews", async () => {
  await answerWord(device, 'hygge', 'miss');
  await answerWord(device, 'sobremesa', 'miss');
  await deleteWord('hygge');

  await renderApp(device);

  expect(screen.getByText(/\b1 to review/)).toBeOnTheScreen();
});

it('opens a stored quiz with a deleted word, and its results', async () => {
  const quizId = await accessStoredData(device, ({ quizzes }) =>
    quizzes.createPractice({
      mode: 'drill',
      format: 'meaning',
      exam: null,
      filter: 'all',
      group: { type: 'list', id: MY_WORDS_LIST_ID },
      questionCount: ENTRIES.length,
    }),
  );
  await deleteWord('hygge');
  await renderApp(device, `/quizzes/${quizId}`);

  await answerQuestions(device, 0, ENTRIES.length);

  expect(screen.getAllByText('0%')[0]).toBeOnTheScreen();
});
