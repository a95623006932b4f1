import { groupBy } from 'es-toolkit/array/groupBy';

import type { Catalog } from '@/shared/catalog/catalog';
import { resolveTerm } from '@/shared/catalog/resolve-term';

import { checkRowCount, ImportError, MAX_TABLE_ROWS } from '../import-error';
import type { Table } from '../import-source';

export interface DatabaseFile {
  getAllAsync: <Row>(sql: string, parameters: number[]) => Promise<Row[]>;
  closeAsync: () => Promise<void>;
}

export interface DatabaseContext {
  catalog: Catalog;
  deserializeDatabase: (bytes: Uint8Array) => Promise<DatabaseFile>;
}

interface KindleLookup {
  word: string;
  stem: string | null;
  usage: string | null;
}

/** Anki's other tables need a collation that only Anki has. */
const ANKI_NOTES_SQL = 'SELECT mid AS noteTypeId, flds AS fields FROM notes ORDER BY id';
const ANKI_FIELD_SEPARATOR = '\x1f';

/** With MIN, SQLite takes `usage` from the row of the first look-up. */
const KINDLE_LOOKUPS_SQL = `
  SELECT word, stem, usage, MIN(LOOKUPS.timestamp)
  FROM WORDS LEFT JOIN LOOKUPS ON LOOKUPS.word_key = WORDS.id
  WHERE lang LIKE 'en%' AND word <> '' GROUP BY WORDS.id ORDER BY WORDS.timestamp`;

async function selectRows<Row>(database: DatabaseFile, sql: string): Promise<Row[]> {
  const rows = await database.getAllAsync<Row>(`${sql} LIMIT ?`, [MAX_TABLE_ROWS + 1]);
  checkRowCount(rows.length);
  return rows;
}

/** Each note type has its own fields, so each becomes a sheet. */
async function readAnkiNotes(database: DatabaseFile): Promise<Table[]> {
  const notes = await selectRows<{ noteTypeId: number; fields: string }>(database, ANKI_NOTES_SQL);
  return Object.values(groupBy(notes, (note) => note.noteTypeId)).map((notesOfType, index) => ({
    name: `Note type ${index + 1}`,
    rows: notesOfType.map(({ fields }) =>
      fields.split(ANKI_FIELD_SEPARATOR).map((field) => field.trim()),
    ),
    hasFields: true,
    hasOnlyEntries: true,
  }));
}

/** Kindle's stem can be wrong, so the word as printed wins if only it is known. */
function chooseKindleTerm(catalog: Catalog, { word, stem }: KindleLookup): string {
  if (!stem || catalog.findWord(word)) return word;
  return [stem, word].find((term) => resolveTerm(catalog, term)) ?? stem;
}

async function readKindleLookups(database: DatabaseFile, catalog: Catalog): Promise<Table[]> {
  const lookups = await selectRows<KindleLookup>(database, KINDLE_LOOKUPS_SQL);
  const rows = lookups.map((lookup) => [
    chooseKindleTerm(catalog, lookup),
    lookup.usage?.trim() ?? '',
  ]);
  return [{ name: 'Kindle', rows: [['Word', 'Sentence'], ...rows] }];
}

/** Reads an Anki collection or Kindle's vocab.db. It changes the header of `bytes`. */
export async function readDatabase(
  bytes: Uint8Array,
  { catalog, deserializeDatabase }: DatabaseContext,
): Promise<Table[]> {
  // Bytes 18 and 19 select the journal mode. A database in memory cannot have a write-ahead log.
  const database = await deserializeDatabase(bytes.fill(1, 18, 20));
  try {
    const tables = await selectRows<{ name: string }>(database, 'SELECT name FROM sqlite_master');
    const tableNames = tables.map((table) => table.name);
    if (tableNames.includes('notes')) return await readAnkiNotes(database);
    if (tableNames.includes('WORDS')) return await readKindleLookups(database, catalog);
    throw new ImportError('unsupported');
  } finally {
    await database.closeAsync();
  }
}
