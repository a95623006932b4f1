import type { SqlFileConnection } from '@/services/storage/sqlite';
import { listBaseForms, type BaseForm, type IrregularForms } from '@/shared/catalog/base-forms';
import { toWordId } from '@/shared/catalog/word-id';
import { PARTS_OF_SPEECH, type PartOfSpeech } from '@/shared/catalog/word-schema';
import type { DictionaryEntry, SenseTuple } from '@/shared/dictionary/dictionary-entry';

export interface Dictionary {
  /**
   * Maps each of `terms` that the dictionary has, as it was passed, to its entry. An inflection that is
   * not a headword gets its base form, with the senses of the parts of speech that inflect that way.
   */
  lookUpTerms: (terms: readonly string[]) => Promise<Map<string, DictionaryEntry>>;
}

interface EntryRow {
  id: string;
  headword: string;
  /** A JSON array of `SenseTuple`. */
  senses: string;
}

async function selectEntryRows(
  connection: SqlFileConnection,
  ids: string[],
): Promise<Map<string, EntryRow>> {
  const rows = await connection.getAllAsync<EntryRow>(
    'SELECT id, headword, senses FROM entries WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

async function selectIrregularForms(
  connection: SqlFileConnection,
  termIds: string[],
): Promise<IrregularForms> {
  const rows = await connection.getAllAsync<{ form: string; base_forms: string }>(
    'SELECT form, base_forms FROM irregular_forms WHERE form IN (SELECT value FROM json_each(?))',
    [JSON.stringify(termIds.flatMap((termId) => termId.split('-')))],
  );
  return new Map(rows.map((row) => [row.form, JSON.parse(row.base_forms) as BaseForm[]]));
}

function toEntry(
  row: EntryRow,
  partsOfSpeech: readonly PartOfSpeech[] = PARTS_OF_SPEECH,
): DictionaryEntry | undefined {
  const [firstSense, ...otherSenses] = (JSON.parse(row.senses) as SenseTuple[])
    .filter(([partOfSpeech]) => partsOfSpeech.includes(partOfSpeech))
    .map(([partOfSpeech, definition, example]) => ({ partOfSpeech, definition, example }));
  return firstSense && { headword: row.headword, senses: [firstSense, ...otherSenses] };
}

/** Returns the entry of the first of `baseForms` that exists. "Walks" keeps both the noun and the verb. */
function findBaseEntry(
  rowsById: Map<string, EntryRow>,
  baseForms: BaseForm[],
): DictionaryEntry | undefined {
  return baseForms
    .flatMap(({ id }) => rowsById.get(id) ?? [])
    .map((row) => {
      const partsOfSpeech = baseForms
        .filter(({ id }) => id === row.id)
        .map(({ partOfSpeech }) => partOfSpeech);
      return toEntry(row, partsOfSpeech);
    })
    .find(Boolean);
}

async function findEntries(
  connection: SqlFileConnection,
  terms: readonly string[],
): Promise<Map<string, DictionaryEntry>> {
  const termIds = new Map(terms.map((term) => [term, toWordId(term)]));
  const headwordRows = await selectEntryRows(connection, [...termIds.values()]);

  const unmatchedIds = [...termIds.values()].filter((termId) => !headwordRows.has(termId));
  const irregularForms = await selectIrregularForms(connection, unmatchedIds);
  const baseForms = new Map(
    unmatchedIds.map((termId) => [termId, listBaseForms(termId, irregularForms)]),
  );
  const baseIds = [...baseForms.values()].flat().map(({ id }) => id);
  const baseRows = await selectEntryRows(connection, baseIds);

  const entries = new Map<string, DictionaryEntry>();
  for (const [term, termId] of termIds) {
    const row = headwordRows.get(termId);
    const entry = row ? toEntry(row) : findBaseEntry(baseRows, baseForms.get(termId) ?? []);
    if (entry) entries.set(term, entry);
  }
  return entries;
}

/** Calls `openFile` at the first look-up, and again at the next one if it fails. */
export function createDictionary(openFile: () => Promise<SqlFileConnection>): Dictionary {
  let pendingConnection: Promise<SqlFileConnection> | undefined;
  return {
    async lookUpTerms(terms) {
      if (terms.length === 0) return new Map();
      pendingConnection ??= openFile().catch((error: unknown) => {
        pendingConnection = undefined;
        throw error;
      });
      return findEntries(await pendingConnection, terms);
    },
  };
}
