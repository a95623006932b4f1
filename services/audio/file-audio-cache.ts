import { Directory, File, Paths } from 'expo-file-system';

import type { AudioCache } from './audio-cache';

export const MAX_CACHE_BYTES = 100_000_000;

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'recitations');
}

/** The system can remove the directory at any time. */
function listFiles(): File[] {
  const directory = getCacheDirectory();
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

function findFile(key: string): File | undefined {
  return listFiles().find((file) => file.name.startsWith(`${key}.`));
}

function evictOldestFiles(requiredBytes: number): void {
  const newestFirst = listFiles().sort(
    (left, right) => (right.modificationTime ?? 0) - (left.modificationTime ?? 0),
  );
  let totalBytes = requiredBytes;
  for (const file of newestFirst) {
    totalBytes += file.size;
    if (totalBytes > MAX_CACHE_BYTES) file.delete();
  }
}

export const fileAudioCache: AudioCache = {
  findAudio: (key) => findFile(key)?.uri,

  storeAudio(key, { bytes, extension }) {
    evictOldestFiles(bytes.length);
    // The file gets its name only when it is complete, so `findAudio` never returns a partial one.
    const file = new File(getCacheDirectory(), 'partial');
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    file.rename(`${key}.${extension}`);
    return file.uri;
  },

  deleteAudio: (key) => findFile(key)?.delete(),
  deleteAllAudio: () => listFiles().forEach((file) => file.delete()),
};
