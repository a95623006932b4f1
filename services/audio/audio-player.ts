interface PlaybackOptions {
  /** 1 is the normal speed. */
  rate?: number;
  startSeconds?: number;
}

export interface AudioPlayer {
  /** Lowers other apps' audio, and makes audio and speech audible on an iPhone that is on silent. */
  acquireSession: () => Promise<void>;
  /** Call once for each `acquireSession`, even a failed one. The last call restores other apps' volume. */
  releaseSession: () => Promise<void>;
  /**
   * Resolves to `null` when `uri` ends, or to the position in seconds if `signal` aborts or the
   * system pauses it. Rejects if it does not load.
   */
  playAudio: (
    uri: string,
    signal: AbortSignal,
    options?: PlaybackOptions,
  ) => Promise<number | null>;
}
