import { screen } from '@testing-library/react-native';

import { enterText, pressControl } from '@/e2e/support/interactions';
import { listRenderedWordIds } from '@/e2e/support/list-queries';
import { answerQuestions, seedPractice } from '@/e2e/support/quiz-interactions';
import { renderApp } from '@/e2e/support/render-app';
import { createEntry } from '@/e2e/support/test-custom-words';
import { accessStoredData, createGuestDevice, type TestDevice } from '@/e2e/support/test-device';
import { MY_WORDS_LIST_ID } from '@/shared/my-words/word-list';
import { editCustomWord, saveWord } from '@/stores/my-words/my-words-actions';

let device: TestDevice;

beforeEach(async () => {
  device = await createGuestDevice();
  await accessStoredData(device, (learner) => saveWord(learner, createEntry('hygge', 'Coziness')));
});

describe('Add a word', () => {
  beforeEach(async () => {
    await renderApp(device, `/group/list/${MY_WORDS_LIST_ID}`);
    await pressControl('Add a word');
  });

  it("saves a word with the dictionary's meaning", async () => {
    await enterText('Word or phrase', 'stevedore');
    await screen.findByDisplayValue(/^A laborer/);

    await pressControl('Save');

    expect(screen.getByLabelText(/^stevedore, A laborer/)).toBeOnTheScreen();
  });

  it("offers the catalog's entry", async () => {
    await enterText('Word or phrase', 'Abate');

    await pressControl('Add this entry');

    expect(listRenderedWordIds()).toEqual(['abate', 'hygge']);
  });

  it("saves the catalog's entry for an inflection without a meaning", async () => {
    await enterText('Word or phrase', 'belied');

    await pressControl('Save');

    expect(listRenderedWordIds()).toEqual(['belie', 'hygge']);
  });

  it('says that a locked word is not studied', async () => {
    await enterText('Word or phrase', 'apricity');

    expect(screen.getByText(/stays out of your plan/)).toBeOnTheScreen();
  });

  it('shows the typed meaning of a locked word without an ad', async () => {
    await enterText('Word or phrase', 'apricity');
    await enterText('Meaning', 'sol de invierno');
    await pressControl('Save');

    await pressControl('apricity, Bonus word, locked');

    expect(screen.getByText('sol de invierno')).toBeOnTheScreen();
  });

  it('requires a meaning', async () => {
    await enterText('Word or phrase', '猫');

    await pressControl('Save');

    expect(screen.getByText('Type what it means.')).toBeOnTheScreen();
  });

  it('keeps the typed text after Back', async () => {
    await enterText('Word or phrase', '猫');

    await pressControl('Back');
    await pressControl('Add a word');

    expect(screen.getByDisplayValue('猫')).toBeOnTheScreen();
  });
});

it('replaces Word Detail after a change of the headword', async () => {
  await renderApp(device, `/group/list/${MY_WORDS_LIST_ID}`);
  await pressControl(/^hygge/);
  await pressControl('Edit');
  await enterText('Word or phrase', 'hyggelig');

  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'hyggelig' })).toBeOnTheScreen();
  await pressControl('Back');
  expect(listRenderedWordIds()).toEqual(['hyggelig']);
});

it("opens the corrected word from the old spelling's URL", async () => {
  await accessStoredData(device, (learner) =>
    editCustomWord(learner, 'hygge', createEntry('hyggelig')),
  );

  await renderApp(device, '/word/hygge');

  expect(screen.getByRole('heading', { name: 'hyggelig' })).toBeOnTheScreen();
});

it('restores a deleted word with Undo', async () => {
  await renderApp(device, '/word/hygge');
  await pressControl('Delete');

  await pressControl('Undo');

  expect(screen.getByText('Coziness')).toBeOnTheScreen();
});

it('completes a stored quiz that has a deleted word', async () => {
  await accessStoredData(device, ({ myWords }) =>
    myWords.saveCustomWords([
      createEntry('sobremesa', 'Talk after a meal'),
      createEntry('кошка', 'Cat'),
      createEntry('犬', 'Dog'),
    ]),
  );
  const quizId = await seedPractice(device, {
    mode: 'drill',
    format: 'meaning',
    exam: null,
    group: { type: 'list', id: MY_WORDS_LIST_ID },
    questionCount: 4,
  });
  await accessStoredData(device, ({ myWords }) => myWords.setCustomWordDeleted('hygge', true));
  await renderApp(device, `/quizzes/${quizId}`);

  await answerQuestions(device, 0, 4);

  expect(screen.getAllByText('0%')[0]).toBeOnTheScreen();
});

it('adds a word to a list that is created from Word Detail', async () => {
  await renderApp(device, '/word/abate');
  await pressControl('Add to a list');
  await pressControl('New list');
  await enterText('List name', 'Week 1');

  await pressControl('Save');

  expect(screen.getByRole('switch', { name: 'Week 1' })).toBeChecked();
});

it('exports a list from its menu', async () => {
  const shareCsv = jest.spyOn(device.files, 'shareCsv');
  await renderApp(device, `/group/list/${MY_WORDS_LIST_ID}`);
  await pressControl('List options');

  await pressControl('Export list');

  expect(shareCsv).toHaveBeenCalledWith(expect.any(String), expect.stringContaining('Coziness'));
});
