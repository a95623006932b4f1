import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from './file-exchange';

export const expoFileExchange: FileExchange = {
  async pickFile() {
    // Any type is allowed, because providers label CSV files inconsistently.
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  async shareCsv(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
