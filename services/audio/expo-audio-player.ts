import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioStatus,
} from 'expo-audio';

import type { AudioPlayer } from './audio-player';

/** expo-audio reports no load error, so a source that stays unloaded this long has failed. */
const LOAD_TIMEOUT_MS = 5000;

/** The player also reports that it is not playing this close to its start and its end. */
const BOUNDARY_MARGIN_SECONDS = 0.25;

/** A call or unplugged headphones pause the player. */
function isPausedBySystem(status: AudioStatus, startSeconds: number): boolean {
  const { playing, isBuffering, currentTime, duration } = status;
  const secondsFromBoundary = Math.min(currentTime - startSeconds, duration - currentTime);
  return !playing && !isBuffering && secondsFromBoundary > BOUNDARY_MARGIN_SECONDS;
}

/** A sound acquires the session before the sound that it interrupts releases it. */
let sessionReferenceCount = 0;

export const expoAudioPlayer: AudioPlayer = {
  async acquireSession() {
    sessionReferenceCount += 1;
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    await setIsAudioActiveAsync(true);
  },

  // iOS ducks other apps until the session is deactivated, which its speech synthesizer never does.
  async releaseSession() {
    sessionReferenceCount -= 1;
    if (sessionReferenceCount === 0) await setIsAudioActiveAsync(false);
  },

  async playAudio(uri, signal, { rate = 1, startSeconds = 0 } = {}) {
    if (signal.aborted) return startSeconds;
    // By default the player deactivates the session 100 ms after it stops, during the next sound.
    const player = createAudioPlayer(uri, { keepAudioSessionActive: true });
    let loadTimer: ReturnType<typeof setTimeout> | undefined;
    let resolveAsPaused = (): void => undefined;
    try {
      return await new Promise<number | null>((resolve, reject) => {
        resolveAsPaused = () => resolve(Math.max(player.currentTime, startSeconds));
        loadTimer = setTimeout(
          () => reject(new Error(`Audio did not load within ${LOAD_TIMEOUT_MS} ms: ${uri}`)),
          LOAD_TIMEOUT_MS,
        );
        signal.addEventListener('abort', resolveAsPaused);
        player.addListener('playbackStatusUpdate', (status) => {
          if (status.isLoaded) clearTimeout(loadTimer);
          if (status.didJustFinish) resolve(null);
          else if (isPausedBySystem(status, startSeconds)) resolveAsPaused();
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
