import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/layout';
import { ToolbarButton } from '@/components/ui/toolbar-button';
import { useLearnerStores } from '@/hooks/use-runtime';

export function CustomWordActions({ wordId }: { wordId: string }): ReactElement {
  const { myWords } = useLearnerStores();
  return (
    <Row>
      <ToolbarButton
        label="Edit"
        icon="create-outline"
        onPress={() => router.push({ pathname: '/my-words/[id]', params: { id: wordId } })}
      />
      <ToolbarButton
        label="Delete"
        icon="trash-outline"
        iconColor="dangerText"
        onPress={() => myWords.setCustomWordDeleted(wordId, true)}
      />
    </Row>
  );
}
