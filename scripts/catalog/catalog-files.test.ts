import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXAM_CODES, type ExamCode } from '@/shared/catalog/exams';
import type { Word } from '@/shared/catalog/word-schema';

import { refreshWordFiles } from './catalog-files';

const STUDY_ORDERS: Partial<Record<ExamCode, string[]>> = {
  GRE: ['cliche', 'candor'],
  SAT: ['candor'],
};

const CANDOR: Partial<Word> = {
  headword: 'candor',
  partOfSpeech: 'noun',
  definitions: ['Honesty in speech.'],
  examples: ['She spoke with candor.', 'He admitted the mistake with candor.'],
  synonyms: [],
  antonyms: [],
  isBonus: false,
};

let dataDirectory: string;

/** Writes `drafts` to a word file, refreshes it and returns the file's new text. */
function refreshDrafts(drafts: Partial<Word>[]): string {
  const filePath = path.join(dataDirectory, 'words', 'c.json');
  writeFileSync(filePath, JSON.stringify(drafts));
  refreshWordFiles(dataDirectory);
  return readFileSync(filePath, 'utf8');
}

function refreshDraft(overrides: Partial<Word>): Word {
  const [entry] = JSON.parse(refreshDrafts([{ ...CANDOR, ...overrides }])) as [Word];
  return entry;
}

beforeEach(() => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'wordlark-data-'));
  mkdirSync(path.join(dataDirectory, 'words'));
  mkdirSync(path.join(dataDirectory, 'study-order'));
  for (const exam of EXAM_CODES) {
    const filePath = path.join(dataDirectory, 'study-order', `${exam}.json`);
    writeFileSync(filePath, JSON.stringify(STUDY_ORDERS[exam] ?? []));
  }
});

afterEach(() => rmSync(dataDirectory, { recursive: true }));

describe('refreshWordFiles', () => {
  test('derives the ID from the headword', () => {
    expect(refreshDraft({ headword: 'cliché', phonetic: 'kliˈʃeɪ' }).id).toBe('cliche');
  });

  test('fills in a missing phonetic', () => {
    expect(refreshDraft({}).phonetic).toBe('ˈkændɚ');
  });

  test('keeps an existing phonetic', () => {
    expect(refreshDraft({ phonetic: 'ˈkænˌdɔr' }).phonetic).toBe('ˈkænˌdɔr');
  });

  test('replaces the exam tags with those of the study orders', () => {
    expect(refreshDraft({ exams: ['TOEFL'] }).exams).toEqual(['GRE', 'SAT']);
  });

  test('tags a bonus word with every exam', () => {
    expect(refreshDraft({ headword: 'comeuppance', isBonus: true }).exams).toEqual(EXAM_CODES);
  });

  test('writes one entry a line, sorted by ID', () => {
    const text = refreshDrafts([{ ...CANDOR, headword: 'cliche' }, CANDOR]);

    expect(text).toMatch(/^\[\n{"id":"candor".*},\n{"id":"cliche".*}\n\]\n$/);
  });

  test('rejects a core word that is in no study order', () => {
    expect(() => refreshDraft({ headword: 'cogent' })).toThrow('"cogent" is in no study order');
  });

  test('rejects a word whose phonetic cannot be derived', () => {
    expect(() => refreshDraft({ headword: 'clowder', isBonus: true })).toThrow(
      'set its phonetic field',
    );
  });

  test('names the file that holds an invalid entry', () => {
    expect(() => refreshDraft({ headword: '' })).toThrow('c.json is invalid');
  });
});
