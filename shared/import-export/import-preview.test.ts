import fc from 'fast-check';

import { IMPORT_CONTEXT, previewText } from '@/e2e/support/import-files';
import { customEntrySchema } from '@/shared/my-words/custom-word';
import { EMPTY_PROGRESS_FIELDS } from '@/shared/progress/word-progress';
import type { Accent } from '@/shared/settings/settings';

import { describeItem } from './describe-item';
import {
  buildImportPreview,
  correctItems,
  countItems,
  listCompleteEntries,
  listSplitCorrections,
  type ImportPreview,
} from './import-preview';
import type { ImportOptions } from './import-source';

function describeRows({ items }: ImportPreview, accent: Accent = 'en-US'): string[] {
  return items.map((item) => {
    const { title, subtitle } = describeItem(
      item,
      { getProgress: () => EMPTY_PROGRESS_FIELDS, isLocked: (word) => word.isBonus },
      { shouldKeepNotes: true, accent },
    );
    return subtitle ? `${title} | ${subtitle}` : title;
  });
}

it('shows the British headword if accent is en-GB', async () => {
  expect(describeRows(await previewText('candour'), 'en-GB')).toEqual(['candour']);
});

it.each([
  ['anomalies', /^anomaly \| From “anomalies”$/],
  ['petrichor', /^petrichor \| Locked bonus word$/],
  ['carbon sink: sumidero', /^carbon sink \| Your own · sumidero$/],
  ['stevedores', /^stevedore \| From “stevedores” · From the dictionary · a laborer who loads/i],
  ['sustainible', /Did you mean sustainable\?$/],
  [
    'wherein: in which',
    /^wherein \| Your own · Not in the dictionary, check the spelling · in which$/,
  ],
  ['blorft', /Add a meaning$/],
  ['Unit 3: Nature', /Looks like a title/],
  ['grasp at any straw', /^grasp at any straw \| Is the word “grasp”/],
])('describes the line "%s" as %s', async (line, expectedRow) => {
  expect(describeRows(await previewText(`abate\nzeal\n${line}`))[2]).toMatch(expectedRow);
});

describe('a row with a meaning column', () => {
  async function describeRow(row: string): Promise<string[]> {
    return describeRows(await previewText(`zeal\tcelo\nlaconic\tbreve\n${row}`)).slice(2);
  }

  it.each(['customs', 'bored', 'the customs'])(
    'keeps the separate word %j as written',
    async (term) => {
      expect(await describeRow(`${term}\tpalabra`)).toEqual([`${term} | Your own · palabra`]);
    },
  );

  it.each([
    ['abated', 'abate'],
    ['criteria', 'criterion'],
    ['candour', 'candor'],
    ['take sth into account', 'take into account'],
  ])('matches %j to %j', async (term, headword) => {
    expect(await describeRow(`${term}\tpalabra`)).toEqual([
      `${headword} | From “${term}” · palabra`,
    ]);
  });

  it.each([
    ['acomodation', 'accommodation'],
    ['obsequius', 'obsequious'],
    ['mitigaet', 'mitigate'],
  ])('asks whether %j is %j', async (term, headword) => {
    expect(await describeRow(`${term}\tpalabra`)).toEqual([`${term} | Did you mean ${headword}?`]);
  });

  it.each([
    ['rise / increase\tsubir', ['rise | Your own · subir', 'increase | Your own · subir']],
    ['affect / effect\tafectar / efecto', ['affect | afectar', 'effect | efecto']],
    ['angry at / with\tenfadado', ['angry at / with | Your own · enfadado']],
    ['rise - increase\tsubir', ['rise | Your own · subir · increase']],
    ['abate (formal)\tamainar', ['abate | amainar · formal']],
  ])('keeps every word of %j', async (row, expectedRows) => {
    expect(await describeRow(row)).toEqual(expectedRows);
  });

  it('does not read a pronunciation as an alternative', async () => {
    expect(await describeRow('laud / lɔːd /\talabar')).toEqual(['laud | alabar']);
  });
});

it.each([
  ['affect / effect\nadapt / adopt', ['affect', 'effect', 'adapt', 'adopt']],
  ['abate\nzeal\naffect / effect', ['abate', 'zeal', 'affect', 'effect']],
  [
    'affect / effect - influir\nadapt / adopt - tomar',
    ['affect | influir', 'effect | influir', 'adapt | tomar', 'adopt | tomar'],
  ],
  ['abate / amainar\nzeal / celo', ['abate | amainar', 'zeal | celo']],
])('reads the slashes of %j', async (text, expectedRows) => {
  expect(describeRows(await previewText(text))).toEqual(expectedRows);
});

it("gives a form that is kept as written the dictionary's meaning", async () => {
  const preview = await previewText('anomalies');
  const corrections = preview.items.map(({ id, entry }) => ({
    id,
    entry: { ...entry, isKeptAsWritten: true },
  }));

  expect(describeRows(await correctItems(preview, corrections, IMPORT_CONTEXT))).toEqual([
    expect.stringMatching(/^anomalies \| From the dictionary/),
  ]);
});

it('puts a phrase on the first line under "To check" as a possible title', async () => {
  const preview = await previewText('Essential reading for May\n\n1. abate\n2) candor');

  expect(describeRows(preview)).toEqual([
    expect.stringMatching(/Looks like a title/),
    'abate',
    'candor',
  ]);
});

it('keeps possible titles and misspellings as written, once they are confirmed', async () => {
  const preview = await previewText('zeal\nUnit 3: Nature\nsustainible: lasting');

  expect(
    describeRows(await correctItems(preview, listCompleteEntries(preview), IMPORT_CONTEXT)),
  ).toEqual(['zeal', 'Unit 3 | Your own · Nature', 'sustainible | Your own · lasting']);
});

it('puts a term over the length limit under "To check"', async () => {
  expect(describeRows(await previewText(`${'x'.repeat(101)}\tmeaning`))[0]).toMatch(/Shorten it/);
});

it('says that a meaning over the length limit is shortened', async () => {
  expect(describeRows(await previewText(`blorft\t${'long '.repeat(300)}`))[0]).toMatch(
    /Shortened to fit/,
  );
});

describe('lines with only a space before the meaning', () => {
  const TEXT =
    'Abate to lessen, subside\nCandor honesty, openness\nNaive simple\nBlorft a made-up word';

  it('are all under "To check"', async () => {
    expect(countItems(await previewText(TEXT)).toCheckCount).toBe(4);
  });

  it('are all split by one correction', async () => {
    const preview = await previewText(TEXT);

    expect(
      describeRows(await correctItems(preview, listSplitCorrections(preview), IMPORT_CONTEXT)),
    ).toEqual([
      'abate | to lessen, subside',
      'candor | honesty, openness',
      expect.stringMatching(/^na.ve \| .*simple$/),
      'Blorft | Your own · a made-up word',
    ]);
  });
});

it.each<[string, ImportOptions, string[]]>([
  ['Week 1: abate, candor', { wordColumn: 'everyWord' }, ['abate', 'candor']],
  ['abate candor zeal', { wordColumn: 'everyWord' }, ['abate', 'candor', 'zeal']],
  ['abate\tcandor\nzeal\tvenal', { wordColumn: 'everyCell' }, ['abate', 'candor', 'zeal', 'venal']],
  ['abate\tsubside\nzeal\tfervor', { wordColumn: 1 }, ['subside | abate', 'fervor | zeal']],
  [
    'abate\tlessen\tamainar\nzeal\tdrive\tcelo',
    { meaningColumn: 2 },
    ['abate | amainar', 'zeal | celo'],
  ],
  ['abate\tlessen\nzeal\tdrive', { meaningColumn: 'none' }, ['abate', 'zeal']],
  ['abate!!lessen\nzeal!!drive', { separator: '!!' }, ['abate | lessen', 'zeal | drive']],
  [
    'abate to grow less\nzeal great drive',
    { separator: ' ' },
    ['abate | to grow less', 'zeal | great drive'],
  ],
])('reads %j with the options %j', async (text, options, expectedRows) => {
  expect(describeRows(await previewText(text, options))).toEqual(expectedRows);
});

it('gives a reason for each line that is not an entry', async () => {
  const { skippedLines } = await previewText(
    'Class 9\nWord,Meaning\n# hard\nabate,ease\n,orphan\nAbate,wane',
  );

  expect(skippedLines.map(({ reason }) => reason)).toEqual([
    'title',
    'header',
    'comment',
    'no_term',
    'duplicate',
  ]);
});

it('joins the meanings of a repeated term', async () => {
  expect(describeRows(await previewText('abate\tto ease\nAbate\tto end'))).toEqual([
    'abate | to ease; to end',
  ]);
});

it('reports increasing progress for a long list', async () => {
  const fractions: number[] = [];
  const text = Array.from({ length: 2000 }, (_, index) => `term${index}\tmeaning ${index}`).join(
    '\n',
  );
  const reportProgress = async (fraction: number): Promise<void> => void fractions.push(fraction);

  await buildImportPreview({ name: '', text }, {}, { ...IMPORT_CONTEXT, reportProgress });

  expect(fractions).toEqual([0.25, 0.75]);
});

it('makes only storable custom words from any text', async () => {
  const fragment = fc.constantFrom(
    'abate',
    'blorft',
    '词',
    '\n',
    '\t',
    ',',
    '"',
    ' ',
    ' - ',
    '\0',
    '\ud83d',
    '(v)',
    '</b>',
    '1.',
  );

  await fc.assert(
    fc.asyncProperty(fc.array(fragment, { maxLength: 30, size: 'max' }), async (fragments) => {
      const { items } = await previewText(`zeal\n${fragments.join('')}`);
      for (const item of items) {
        if (item.status === 'custom')
          expect(customEntrySchema.safeParse(item.customEntry).error).toBeUndefined();
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
