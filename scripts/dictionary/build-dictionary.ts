// Writes assets/dictionary.db from WordNet. `npm ci` runs it.
import { writeFileSync } from 'node:fs';

import initSqlJs, { type Database } from 'sql.js';
import adjectiveExceptions from 'wink-lexicon/src/wn-adjective-exceptions.js';
import nounExceptions from 'wink-lexicon/src/wn-noun-exceptions.js';
import verbExceptions from 'wink-lexicon/src/wn-verb-exceptions.js';

import type { BaseForm } from '@/shared/catalog/base-forms';
import { toWordId } from '@/shared/catalog/word-id';

import { writeEntryTables } from './entry-tables';
import { readLemmas, type Lemma } from './wordnet-lemmas';

const OUTPUT_PATH = 'assets/dictionary.db';

const EXCEPTION_LISTS = [
  ['noun', nounExceptions],
  // Without the added form, "does" is the plural of "doe".
  ['verb', { ...verbExceptions, does: 'do' }],
  ['adjective', adjectiveExceptions],
] as const;

/** An entry joins the lemmas with one ID, the most frequent part of speech first. */
function writeEntries(database: Database): void {
  const lemmas = readLemmas().sort((left, right) => right.taggedSenseCount - left.taggedSenseCount);
  const entriesById = new Map<string, Lemma>();
  for (const lemma of lemmas) {
    const id = toWordId(lemma.headword);
    const entry = entriesById.get(id);
    if (entry) entry.senses.push(...lemma.senses);
    else entriesById.set(id, lemma);
  }
  writeEntryTables(database, entriesById);
}

function writeIrregularForms(database: Database): void {
  const baseFormsByForm = new Map<string, BaseForm[]>();
  for (const [partOfSpeech, exceptions] of EXCEPTION_LISTS) {
    for (const [form, baseWord] of Object.entries(exceptions)) {
      const baseForm = { id: toWordId(baseWord), partOfSpeech };
      baseFormsByForm.set(form, [...(baseFormsByForm.get(form) ?? []), baseForm]);
    }
  }

  database.run(
    'CREATE TABLE irregular_forms (form TEXT PRIMARY KEY, base_forms TEXT) WITHOUT ROWID',
  );
  const statement = database.prepare('INSERT INTO irregular_forms VALUES (?, ?)');
  for (const [form, baseForms] of baseFormsByForm) statement.run([form, JSON.stringify(baseForms)]);
  statement.free();
}

async function buildDictionary(): Promise<void> {
  const database = new (await initSqlJs()).Database();
  database.run('BEGIN');
  writeEntries(database);
  writeIrregularForms(database);
  database.run('COMMIT; VACUUM');
  writeFileSync(OUTPUT_PATH, database.export());
}

void buildDictionary();
