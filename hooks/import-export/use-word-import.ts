import { router } from 'expo-router';
import { useState } from 'react';

import { useListParam } from '@/hooks/my-words/use-list-param';
import { getGroupHref, navigateBack } from '@/hooks/navigation';
import { useDraft } from '@/hooks/use-draft';
import { useLearnerStores, useRuntime } from '@/hooks/use-runtime';
import { readImportFile } from '@/shared/import-export/files/read-import-file';
import { toListName, type ImportSettings } from '@/shared/import-export/import-changes';
import {
  buildImportPreview,
  correctItems,
  countItems,
  leaveOutItem,
  type ImportPreview,
} from '@/shared/import-export/import-preview';
import type { ImportOptions, ImportSource } from '@/shared/import-export/import-source';
import type { ImportCandidate, ImportItem } from '@/shared/import-export/match-entries';
import { formatCount } from '@/shared/text/format-count';
import { saveImport } from '@/stores/save-import';

import { useImportTask, type ImportContext, type ImportTaskState } from './use-import-task';

/** A list that has been read, and not yet stored. */
export interface PendingImport {
  source: ImportSource;
  options: ImportOptions;
  settings: ImportSettings;
  preview: ImportPreview;
}

export interface WordImport extends ImportTaskState {
  pendingImport: PendingImport | null;
  pastedText: string;
  setPastedText: (text: string) => void;
  previewPickedFile: () => void;
  previewPastedText: () => void;
  /** Reads the source again, which discards the corrections. */
  changeOptions: (options: ImportOptions) => void;
  changeSettings: (settings: ImportSettings) => void;
  applyCorrections: (corrections: ImportCandidate[]) => void;
  removeItem: (item: ImportItem) => void;
  confirmImport: () => void;
  discardImport: () => void;
}

/** Imports into the list of the `listId` route parameter, or else into one named after the source. */
export function useWordImport(): WordImport {
  const targetList = useListParam('listId');
  const { services, overlay } = useRuntime();
  const learner = useLearnerStores();
  const { runTask, ...taskState } = useImportTask();
  const [pastedText, setPastedText] = useDraft('import');
  const [pendingImport, setPendingImport] = useState<PendingImport | null>(null);

  function updateImport(changes: Partial<PendingImport>): void {
    setPendingImport((current) => current && { ...current, ...changes });
  }

  function runImportTask(
    task: (current: PendingImport, context: ImportContext) => Promise<void>,
  ): void {
    if (pendingImport) runTask((context) => task(pendingImport, context));
  }

  async function previewSource(source: ImportSource, context: ImportContext): Promise<void> {
    const preview = await buildImportPreview(source, {}, context);
    const list = { name: targetList?.name ?? toListName(source.name), isStudiedFirst: true };
    setPendingImport({ source, options: {}, settings: { list, shouldKeepNotes: true }, preview });
  }

  async function previewPickedFile(context: ImportContext): Promise<void> {
    const file = await services.files.pickFile();
    if (file) await previewSource(await readImportFile(file, context), context);
  }

  async function storeImport(
    { source, preview, settings }: PendingImport,
    context: ImportContext,
  ): Promise<void> {
    // The transaction is synchronous, so the screen must render its busy state first.
    await context.reportProgress(1);
    const listIds = saveImport(learner, preview, settings);
    if ('text' in source && source.text === pastedText) setPastedText('');

    const { catalogWordCount, customWordCount } = countItems(preview);
    overlay.showToast(`Added ${formatCount(catalogWordCount + customWordCount, 'word')}.`);
    const [id] = listIds;
    if (id && id !== targetList?.id && preview.format.type === 'list')
      router.replace(getGroupHref({ type: 'list', id }));
    else navigateBack();
  }

  return {
    ...taskState,
    pendingImport,
    pastedText,
    setPastedText,
    previewPickedFile: () => runTask(previewPickedFile),
    previewPastedText: () =>
      runTask((context) => previewSource({ name: '', text: pastedText }, context)),
    changeOptions: (options) =>
      runImportTask(async ({ source }, context) =>
        updateImport({ options, preview: await buildImportPreview(source, options, context) }),
      ),
    changeSettings: (settings) => updateImport({ settings }),
    applyCorrections: (corrections) =>
      runImportTask(async ({ preview }, context) =>
        updateImport({ preview: await correctItems(preview, corrections, context) }),
      ),
    removeItem(item) {
      if (pendingImport) updateImport({ preview: leaveOutItem(pendingImport.preview, item) });
    },
    confirmImport: () => runImportTask(storeImport),
    discardImport: () => setPendingImport(null),
  };
}
