import { screen } from '@testing-library/react-native';

import { buildWorkbook } from '@/e2e/support/import-files';
import { advanceTime, enterText, pressControl } from '@/e2e/support/interactions';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import { accessStoredData, seedProgress, type TestDevice } from '@/e2e/support/test-device';
import { getTestWord } from '@/e2e/support/test-words';

let device: TestDevice;

beforeEach(async () => {
  device = await renderGuestApp('/import');
});

async function pickFile(bytes: Uint8Array): Promise<void> {
  device.files.pickedBytes = new Uint8Array(bytes);
  await pressControl('Choose a file');
}

async function pasteList(text: string): Promise<void> {
  await enterText('Word list', text);
  await pressControl('Find these words');
}

it('imports a workbook into a list named after the file, and opens it', async () => {
  await pickFile(
    buildWorkbook({
      Words: [
        ['abated', 'amainar'],
        ['carbon sink', 'sumidero'],
      ],
    }),
  );

  await pressControl('Add 2 words');
  await advanceTime(1);

  expect(screen.getByText('Week 4')).toBeOnTheScreen();
  expect(
    await accessStoredData(device, ({ words }) => words.getState().listWordLists()[1]),
  ).toMatchObject({
    studiedFirstSince: expect.any(String),
    entries: [{ word: { id: 'abate' } }, { word: { id: 'carbon-sink' } }],
  });
});

it('imports into the list that opened the screen', async () => {
  const listId = await accessStoredData(device, ({ myWords }) =>
    myWords.createList({ name: 'Week 1', isStudiedFirst: true }),
  );
  await renderApp(device, `/group/list/${listId}`);
  await pressControl('Import');
  await pasteList('abate');

  await pressControl('Add 1 word');
  await advanceTime(1);

  expect(screen.getByRole('heading', { name: 'Week 1' })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^abate/)).toBeOnTheScreen();
});

it('says that a locked word is not studied', async () => {
  await pasteList('abate\tamainar\napricity\tsol de invierno');

  expect(screen.getByText(/^1 bonus word will stay out of your plan/)).toBeOnTheScreen();
});

it('keeps an inflection as written on request', async () => {
  await pasteList('zeal\tcelo\nabated\tamainado');

  await pressControl(/^abate, From/);
  await pressControl('Keep “abated” as written');

  expect(screen.getByLabelText('abated, Your own · amainado')).toBeOnTheScreen();
});

it('accepts a suggested spelling', async () => {
  await pasteList('abate\nsustainible');

  await pressControl('Yes');

  expect(screen.getByLabelText('In Wordlark: 2')).toBeOnTheScreen();
});

it('accepts every line without a separator in one tap', async () => {
  await pasteList('Abate to lessen\nCandor honesty');

  await pressControl('Use the first word of all 2 lines');

  expect(screen.getByLabelText('In Wordlark: 2')).toBeOnTheScreen();
});

it('takes a typed meaning for an unknown term', async () => {
  await pasteList('abate\nblorft');

  await pressControl('blorft, Add a meaning');
  await enterText('Meaning', 'overwhelmed');
  await pressControl('Save');

  expect(screen.getByLabelText('blorft, Your own · overwhelmed')).toBeOnTheScreen();
});

it('reads the list again when every word is chosen as an entry', async () => {
  await pasteList('abate candor zeal');

  await pressControl('Word: Column A');
  await pressControl(/^Every word/);

  expect(screen.getByLabelText('Add 3 words')).toBeOnTheScreen();
});

it('shows the skipped lines on request', async () => {
  await pasteList('Word,Meaning\nabate,lessen');

  await pressControl('Show 1 skipped line');

  expect(screen.getByText('Word · Meaning')).toBeOnTheScreen();
});

it('says why a file is refused', async () => {
  await pickFile(Buffer.alloc(5_000_001, 'a'));

  expect(screen.getByText(/larger than 5 MB/)).toBeOnTheScreen();
});

it('exports a file from Settings that the import recognizes', async () => {
  await seedProgress(device, [getTestWord('abate')], { favorite: true });
  await renderApp(device, '/settings');
  await pressControl(/^Export my words/);
  await renderApp(device, '/import');

  await pickFile(Buffer.from(device.files.sharedTexts.join('')));

  expect(screen.getByText(/This is a Wordlark export/)).toBeOnTheScreen();
});
