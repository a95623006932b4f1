import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import dictionaryModule from '@/assets/dictionary.db';

/** Reads the bundled file. `downloadAsync` needs no network: on Android it copies the file out of the APK. */
export async function readDictionaryAsset(): Promise<Uint8Array> {
  const { localUri } = await Asset.fromModule(dictionaryModule).downloadAsync();
  if (!localUri) throw new Error('The asset dictionary.db has no localUri after downloadAsync');
  return new File(localUri).bytes();
}
