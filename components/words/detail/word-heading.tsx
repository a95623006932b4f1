import type { ReactElement } from 'react';

import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Headword } from '@/components/words/entry/headword';
import { PhoneticLine } from '@/components/words/entry/phonetic-line';
import { PronounceButton } from '@/components/words/entry/pronounce-button';
import { useSetting } from '@/hooks/use-setting';
import type { Word } from '@/shared/catalog/word-schema';

export function WordHeading({ word }: { word: Word }): ReactElement {
  const [accent] = useSetting('accent');
  return (
    <Row>
      <Column flex={1}>
        <Headword word={word} />
        <PhoneticLine word={word} />
        {word.spellingVariants && (
          <Text variant="caption">
            {accent === 'en-GB'
              ? `US spelling: ${word.headword}`
              : `British spelling: ${word.spellingVariants.join(', ')}`}
          </Text>
        )}
      </Column>
      <PronounceButton word={word} />
    </Row>
  );
}
