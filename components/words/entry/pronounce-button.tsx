import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useHeadword } from '@/hooks/words/use-headword';
import { usePronunciation } from '@/hooks/words/use-pronunciation';
import type { Word } from '@/shared/catalog/word-schema';

export function PronounceButton({ word }: { word: Word }): ReactElement {
  const headword = useHeadword(word);
  const playPronunciation = usePronunciation(word);
  return (
    <Button
      label={`Pronounce ${headword}`}
      icon="volume-high"
      isIconOnly
      onPress={playPronunciation}
    />
  );
}
