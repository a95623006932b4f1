import dictionaryModule from '@/assets/dictionary.db';
import { createDictionary } from '@/services/dictionary/dictionary';
import { Asset } from 'expo-asset';

import { browserSqlite } from './browser-sqlite';

/** A browser has no file system, so it fetches the bundled file. */
export const browserDictionary = createDictionary(async () => {
  const response = await fetch(Asset.fromModule(dictionaryModule).uri);
  return browserSqlite.deserializeDatabase(new Uint8Array(await response.arrayBuffer()));
});
