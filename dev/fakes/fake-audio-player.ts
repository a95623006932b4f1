import type { AudioPlayer } from '@/services/audio/audio-player';

/** The position at which an aborted playback stops. */
export const FAKE_POSITION_SECONDS = 1.5;

export interface FakeAudioPlayer extends AudioPlayer {
  sessionReferenceCount: number;
  failsToLoad: boolean;
  playbacks: { uri: string; rate?: number; startSeconds?: number }[];
  /** Ends the playback in progress. Undefined while nothing plays. */
  finishPlayback?: () => void;
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  const audio: FakeAudioPlayer = {
    sessionReferenceCount: 0,
    failsToLoad: false,
    playbacks: [],
    async acquireSession() {
      audio.sessionReferenceCount += 1;
    },
    async releaseSession() {
      audio.sessionReferenceCount -= 1;
    },
    async playAudio(uri, signal, options) {
      if (audio.failsToLoad) throw new Error(`Audio did not load: ${uri}`);
      audio.playbacks.push({ uri, ...options });
      await new Promise<void>((resolve) => {
        audio.finishPlayback = resolve;
        signal.addEventListener('abort', () => resolve());
      });
      audio.finishPlayback = undefined;
      return signal.aborted ? FAKE_POSITION_SECONDS : null;
    },
  };
  return audio;
}
