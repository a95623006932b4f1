import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Column } from '@/components/ui/layout';
import type { PendingImport, WordImport } from '@/hooks/import-export/use-word-import';
import { countItems, hasEdits } from '@/shared/import-export/import-preview';
import type { ImportItem } from '@/shared/import-export/match-entries';
import { formatCount } from '@/shared/text/format-count';

import { EntryForm } from './entry-form';
import { PreviewList } from './preview-list';
import { StepHeader } from './step-header';
import { TaskStatus } from './task-status';

interface ImportPreviewViewProps {
  wordImport: WordImport;
  pendingImport: PendingImport;
}

export function ImportPreviewView({
  wordImport,
  pendingImport,
}: ImportPreviewViewProps): ReactElement {
  const [editedItem, setEditedItem] = useState<ImportItem | null>(null);
  const { preview } = pendingImport;
  const counts = countItems(preview);
  const wordCount = counts.catalogWordCount + counts.customWordCount;

  return (
    <>
      {/* The list stays mounted under the form, so that it keeps its scroll position. */}
      <Column flex={1} display={editedItem ? 'none' : 'flex'}>
        <StepHeader title="Import" hasEdits={hasEdits(preview)} onBack={wordImport.discardImport} />
        <PreviewList
          wordImport={wordImport}
          pendingImport={pendingImport}
          counts={counts}
          onEditItem={setEditedItem}
        />
        <Footer>
          <TaskStatus task={wordImport} />
          <Button
            label={`Add ${formatCount(wordCount, 'word')}`}
            isDisabled={wordCount === 0}
            isLoading={wordImport.isBusy}
            onPress={wordImport.confirmImport}
          />
        </Footer>
      </Column>
      {editedItem && (
        <EntryForm
          item={editedItem}
          onSave={(entry) => wordImport.applyCorrections([{ id: editedItem.id, entry }])}
          onLeaveOut={() => wordImport.removeItem(editedItem)}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
}
