import { Asset } from 'expo-asset';
import { Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import dictionaryModule from '@/assets/dictionary.db';
import type { SqlFileConnection } from '@/services/storage/sqlite';

/**
 * Opens the bundled file in place. `File.bytes()` cannot read it on iOS, where that method requires
 * write permission and the app bundle has none. SQLite opens such a file as read-only.
 */
export async function openDictionaryAsset(): Promise<SqlFileConnection> {
  // Needs no network. On Android it copies the file out of the APK, under the hash of its content.
  const { localUri } = await Asset.fromModule(dictionaryModule).downloadAsync();
  if (!localUri) throw new Error('The asset dictionary.db has no localUri after downloadAsync');
  return openDatabaseAsync(Paths.basename(localUri), {}, Paths.dirname(localUri));
}
