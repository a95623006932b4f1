import { delay } from 'es-toolkit/promise/delay';
import { useState } from 'react';

import { useAsyncAction } from '@/hooks/use-async-action';
import { useLearnerStores, useServices } from '@/hooks/use-runtime';
import type { FileContext } from '@/shared/import-export/files/read-import-file';
import { ImportError } from '@/shared/import-export/import-error';
import type { PreviewContext } from '@/shared/import-export/import-preview';

export type ImportContext = FileContext & PreviewContext;
type ImportTask = (context: ImportContext) => Promise<void>;

export interface ImportTaskState {
  isBusy: boolean;
  /** From 0 to 1, or `null` unless a long task is running. */
  progress: number | null;
  /** Why the last task refused its input. */
  errorMessage: string | null;
}

/** Runs one step of an import at a time. */
export function useImportTask(): ImportTaskState & { runTask: (task: ImportTask) => void } {
  const { sqlite, dictionary, logger } = useServices();
  const { words } = useLearnerStores();
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function reportProgress(fraction: number): Promise<void> {
    setProgress(fraction);
    return delay(0);
  }

  function showImportError(error: unknown): void {
    if (!(error instanceof ImportError)) throw error;
    if (error.cause) logger.logError('An imported file could not be parsed', error.cause);
    setErrorMessage(error.message);
  }

  const { runAction, pending } = useAsyncAction("Couldn't import the list.", (task: ImportTask) => {
    setErrorMessage(null);
    const { deserializeDatabase } = sqlite;
    const { lookUpTerms } = dictionary;
    return task({ catalog: words.getState(), deserializeDatabase, lookUpTerms, reportProgress })
      .catch(showImportError)
      .finally(() => setProgress(null));
  });

  return { isBusy: pending !== null, progress, errorMessage, runTask: runAction };
}
