import { fileAudioCache, MAX_CACHE_BYTES } from './file-audio-cache';

const mockFiles = new Map<string, MockFile>();
let mockIsDiskFull = false;

class MockFile {
  name: string;
  size = 0;
  modificationTime = Date.now();

  constructor(_directory: unknown, name: string) {
    this.name = name;
  }
  get uri(): string {
    return `file:///${this.name}`;
  }
  create(): void {
    mockFiles.set(this.name, this);
  }
  write(bytes: Uint8Array): void {
    if (mockIsDiskFull) throw new Error('No space left on device');
    this.size = bytes.length;
  }
  rename(name: string): void {
    this.delete();
    this.name = name;
    this.create();
  }
  delete(): void {
    mockFiles.delete(this.name);
  }
}

jest.mock('expo-file-system', () => ({
  Paths: {},
  get File() {
    return MockFile;
  },
  Directory: jest.fn(() => ({ exists: true, list: () => [...mockFiles.values()] })),
}));

function storeAudio(key: string, byteCount: number): void {
  jest.advanceTimersByTime(1000);
  fileAudioCache.storeAudio(key, { bytes: new Uint8Array(byteCount), extension: 'wav' });
}

beforeEach(() => {
  jest.useFakeTimers();
  mockFiles.clear();
  mockIsDiskFull = false;
});

it('finds audio only under its exact key', () => {
  storeAudio('chunk-10', 1);

  expect(fileAudioCache.findAudio('chunk-10')).toBe('file:///chunk-10.wav');
  expect(fileAudioCache.findAudio('chunk-1')).toBeUndefined();
});

it('does not return a file whose write failed', () => {
  mockIsDiskFull = true;

  expect(() => storeAudio('chunk', 1)).toThrow('No space');
  expect(fileAudioCache.findAudio('chunk')).toBeUndefined();
});

it('evicts the oldest files to stay under the size limit', () => {
  for (const key of ['first', 'second', 'third']) storeAudio(key, MAX_CACHE_BYTES * 0.4);

  expect([...mockFiles.keys()]).toEqual(['second.wav', 'third.wav']);
});
