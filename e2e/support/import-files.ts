import { strToU8, zipSync } from 'fflate';
import { encode } from 'html-entities';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { createMemorySqlite } from '@/dev/fakes/memory-sqlite';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import { readImportFile } from '@/shared/import-export/files/read-import-file';
import { buildImportPreview, type ImportPreview } from '@/shared/import-export/import-preview';
import type { ImportOptions } from '@/shared/import-export/import-source';
import { ignoreProgress } from '@/shared/import-export/report-progress';

import { testDictionary } from './test-dictionary';

const ZSTD_FRAME_HEADER = [0x28, 0xb5, 0x2f, 0xfd, 0x00, 0x38];
const ZSTD_BLOCK_BYTES = 2 ** 17;

export const IMPORT_CONTEXT = {
  catalog: bundledCatalog,
  deserializeDatabase: createMemorySqlite().deserializeDatabase,
  lookUpTerms: testDictionary.lookUpTerms,
  reportProgress: ignoreProgress,
};

export function previewText(text: string, options: ImportOptions = {}): Promise<ImportPreview> {
  return buildImportPreview({ name: 'Test', text }, options, IMPORT_CONTEXT);
}

export async function previewFile(
  bytes: Uint8Array,
  options: ImportOptions = {},
): Promise<ImportPreview> {
  const file = {
    name: 'test',
    byteCount: bytes.length,
    readBytes: async () => new Uint8Array(bytes),
  };
  return buildImportPreview(await readImportFile(file, IMPORT_CONTEXT), options, IMPORT_CONTEXT);
}

/** Builds an .xlsx file from the XML of each sheet's rows and of the shared strings. */
export function zipWorkbook(rowsBySheet: Record<string, string>, sharedStrings = ''): Uint8Array {
  const sheets = Object.entries(rowsBySheet).map(([name, rows], index) => ({
    name,
    rows,
    id: `s${index}`,
  }));
  const sheetTags = sheets.map(({ name, id }) => `<sheet name="${encode(name)}" r:id="${id}"/>`);
  const relationshipTags = [
    '<Relationship Id="strings" Type="x/sharedStrings" Target="/xl/sharedStrings.xml"/>',
    ...sheets.map(({ id }) => `<Relationship Id="${id}" Type="x/worksheet" Target="${id}.xml"/>`),
  ];
  return zipSync({
    'xl/workbook.xml': strToU8(`<workbook><sheets>${sheetTags.join('')}</sheets></workbook>`),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships>${relationshipTags.join('')}</Relationships>`,
    ),
    'xl/sharedStrings.xml': strToU8(`<sst>${sharedStrings}</sst>`),
    ...Object.fromEntries(
      sheets.map(({ id, rows }) => [
        `xl/${id}.xml`,
        strToU8(`<worksheet><sheetData>${rows}</sheetData></worksheet>`),
      ]),
    ),
  });
}

/** Builds an .xlsx file as Excel does: with shared strings, and without empty cells. */
export function buildWorkbook(sheets: Record<string, string[][]>): Uint8Array {
  const strings: string[] = [];
  function formatRow(cells: string[], rowIndex: number): string {
    const cellTags = cells.map((text, columnIndex) => {
      if (!text) return '';
      strings.push(`<si><t>${encode(text)}</t></si>`);
      const reference = `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
      return `<c r="${reference}" t="s"><v>${strings.length - 1}</v></c>`;
    });
    return `<row>${cellTags.join('')}</row>`;
  }
  const rowsBySheet = Object.fromEntries(
    Object.entries(sheets).map(([name, rows]) => [name, rows.map(formatRow).join('')]),
  );
  return zipWorkbook(rowsBySheet, strings.join(''));
}

/** Builds a SQLite file whose header asks for a write-ahead log, as Anki's does. */
async function buildDatabase(
  rowsByTable: Record<string, (string | number)[][]>,
): Promise<Uint8Array> {
  const database = new (await initSqlJs()).Database();
  for (const [table, rows] of Object.entries(rowsByTable)) {
    database.run(`BEGIN; CREATE TABLE ${table}`);
    for (const row of rows)
      database.run(`INSERT INTO ${table} VALUES (${row.map(() => '?').join()})`, row);
    database.run('COMMIT');
  }
  return database.export().fill(2, 18, 20);
}

/** Each argument holds the fields of the notes of one note type. */
export function buildAnkiCollection(...notesByType: string[][][]): Promise<Uint8Array> {
  const notes = notesByType.flatMap((notesOfType, noteTypeId) =>
    notesOfType.map((fields) => [noteTypeId, fields.join('\x1f')]),
  );
  return buildDatabase({ 'notes (id, mid, flds)': notes.map((note, id) => [id, ...note]) });
}

export function buildKindleDatabase(
  lookups: { word: string; stem: string; language: string; usage: string }[],
): Promise<Uint8Array> {
  return buildDatabase({
    'WORDS (id, word, stem, lang, timestamp)': lookups.map(({ word, stem, language }, id) => [
      id,
      word,
      stem,
      language,
      id,
    ]),
    'LOOKUPS (word_key, usage, timestamp)': lookups.map(({ usage }, id) => [id, usage, id]),
  });
}

/** Builds a Zstandard frame. A block of zeros is run-length encoded, and any other is stored raw. */
export function buildZstdFrame(content: Uint8Array): Uint8Array {
  const parts: Uint8Array[] = [Buffer.from(ZSTD_FRAME_HEADER)];
  const zeroBlock = Buffer.alloc(ZSTD_BLOCK_BYTES);
  for (let start = 0; start < content.length; start += ZSTD_BLOCK_BYTES) {
    const block = content.subarray(start, start + ZSTD_BLOCK_BYTES);
    const isRun = zeroBlock.equals(block);
    const isLast = start + block.length === content.length;
    const header = Buffer.alloc(3);
    header.writeUIntLE((block.length << 3) | (Number(isRun) << 1) | Number(isLast), 0, 3);
    parts.push(header, isRun ? block.subarray(0, 1) : block);
  }
  return new Uint8Array(Buffer.concat(parts));
}
