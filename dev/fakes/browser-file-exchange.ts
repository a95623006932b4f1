import type { FileExchange } from '@/services/files/file-exchange';
import { getDocumentAsync } from 'expo-document-picker';

/** A download stands in for the share sheet. */
export const browserFileExchange: FileExchange = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async shareCsv(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
  },
};
