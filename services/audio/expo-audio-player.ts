import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

import type { AudioPlayer } from './audio-player';

/** expo-audio reports no load error, so a source that stays unloaded this long has failed. */
const LOAD_TIMEOUT_MS = 5000;

/** A call or unplugged headphones pause the player. It also stops just before it reports the end. */
function isPausedBySystem({ playing, isBuffering, currentTime, duration }: AudioStatus): boolean {
  return !playing && !isBuffering && duration - currentTime > 0.25;
}

export const expoAudioPlayer: AudioPlayer = {
  enableSilentModePlayback: () =>
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }),

  async playAudio(uri, signal, { rate = 1, startSeconds = 0 } = {}) {
    if (signal.aborted) return startSeconds;
    const player = createAudioPlayer(uri);
    let loadTimer: ReturnType<typeof setTimeout> | undefined;
    let resolveAsPaused = (): void => undefined;
    try {
      return await new Promise<number | null>((resolve, reject) => {
        resolveAsPaused = () => resolve(Math.max(player.currentTime, startSeconds));
        let hasStarted = false;
        loadTimer = setTimeout(
          () => reject(new Error(`Audio did not load within ${LOAD_TIMEOUT_MS} ms: ${uri}`)),
          LOAD_TIMEOUT_MS,
        );
        signal.addEventListener('abort', resolveAsPaused);
        player.addListener('playbackStatusUpdate', (status) => {
          if (status.isLoaded) clearTimeout(loadTimer);
          if (status.didJustFinish) resolve(null);
          else if (hasStarted && isPausedBySystem(status)) resolveAsPaused();
          hasStarted ||= status.playing;
        });
        player.setPlaybackRate(rate, 'high');
        // On iOS the default seek tolerance is unlimited.
        if (startSeconds > 0) void player.seekTo(startSeconds, 0, 0);
        player.play();
      });
    } finally {
      clearTimeout(loadTimer);
      // A released player throws when it is read.
      signal.removeEventListener('abort', resolveAsPaused);
      player.pause();
      player.remove();
      player.release();
    }
  },
};
