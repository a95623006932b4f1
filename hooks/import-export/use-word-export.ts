import { useAsyncAction } from '@/hooks/use-async-action';
import { useLearnerStores, useRuntime } from '@/hooks/use-runtime';
import { formatExportCsv, listExportRows } from '@/shared/import-export/export-csv';

/** Returns a function that shares the learner's marks and notes as a CSV file. */
export function useWordExport(): () => void {
  const { services, overlay } = useRuntime();
  const { progress } = useLearnerStores();

  return useAsyncAction("Couldn't export your words.", async () => {
    const rows = listExportRows(services.catalog, progress.getState());
    if (rows.length === 0)
      return overlay.showToast('Nothing to export yet. Study or mark some words first.');
    await services.files.shareCsv('wordlark-words.csv', formatExportCsv(rows));
  }).runAction;
}
