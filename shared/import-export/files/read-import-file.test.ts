import { mapKeys } from 'es-toolkit/object/mapKeys';
import { strToU8, unzipSync, zipSync } from 'fflate';

import {
  buildAnkiCollection,
  buildKindleDatabase,
  buildWorkbook,
  buildZstdFrame,
  IMPORT_CONTEXT,
  previewFile,
  zipWorkbook,
} from '@/e2e/support/import-files';

import type { ImportOptions } from '../import-source';
import { readImportFile } from './read-import-file';

const HEADER = ['Word', 'Meaning'];
const ROWS = [
  ['abate', 'ease & <lessen>'],
  ['dog days', 'canícula'],
];

async function readRows(bytes: Uint8Array, options?: ImportOptions): Promise<string[][]> {
  const { items } = await previewFile(bytes, options);
  return items.map(({ entry }) => [entry.term, entry.meaning]);
}

/** Sets the inflated size that the directory of `archive` declares for its last entry. */
function declareLastEntrySize(archive: Uint8Array, byteCount: number): Uint8Array {
  // fflate rejects an impossible compression ratio, but does not check a stored entry.
  const bytes = Buffer.from(zipSync(unzipSync(archive), { level: 0 }));
  bytes.writeUInt32LE(byteCount, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

describe('a workbook', () => {
  it.each([
    ['a header', { Words: [HEADER, ...ROWS] }],
    ['no header', { Words: ROWS }],
    [
      'a title and a margin',
      { Words: [['Week 4'], [], HEADER, ...ROWS].map((row) => ['', ...row]) },
    ],
    ['a cover sheet', { Cover: [['Read these by Friday']], Empty: [], Words: [HEADER, ...ROWS] }],
    [
      'a sheet for each week',
      { One: [HEADER, ...ROWS.slice(0, 1)], Two: [HEADER, ...ROWS.slice(1)] },
    ],
  ])('is read with %s', async (_description, sheets) => {
    expect(await readRows(buildWorkbook(sheets))).toEqual(ROWS);
  });

  it('is read if its main part is named workbook2.xml', async () => {
    const entries = unzipSync(buildWorkbook({ Words: ROWS }));
    const renamedEntries = mapKeys(entries, (_, name) =>
      `${name}`.replace('workbook', 'workbook2'),
    );

    expect(await readRows(zipSync(renamedEntries))).toEqual(ROWS);
  });

  it('gives only the chosen sheet', async () => {
    const workbook = buildWorkbook({ One: [HEADER, ['zeal', 'energy']], Two: [HEADER, ...ROWS] });

    expect(await readRows(workbook, { sheet: 1 })).toEqual(ROWS);
  });

  it('gives the visible text of rich, inline and formula cells', async () => {
    const workbook = zipWorkbook(
      {
        Words:
          '<row><c t="s"><v>0</v></c><c t="str"><f>A9</f><v>to_x000D_\nease</v></c></row>' +
          '<x:row><x:c t="inlineStr"><x:is><x:t>zeal</x:t></x:is></x:c><x:c t="e"><x:v>#N/A</x:v></x:c></x:row>',
      },
      '<si><r><t>ab</t></r><r><t>ate</t></r><rPh><t>アベイト</t></rPh></si>',
    );

    expect(await readRows(workbook)).toEqual([
      ['abate', 'to\nease'],
      ['zeal', ''],
    ]);
  });
});

describe('an Anki package', () => {
  it.each(['collection.anki2', 'collection.anki21', 'collection.anki21b'])(
    'is read from %s',
    async (name) => {
      const collection = await buildAnkiCollection(ROWS);
      const archive = zipSync({
        'collection.anki2': await buildAnkiCollection([['Please update Anki', '']]),
        [name]: name.endsWith('b') ? buildZstdFrame(collection) : collection,
      });

      expect(await readRows(archive)).toEqual(ROWS);
    },
  );

  it('has a layout for each note type', async () => {
    const collection = await buildAnkiCollection(ROWS, [
      ['17', '<b>zeal</b>', '[sound:z.mp3]', 'energy'],
    ]);

    expect(await readRows(zipSync({ 'collection.anki2': collection }))).toEqual([
      ...ROWS,
      ['zeal', 'energy'],
    ]);
  });

  it('does not count its media toward the inflated size', async () => {
    const archive = zipSync({
      'collection.anki2': await buildAnkiCollection(ROWS),
      media: strToU8('x'),
    });

    expect(await readRows(declareLastEntrySize(archive, 150_000_000))).toEqual(ROWS);
  });
});

it("reads the English words of Kindle's database, with their sentences", async () => {
  const database = await buildKindleDatabase([
    { word: 'stevedores', stem: 'stevedore', language: 'en', usage: 'The stevedores struck. ' },
    { word: 'abated', stem: 'abat', language: 'en-GB', usage: 'The wind abated.' },
    { word: 'Häuser', stem: 'Haus', language: 'de', usage: 'Zwei Häuser.' },
  ]);

  expect((await previewFile(database)).items.map(({ entry }) => entry)).toMatchObject([
    { term: 'stevedore', meaning: '', sentence: 'The stevedores struck.' },
    { term: 'abated', meaning: '', sentence: 'The wind abated.' },
  ]);
});

it.each<[string, RegExp, () => Uint8Array]>([
  ['over 5 MB of text', /larger than 5 MB/, () => Buffer.alloc(5_000_001, 'a')],
  ['50,001 rows', /more than 50,000 rows/, () => Buffer.from('abate\n'.repeat(50_001))],
  ['no rows', /empty/, () => Buffer.from('\n')],
  ['Latin-1 text', /isn't UTF-8/, () => Buffer.from('naïve', 'latin1')],
  ['an image', /can't read this kind/, () => Buffer.from('\x89PNG\0', 'latin1')],
  ['another archive', /can't read this kind/, () => zipSync({ 'word/document.xml': strToU8('x') })],
  ['a truncated workbook', /damaged/, () => buildWorkbook({ Words: ROWS }).subarray(0, 300)],
  ['a truncated database', /damaged/, () => Buffer.from('SQLite format 3\0'.padEnd(200, 'x'))],
  ['an encrypted workbook', /password/, () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['an encrypted archive', /password/, () => buildWorkbook({ Words: ROWS }).fill(1, 6, 7)],
  [
    'a sheet of over 50 MB',
    /50 MB/,
    () => declareLastEntrySize(buildWorkbook({ Words: ROWS }), 50_000_001),
  ],
  [
    'a collection of over 50 MB',
    /50 MB/,
    () => zipSync({ 'collection.anki21b': buildZstdFrame(new Uint8Array(50_000_001)) }),
  ],
])('refuses %s with the message %s', async (_description, expectedMessage, buildBytes) => {
  await expect(previewFile(buildBytes())).rejects.toThrow(expectedMessage);
});

it('refuses a file of over 200 MB without reading it', async () => {
  const file = { name: 'deck.apkg', byteCount: 200_000_001, readBytes: jest.fn() };

  await expect(readImportFile(file, IMPORT_CONTEXT)).rejects.toThrow(/larger than 200 MB/);
  expect(file.readBytes).not.toHaveBeenCalled();
});
