import type { FileExchange } from '@/services/files/file-exchange';

export interface FakeFileExchange extends FileExchange {
  /** The content of the file that the picker returns. */
  pickedBytes: Uint8Array;
  sharedTexts: string[];
}

export function createFakeFileExchange(): FakeFileExchange {
  const files: FakeFileExchange = {
    pickedBytes: new Uint8Array(),
    sharedTexts: [],
    pickFile: async () => ({
      name: 'Week 4.csv',
      byteCount: files.pickedBytes.length,
      readBytes: async () => files.pickedBytes,
    }),
    shareCsv: async (_fileName, text) => void files.sharedTexts.push(text),
  };
  return files;
}
