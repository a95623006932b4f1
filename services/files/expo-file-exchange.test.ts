import { randomBytes } from 'node:crypto';

import { expoFileExchange, READ_CHUNK_BYTES } from './expo-file-exchange';

const mockHandle = { readBytes: jest.fn<Uint8Array, [number]>(), close: jest.fn() };
const mockFile = { size: 0, open: () => mockHandle, delete: jest.fn() };

jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ name: 'deck.apkg', uri: 'file:///cache/1.apkg' }] }),
}));

async function pickAndReadFile(content: Uint8Array): Promise<Uint8Array> {
  let offset = 0;
  mockFile.size = content.length;
  mockHandle.readBytes.mockImplementation((length) => content.subarray(offset, (offset += length)));
  const file = await expoFileExchange.pickFile();
  return file!.readBytes();
}

beforeEach(() => jest.clearAllMocks());

it('reads a file of several chunks', async () => {
  const content = randomBytes(2 * READ_CHUNK_BYTES + 1);

  expect(content.equals(await pickAndReadFile(content))).toBe(true);
});

it("deletes the picker's copy after reading it", async () => {
  await pickAndReadFile(randomBytes(1));

  expect(mockFile.delete).toHaveBeenCalled();
});

it("closes and deletes the picker's copy if reading fails", async () => {
  mockHandle.readBytes.mockImplementationOnce(() => {
    throw new Error('I/O error');
  });

  await expect(pickAndReadFile(randomBytes(1))).rejects.toThrow('I/O error');
  expect(mockHandle.close).toHaveBeenCalled();
  expect(mockFile.delete).toHaveBeenCalled();
});
