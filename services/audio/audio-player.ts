export interface AudioPlayer {
  /** Makes audio and speech audible on an iPhone that is on silent. */
  enableSilentModePlayback: () => Promise<void>;
  /** Resolves when `uri` ends or `signal` aborts. Rejects if `uri` does not load. */
  playAudio: (uri: string, signal: AbortSignal) => Promise<void>;
}
