import { IMPORT_CONTEXT } from '@/e2e/support/import-files';
import { accessStoredData, createGuestDevice, type TestDevice } from '@/e2e/support/test-device';
import {
  formatExportCsv,
  selectAllContent,
  selectListContent,
} from '@/shared/import-export/export/write-export';
import { buildImportPreview } from '@/shared/import-export/import-preview';

import { loadAppRuntime } from './app-runtime';
import type { LearnerStores } from './learner-stores';
import { saveImport } from './save-import';

let device: TestDevice;
let learner: LearnerStores;

async function startNewLearner(): Promise<void> {
  device = await createGuestDevice();
  learner = (await loadAppRuntime(device)).session.getState().learner;
}

async function importText(text: string, shouldKeepNotes = true): Promise<string[]> {
  const context = { ...IMPORT_CONTEXT, catalog: learner.words.getState() };
  const preview = await buildImportPreview({ name: '', text }, {}, context);
  return saveImport(learner, preview, {
    list: { name: 'Week 4', isStudiedFirst: true },
    shouldKeepNotes,
  });
}

function exportAllWords(): string {
  const progressView = learner.progress.getState();
  return formatExportCsv(selectAllContent(learner.words.getState(), progressView), progressView);
}

function getNote(wordId: string): string {
  return learner.progress.getState().getProgress(wordId).note;
}

beforeEach(startNewLearner);

it('extends a list whose name differs only in letter case', async () => {
  const listId = learner.myWords.createList({ name: 'week 4', isStudiedFirst: false });

  expect(await importText('zeal')).toEqual([listId]);
});

it('stores the list, its custom words and its notes in one commit', async () => {
  device.sqlite.remainingCommitCount = 1;

  await importText('zeal\tcelo\ncarbon sink\tsumidero');
  await learner.database.flushWrites();

  device.sqlite.remainingCommitCount = Infinity;
  learner = await accessStoredData(device, (storedLearner) => storedLearner);
  expect(getNote('zeal')).toBe('celo');
  expect(learner.words.getState().listWordLists()[1]).toMatchObject({
    name: 'Week 4',
    studiedFirstSince: expect.any(String),
    entries: [{ word: { id: 'zeal' } }, { word: { id: 'carbon-sink', definitions: ['sumidero'] } }],
  });
});

it('rebuilds the word source only once with the new custom words', async () => {
  let rebuildCount = 0;
  learner.words.subscribe(({ getWord }) => {
    if (getWord('carbon-sink')) rebuildCount += 1;
  });

  await importText('zeal\tcelo\ncarbon sink\tsumidero');

  expect(rebuildCount).toBe(1);
});

it('appends a meaning to an existing note', async () => {
  learner.progress.changeProgress('zeal', { note: 'Like zealot' });

  await importText('zeal\tcelo');

  expect(getNote('zeal')).toBe('Like zealot\n\ncelo');
});

it('writes no note if shouldKeepNotes is false', async () => {
  await importText('zeal\tcelo', false);

  expect(getNote('zeal')).toBe('');
});

it.each(['stevedore\tdocker', 'stevedores'])(
  'keeps the meaning of a custom word when importing %j',
  async (text) => {
    await importText('stevedore\testibador');

    await importText(text);

    expect(learner.words.getState().getWord('stevedore')?.definitions).toEqual(['estibador']);
  },
);

it('changes nothing when a list is imported again', async () => {
  await importText('zeal\tcelo\ncarbon sink\tsumidero');
  const expectedExport = exportAllWords();

  await importText('zeal\tcelo\ncarbon sink\tsumidero');

  expect(exportAllWords()).toBe(expectedExport);
});

describe('an export', () => {
  const NOTE = '=1+1\n\n"two"\t<b>three</b>\n#tags column:1';
  let listId: string;

  beforeEach(() => {
    const { myWords, progress } = learner;
    const customWordIds = myWords.saveCustomWords([
      {
        headword: 'abated',
        meaning: "'=quoted",
        partOfSpeech: 'verb',
        sentence: 'It abated, at last.',
      },
      { headword: '#1 (n): 词', meaning: '-ish', partOfSpeech: null, sentence: '' },
    ]);
    listId = myWords.createList({ name: '@Week, "1" #2', isStudiedFirst: true });
    myWords.addToList(listId, ['zeal', ...customWordIds, 'abate']);
    myWords.createList({ name: 'Empty', isStudiedFirst: false });
    progress.changeProgress('abate', { favorite: true, mastered: true, note: NOTE });
    progress.changeProgress('petrichor', { bookmarked: true });
    progress.markSeen('candor');
  });

  it('imports back whole on another device', async () => {
    const text = exportAllWords();
    await startNewLearner();

    await importText(text);

    expect(exportAllWords()).toBe(text);
    expect(getNote('abate')).toBe(NOTE);
  });

  it('changes nothing on the device that wrote it', async () => {
    const text = exportAllWords();

    await importText(text);

    expect(exportAllWords()).toBe(text);
  });

  it('keeps two lists with one name apart', async () => {
    learner.myWords.createList({ name: 'Empty', isStudiedFirst: false });
    const text = exportAllWords();
    await startNewLearner();

    await importText(text);

    expect(learner.words.getState().listWordLists().slice(2)).toMatchObject([
      { name: 'Empty' },
      { name: 'Empty (2)' },
    ]);
  });

  it("starts with Anki's header lines", () => {
    expect(exportAllWords()).toMatch(
      /^\ufeff#separator:Comma\r\n#html:false\r\n(#list:.*\r\n)+#columns:Front,Back,/,
    );
  });

  it('turns formulas into text', () => {
    expect(exportAllWords()).toContain('"\'=1+1');
    expect(exportAllWords()).not.toMatch(/(^|,)"[=+\-@]/m);
  });

  it('has only the headword of a locked word', () => {
    expect(exportAllWords()).toContain('"petrichor","","",""');
  });

  it('of one list has its words in order', () => {
    const { words } = selectListContent(learner.words.getState(), listId);

    expect(words.map(({ headword }) => headword)).toEqual([
      'zeal',
      'abated',
      '#1 (n): 词',
      'abate',
    ]);
  });
});
