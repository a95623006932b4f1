import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Card } from '@/components/ui/layout';
import { useWordDetails } from '@/hooks/words/use-word-details';
import { findHookRanges } from '@/shared/catalog/memory-aids';
import type { Word } from '@/shared/catalog/word-schema';

import { BoldRanges } from './bold-ranges';
import { ConfusableList } from './confusable-list';
import { MorphemeList } from './morpheme-list';

/** The morphemes, mnemonic and confusable words that `word` has. The parent sets the gap. */
export function MemoryAids({ word }: { word: Word }): ReactElement {
  const { mnemonic } = useWordDetails(word);
  return (
    <>
      <MorphemeList word={word} />
      {mnemonic !== undefined && (
        <Card backgroundColor="$tint" flexDirection="row" padding="$sm">
          <Icon name="bulb-outline" />
          <BoldRanges text={mnemonic} ranges={findHookRanges(mnemonic)} />
        </Card>
      )}
      <ConfusableList word={word} />
    </>
  );
}
