export interface Stopwatch {
  /** Flushes, and then starts or stops. */
  setRunning: (isRunning: boolean) => void;
  /** Returns the time that has run since the last flush. */
  getUnflushedMs: () => number;
  flushTime: () => void;
}

/** Creates a stopped stopwatch that hands each measured duration to `onFlush`. */
export function createStopwatch(
  getCurrentTime: () => number,
  onFlush: (durationMs: number) => void,
): Stopwatch {
  let startTime: number | null = null;

  const getUnflushedMs = (): number =>
    startTime === null ? 0 : Math.max(0, getCurrentTime() - startTime);

  function setRunning(isRunning: boolean): void {
    const durationMs = getUnflushedMs();
    startTime = isRunning ? getCurrentTime() : null;
    if (durationMs > 0) onFlush(durationMs);
  }

  return { setRunning, getUnflushedMs, flushTime: () => setRunning(startTime !== null) };
}
