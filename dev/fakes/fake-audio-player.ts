import type { AudioPlayer } from '@/services/audio/audio-player';

export interface FakeAudioPlayer extends AudioPlayer {
  playsInSilentMode: boolean;
  failsToLoad: boolean;
  playedUris: string[];
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  const audio: FakeAudioPlayer = {
    playsInSilentMode: false,
    failsToLoad: false,
    playedUris: [],
    async enableSilentModePlayback() {
      audio.playsInSilentMode = true;
    },
    async playAudio(uri) {
      if (audio.failsToLoad) throw new Error(`Audio did not load: ${uri}`);
      audio.playedUris.push(uri);
    },
  };
  return audio;
}
