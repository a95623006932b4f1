import { readFileSync } from 'node:fs';

import { createMemorySqlite } from '@/dev/fakes/memory-sqlite';
import { createDictionary } from '@/services/dictionary/dictionary';
import type { SqlFileConnection } from '@/services/storage/sqlite';

/** Opens the file that the app bundles. */
export function openDictionaryFile(): Promise<SqlFileConnection> {
  return createMemorySqlite().deserializeDatabase(readFileSync('assets/dictionary.db'));
}

/** It is read-only, so every test device shares it. */
export const testDictionary = createDictionary(openDictionaryFile);
