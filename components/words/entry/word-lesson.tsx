import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from '@/components/ui/layout';
import type { Word } from '@/shared/catalog/word-schema';

import { DefinitionList } from './definition-list';
import { Headword } from './headword';
import { MemoryAids } from './memory-aids';
import { PhoneticLine } from './phonetic-line';

interface WordLessonProps {
  word: Word;
  headwordVariant?: 'display' | 'title';
  /** Shown beside the headword, such as a `PronounceButton`. */
  accessory?: ReactNode;
  /** Shown between the headword and the meaning. */
  children?: ReactNode;
}

/** The content of a card that teaches `word`: its meaning first, then its memory aids. */
export function WordLesson({
  word,
  headwordVariant,
  accessory,
  children,
}: WordLessonProps): ReactElement {
  return (
    <Column gap="$md">
      <Row>
        <Column flex={1}>
          <Headword word={word} variant={headwordVariant} />
          <PhoneticLine word={word} />
        </Column>
        {accessory}
      </Row>
      {children}
      <DefinitionList word={word} isCompact />
      <MemoryAids word={word} />
    </Column>
  );
}
