import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioPlayer } from './audio-player';

/** expo-audio reports no load error, so a source that stays unloaded this long has failed. */
const LOAD_TIMEOUT_MS = 5000;

export const expoAudioPlayer: AudioPlayer = {
  enableSilentModePlayback: () => setAudioModeAsync({ playsInSilentMode: true }),

  async playAudio(uri, signal) {
    if (signal.aborted) return;
    const player = createAudioPlayer(uri);
    let loadTimer: ReturnType<typeof setTimeout> | undefined;
    try {
      await new Promise<void>((resolve, reject) => {
        loadTimer = setTimeout(
          () => reject(new Error(`Audio did not load within ${LOAD_TIMEOUT_MS} ms: ${uri}`)),
          LOAD_TIMEOUT_MS,
        );
        signal.addEventListener('abort', () => resolve());
        player.addListener('playbackStatusUpdate', (status) => {
          if (status.isLoaded) clearTimeout(loadTimer);
          if (status.didJustFinish) resolve();
        });
        player.play();
      });
    } finally {
      clearTimeout(loadTimer);
      player.pause();
      player.remove();
      player.release();
    }
  },
};
