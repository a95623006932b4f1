import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioPlayer } from './audio-player';

/** expo-audio reports no load error, so a source that stays unloaded this long has failed. */
const LOAD_TIMEOUT_MS = 5000;

export const expoAudioPlayer: AudioPlayer = {
  enableSilentModePlayback: () => setAudioModeAsync({ playsInSilentMode: true }),

  async playAudio(uri, signal, { rate = 1, startSeconds = 0 } = {}) {
    if (signal.aborted) return startSeconds;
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
        player.setPlaybackRate(rate, 'high');
        // On iOS the default seek tolerance is unlimited.
        if (startSeconds > 0) void player.seekTo(startSeconds, 0, 0);
        player.play();
      });
      return Math.max(player.currentTime, startSeconds);
    } finally {
      clearTimeout(loadTimer);
      player.pause();
      player.remove();
      player.release();
    }
  },
};
