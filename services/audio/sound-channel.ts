/** Ensures that one sound plays at a time. */
export interface SoundChannel {
  /** Aborts the current sound and returns the controller of the next one. */
  startSound: () => AbortController;
}

export function createSoundChannel(): SoundChannel {
  let currentSound: AbortController | undefined;
  return {
    startSound() {
      currentSound?.abort();
      currentSound = new AbortController();
      return currentSound;
    },
  };
}
