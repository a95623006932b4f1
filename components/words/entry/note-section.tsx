import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { useWordProgress } from '@/hooks/use-progress';
import type { Word } from '@/shared/catalog/word-schema';

import { CardSection } from './card-section';

export function NoteSection({ word }: { word: Word }): ReactElement | null {
  const { note } = useWordProgress(word);
  if (note === '') return null;

  return (
    <CardSection title="My note">
      <Text>{note}</Text>
    </CardSection>
  );
}
