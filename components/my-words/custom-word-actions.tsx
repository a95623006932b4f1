import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { useLearnerStores } from '@/hooks/use-runtime';

const BUTTON_PROPS = {
  tone: 'neutral',
  size: 'small',
  isFlexible: true,
  maxFontScale: LIMITED_FONT_SCALE,
} as const;

export function CustomWordActions({ wordId }: { wordId: string }): ReactElement {
  const { myWords } = useLearnerStores();
  return (
    <Row>
      <Button
        {...BUTTON_PROPS}
        label="Edit"
        icon="create-outline"
        onPress={() => router.push({ pathname: '/my-words/[id]', params: { id: wordId } })}
      />
      <Button
        {...BUTTON_PROPS}
        label="Delete"
        icon="trash-outline"
        iconColor="dangerText"
        onPress={() => myWords.setCustomWordDeleted(wordId, true)}
      />
    </Row>
  );
}
