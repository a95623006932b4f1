/** Receives a fraction from 0 to 1. Long work awaits it, so that the screen can render. */
export type ReportProgress = (fraction: number) => Promise<void>;

export const ignoreProgress: ReportProgress = () => Promise.resolve();

const BATCH_SIZE = 1000;

/** Returns the reporter of one of `stepCount` equal steps. */
export function scaleProgress(
  reportProgress: ReportProgress,
  stepIndex: number,
  stepCount: number,
): ReportProgress {
  return (fraction) => reportProgress((stepIndex + fraction) / stepCount);
}

/** Concatenates the results of `processBatch`, and reports progress between the batches. */
export async function processInBatches<Item, Result>(
  items: readonly Item[],
  reportProgress: ReportProgress,
  processBatch: (batch: Item[]) => Result[] | Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[][] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) await reportProgress(start / items.length);
    results.push(await processBatch(items.slice(start, start + BATCH_SIZE)));
  }
  return results.flat();
}
