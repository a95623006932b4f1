interface PlaybackOptions {
  /** 1 is the normal speed. */
  rate?: number;
  startSeconds?: number;
}

export interface AudioPlayer {
  /** Makes audio and speech audible on an iPhone that is on silent. */
  enableSilentModePlayback: () => Promise<void>;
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
