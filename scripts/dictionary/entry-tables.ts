import type { Database } from 'sql.js';

import { PARTS_OF_SPEECH } from '@/shared/catalog/word-schema';
import type { SenseTuple } from '@/shared/dictionary/dictionary-entry';

import type { Lemma } from './wordnet-lemmas';

/** Synonyms share their definitions, so each is stored once. The app reads only the view `entries`. */
const SCHEMA = `
  CREATE TABLE parts_of_speech (id INTEGER PRIMARY KEY, name TEXT);
  CREATE TABLE definitions (id INTEGER PRIMARY KEY, part_of_speech_id INTEGER, text TEXT);
  -- headword is null if it equals id with spaces for hyphens. senses is a JSON array of StoredSense.
  CREATE TABLE words (id TEXT PRIMARY KEY, headword TEXT, senses TEXT) WITHOUT ROWID;

  CREATE VIEW entries (id, headword, senses) AS
  SELECT id, coalesce(headword, replace(id, '-', ' ')), (
    SELECT json_group_array(
      iif(sense.value ->> 1 IS NULL, json_array(name, text), json_array(name, text, sense.value ->> 1))
      ORDER BY sense.key
    )
    FROM json_each(words.senses) AS sense
    JOIN definitions ON definitions.id = sense.value ->> 0
    JOIN parts_of_speech ON parts_of_speech.id = part_of_speech_id
  ) FROM words`;

type StoredSense = [definitionId: number, example?: string];

export function writeEntryTables(database: Database, entriesById: Map<string, Lemma>): void {
  database.run(SCHEMA);
  for (const row of PARTS_OF_SPEECH.entries())
    database.run('INSERT INTO parts_of_speech VALUES (?, ?)', row);
  const definitionInsert = database.prepare('INSERT OR IGNORE INTO definitions VALUES (?, ?, ?)');
  const wordInsert = database.prepare('INSERT INTO words VALUES (?, ?, ?)');
  const definitionIds = new Map<string, number>();

  function storeSense([partOfSpeech, definition, example]: SenseTuple): StoredSense {
    const key = `${partOfSpeech}: ${definition}`;
    const definitionId = definitionIds.get(key) ?? definitionIds.size;
    definitionIds.set(key, definitionId);
    definitionInsert.run([definitionId, PARTS_OF_SPEECH.indexOf(partOfSpeech), definition]);
    return example ? [definitionId, example] : [definitionId];
  }

  for (const [id, { headword, senses }] of entriesById) {
    const storedHeadword = headword === id.replaceAll('-', ' ') ? null : headword;
    wordInsert.run([id, storedHeadword, JSON.stringify(senses.map(storeSense))]);
  }
  definitionInsert.free();
  wordInsert.free();
}
