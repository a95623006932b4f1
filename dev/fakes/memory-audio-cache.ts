import type { AudioCache, AudioData } from '@/services/audio/audio-cache';

export interface MemoryAudioCache extends AudioCache {
  urisByKey: Map<string, string>;
}

export function createMemoryAudioCache(
  createUri: (key: string, audio: AudioData) => string,
): MemoryAudioCache {
  const urisByKey = new Map<string, string>();
  return {
    urisByKey,
    findAudio: (key) => urisByKey.get(key),
    storeAudio(key, audio) {
      const uri = createUri(key, audio);
      urisByKey.set(key, uri);
      return uri;
    },
    deleteAudio: (key) => void urisByKey.delete(key),
    deleteAllAudio: () => urisByKey.clear(),
  };
}
