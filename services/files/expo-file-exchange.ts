import { delay } from 'es-toolkit/promise/delay';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from './file-exchange';

export const READ_CHUNK_BYTES = 8_000_000;

/** On Android, `File.bytes()` holds the file twice in the Java heap, which a large Anki deck exceeds. */
async function readInChunks(file: File): Promise<Uint8Array> {
  const bytes = new Uint8Array(file.size);
  const handle = file.open();
  try {
    for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTES) {
      // `readBytes` is synchronous, so the screen can render only between chunks.
      if (offset > 0) await delay(0);
      bytes.set(handle.readBytes(READ_CHUNK_BYTES), offset);
    }
    return bytes;
  } finally {
    handle.close();
  }
}

export const expoFileExchange: FileExchange = {
  async pickFile() {
    // Any type is allowed, because providers label CSV files inconsistently.
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!asset) return null;
    const cachedCopy = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: cachedCopy.size,
      readBytes: () => readInChunks(cachedCopy).finally(() => cachedCopy.delete()),
    };
  },

  async shareCsv(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
