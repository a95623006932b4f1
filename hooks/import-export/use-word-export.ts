import { delay } from 'es-toolkit/promise/delay';

import { useAsyncAction } from '@/hooks/use-async-action';
import { useLearnerStores, useRuntime } from '@/hooks/use-runtime';
import {
  formatExportCsv,
  selectAllContent,
  selectListContent,
} from '@/shared/import-export/export/write-export';

/** Returns a function that shares one list, or else all of the learner's words, as a CSV file. */
export function useWordExport(listId?: string): () => void {
  const { services, overlay } = useRuntime();
  const { progress, words } = useLearnerStores();

  return useAsyncAction("Couldn't export your words.", async () => {
    const [catalog, progressView] = [words.getState(), progress.getState()];
    const content = listId
      ? selectListContent(catalog, listId)
      : selectAllContent(catalog, progressView);
    if (content.words.length === 0)
      return overlay.showToast('Nothing to export yet. Add, study or mark some words first.');
    overlay.showToast('Preparing your file…');
    // Formatting blocks the thread, so the toast renders first.
    await delay(0);
    const fileName = listId ? 'wordlark-list.csv' : 'wordlark-words.csv';
    await services.files.shareCsv(fileName, formatExportCsv(content, progressView));
  }).runAction;
}
