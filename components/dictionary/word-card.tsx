import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card, Column, Row } from '@/components/ui/layout';
import { NoticeLine } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Headword } from '@/components/words/entry/headword';
import { NoteSection } from '@/components/words/entry/note-section';
import { PhoneticLine } from '@/components/words/entry/phonetic-line';
import { PronounceButton } from '@/components/words/entry/pronounce-button';
import { Translation } from '@/components/words/entry/translation';
import { useSavedWordIds } from '@/hooks/dictionary/use-saved-word-ids';
import { useSaveWord } from '@/hooks/my-words/use-save-word';
import { useWordProgress } from '@/hooks/use-progress';
import type { Word } from '@/shared/catalog/word-schema';
import { formatSourceForm } from '@/shared/dictionary/term-result';
import type { TermInContext } from '@/shared/dictionary/text-terms';

interface WordCardProps extends TermInContext {
  word: Word;
  onOpen: () => void;
}

/** The catalog entry or custom word that `term` resolves to. */
export function WordCard({ word, term, sentence, onOpen }: WordCardProps): ReactElement {
  const { isLocked } = useWordProgress(word);
  const isSaved = useSavedWordIds().has(word.id);
  const saveWord = useSaveWord();
  const sourceForm = formatSourceForm(word, term);

  if (isLocked) {
    return (
      <Card>
        <Headword word={word} variant="title" />
        <Text color="$mutedText">This is a bonus word. Unlock it to see its meaning.</Text>
        <NoteSection word={word} />
        <Button label="Open word" icon="lock-closed" tone="neutral" onPress={onOpen} />
      </Card>
    );
  }

  return (
    <Card>
      <Row>
        <Column flex={1}>
          <Headword word={word} variant="title" />
          <PhoneticLine word={word} />
          {sourceForm !== undefined && <Text variant="caption">{sourceForm}</Text>}
        </Column>
        <PronounceButton word={word} />
      </Row>
      {word.definitions.map((definition) => (
        <Text key={definition}>{definition}</Text>
      ))}
      <Translation word={word} />
      {isSaved ? (
        <NoticeLine message="In my words" icon="checkmark-circle" color="successText" />
      ) : (
        <Button label="Add to my words" icon="add" onPress={() => saveWord({ word, sentence })} />
      )}
      <Button label="Open word" tone="neutral" onPress={onOpen} />
    </Card>
  );
}
