import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { ReportButton } from '@/components/feedback/report-button';
import { CustomWordActions } from '@/components/my-words/custom-word-actions';
import { WordListsRow } from '@/components/my-words/word-lists-row';
import { BackButton } from '@/components/ui/back-button';
import { Header } from '@/components/ui/header';
import { Card, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { DefinitionList } from '@/components/words/entry/definition-list';
import { MemoryAids } from '@/components/words/entry/memory-aids';
import { useWordProgress } from '@/hooks/use-progress';
import { useLearnerStores } from '@/hooks/use-runtime';
import type { Word } from '@/shared/catalog/word-schema';

import { AskBar } from './ask-bar';
import { MarkButtons } from './mark-buttons';
import { NoteField } from './note-field';
import { RelatedWords } from './related-words';
import { UsageSections } from './usage-sections';
import { WordHeading } from './word-heading';

export function WordEntry({ word }: { word: Word }): ReactElement {
  const { markSeen, changeProgress } = useLearnerStores().progress;
  const { mastered } = useWordProgress(word);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => markSeen(word.id), [markSeen, word.id]);

  /** The note is the last item, and the keyboard shrinks the scroll view. */
  function keepNoteVisible(): void {
    if (isEditingNote) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <Screen>
      <Header title="Word" left={<BackButton />} right={<MarkButtons word={word} />} />
      <ScrollContent
        ref={scrollViewRef}
        onLayout={keepNoteVisible}
        onContentSizeChange={keepNoteVisible}
      >
        <WordHeading word={word} />
        <Card backgroundColor="$tint">
          <DefinitionList word={word} />
        </Card>
        <MemoryAids word={word} />
        <UsageSections word={word} />
        <RelatedWords title="Synonyms" terms={word.synonyms} />
        <RelatedWords title="Antonyms" terms={word.antonyms} />
        {word.isCustom ? (
          <CustomWordActions wordId={word.id} />
        ) : (
          <Row>
            <Text variant="caption" flex={1} textAlign="right">
              Found a mistake?
            </Text>
            <ReportButton
              subject="word"
              text={[word.headword, ...word.definitions, ...word.examples].join('\n')}
            />
          </Row>
        )}
        <WordListsRow word={word} />
        <SwitchRow
          title="Mastered"
          isChecked={mastered}
          onChange={(isChecked) => changeProgress(word.id, { mastered: isChecked })}
        />
        <NoteField word={word} isFocused={isEditingNote} onFocusChange={setIsEditingNote} />
      </ScrollContent>
      {!isEditingNote && <AskBar word={word} />}
    </Screen>
  );
}
