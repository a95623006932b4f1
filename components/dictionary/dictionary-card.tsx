import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card, Column, Row } from '@/components/ui/layout';
import { Headword } from '@/components/words/entry/headword';
import { PronounceButton } from '@/components/words/entry/pronounce-button';
import { useSaveWord } from '@/hooks/my-words/use-save-word';
import type { DictionaryEntry } from '@/shared/dictionary/dictionary-entry';
import { toCustomWordId, toWord, type CustomEntry } from '@/shared/my-words/custom-word';

import { DictionaryCredit } from './dictionary-credit';
import { SenseList } from './sense-list';

interface DictionaryCardProps {
  entry: DictionaryEntry;
  /** Where the learner met the word. Without it, the example of the chosen sense is saved. */
  sentence?: string;
}

export function DictionaryCard({ entry, sentence }: DictionaryCardProps): ReactElement {
  const saveWord = useSaveWord();
  const [sense, setSense] = useState(entry.senses[0]);
  const customEntry: CustomEntry = {
    headword: entry.headword,
    meaning: sense.definition,
    partOfSpeech: sense.partOfSpeech,
    sentence: sentence || (sense.example ?? ''),
  };
  const word = toWord({ ...customEntry, id: toCustomWordId(entry.headword) });

  return (
    <Card>
      <Row>
        <Column flex={1}>
          <Headword word={word} variant="title" />
        </Column>
        <PronounceButton word={word} />
      </Row>
      <SenseList senses={entry.senses} selectedSense={sense} onSelect={setSense} />
      <Button label="Add to my words" icon="add" onPress={() => saveWord(customEntry)} />
      <DictionaryCredit />
    </Card>
  );
}
