import { ImportError, MAX_IMPORT_BYTES } from './import-error';

export interface ListFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

/** Returns the text of `file` without a byte order mark, or throws an `ImportError`. */
export async function readListFile(file: ListFile): Promise<string> {
  if (file.byteCount > MAX_IMPORT_BYTES) throw new ImportError('too_large');
  const bytes = await file.readBytes();
  if (bytes.includes(0)) throw new ImportError('not_text');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('not_utf8');
  }
}
