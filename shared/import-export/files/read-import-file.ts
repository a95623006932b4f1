import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import {
  ImportError,
  MAX_ARCHIVE_BYTES,
  MAX_INFLATED_BYTES,
  MAX_TEXT_BYTES,
} from '../import-error';
import type { ImportSource, Table } from '../import-source';
import type { ReportProgress } from '../report-progress';
import { inflateZstd, openArchive } from './archive';
import { readDatabase, type DatabaseContext } from './read-database';
import { findWorkbookName, readWorkbook } from './read-workbook';

export interface ImportFile {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FileContext extends DatabaseContext {
  reportProgress: ReportProgress;
}

const SIGNATURES = {
  zip: 'PK\x03\x04',
  sqlite: 'SQLite format 3\0',
  /** The container of both .xls and an encrypted .xlsx. */
  compoundFile: '\xd0\xcf\x11\xe0',
  pdf: '%PDF-',
  richText: '{\\rtf',
};

const TEXT_FILE_NAME = /\.(txt|csv|tsv)$/i;
const ZSTD_COLLECTION_NAME = 'collection.anki21b';
/** Newest first: a newer package also has an old collection, with only a "please update" note. */
const ANKI_COLLECTION_NAMES = [ZSTD_COLLECTION_NAME, 'collection.anki21', 'collection.anki2'];

function hasSignature(bytes: Uint8Array, format: keyof typeof SIGNATURES): boolean {
  return [...SIGNATURES[format]].every((byte, index) => byte.charCodeAt(0) === bytes[index]);
}

function decodeText(bytes: Uint8Array): string {
  const encoding = getBOMEncoding(bytes) ?? 'utf-8';
  if (encoding === 'utf-8' && bytes.includes(0)) throw new ImportError('unsupported');
  if (bytes.length > MAX_TEXT_BYTES) throw new ImportError('text_too_large');
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportError('not_unicode', { cause });
  }
}

async function readArchive(bytes: Uint8Array, context: FileContext): Promise<Table[]> {
  const archive = openArchive(bytes);
  const workbookName = findWorkbookName(archive);
  if (workbookName) return readWorkbook(archive, workbookName, context.reportProgress);

  const entryName = ANKI_COLLECTION_NAMES.find((name) => archive.entryNames.includes(name));
  if (!entryName) throw new ImportError('unsupported');
  const entry = archive.inflateEntry(entryName);
  const collection =
    entryName === ZSTD_COLLECTION_NAME ? await inflateZstd(entry, context.reportProgress) : entry;
  return readDatabase(collection, context);
}

function rethrowAsDamaged(cause: unknown): never {
  throw cause instanceof ImportError ? cause : new ImportError('damaged', { cause });
}

/** Recognizes the format of `file` by its first bytes. Throws `ImportError`. */
export async function readImportFile(
  file: ImportFile,
  context: FileContext,
): Promise<ImportSource> {
  if (TEXT_FILE_NAME.test(file.name) && file.byteCount > MAX_TEXT_BYTES)
    throw new ImportError('text_too_large');
  if (file.byteCount > MAX_ARCHIVE_BYTES) throw new ImportError('archive_too_large');
  const name = file.name.replace(/\.\w+$/, '').replaceAll('_', ' ');
  const bytes = await file.readBytes();

  if (hasSignature(bytes, 'zip'))
    return { name, sheets: await readArchive(bytes, context).catch(rethrowAsDamaged) };
  if (hasSignature(bytes, 'sqlite')) {
    if (bytes.length > MAX_INFLATED_BYTES) throw new ImportError('content_too_large');
    return { name, sheets: await readDatabase(bytes, context).catch(rethrowAsDamaged) };
  }
  if (hasSignature(bytes, 'compoundFile')) throw new ImportError('compound_file');
  if (hasSignature(bytes, 'pdf') || hasSignature(bytes, 'richText'))
    throw new ImportError('unsupported');
  return { name, text: decodeText(bytes) };
}
