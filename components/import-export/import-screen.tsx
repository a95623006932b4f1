import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { useWordImport } from '@/hooks/import-export/use-word-import';

import { ImportPreviewView } from './import-preview-view';
import { SourceForm } from './source-form';

export function ImportScreen(): ReactElement {
  const wordImport = useWordImport();
  const { pendingImport } = wordImport;

  return (
    <Screen>
      {pendingImport ? (
        <ImportPreviewView wordImport={wordImport} pendingImport={pendingImport} />
      ) : (
        <SourceForm wordImport={wordImport} />
      )}
    </Screen>
  );
}
