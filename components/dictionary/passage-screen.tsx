import { useState, type ReactElement } from 'react';

import { ExamMenu } from '@/components/exam/exam-menu';
import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { TextField } from '@/components/ui/text-field';
import { useCatalog } from '@/hooks/use-catalog';
import { useDraft } from '@/hooks/use-draft';
import {
  findPassageWords,
  MAX_PASSAGE_LENGTH,
  type PassageWord,
} from '@/shared/dictionary/passage-words';
import { formatCount, formatNumber } from '@/shared/text/format-count';

import { PassageResult } from './passage-result';

const LIMIT_TEXT = formatCount(MAX_PASSAGE_LENGTH, 'character');

export function PassageScreen(): ReactElement {
  const catalog = useCatalog();
  const [passage, setPassage] = useDraft('passage');
  const [passageWords, setPassageWords] = useState<PassageWord[] | null>(null);
  const isTooLong = passage.length > MAX_PASSAGE_LENGTH;

  return (
    <Screen>
      <Header title="Passage" left={<BackButton />} right={<ExamMenu />} />
      {passageWords ? (
        <PassageResult passageWords={passageWords} onEdit={() => setPassageWords(null)} />
      ) : (
        <>
          <ScrollContent>
            <Text color="$mutedText">
              Paste from an article, a book or a practice test to see the exam words in it that you
              have not mastered.
            </Text>
            <TextField
              label="Passage"
              placeholder="Paste your text here"
              value={passage}
              autoCorrect={false}
              minHeight={200}
              multiline
              onChangeText={setPassage}
            />
            {isTooLong && (
              <Notice
                icon="warning"
                message={`A passage can have ${LIMIT_TEXT}. Paste it in parts.`}
              />
            )}
            <Row>
              <Text
                variant="caption"
                flex={1}
              >{`${formatNumber(passage.length)} of ${LIMIT_TEXT}`}</Text>
              <TextButton
                label="Clear"
                isDisabled={passage === ''}
                onPress={() => setPassage('')}
              />
            </Row>
          </ScrollContent>
          <Footer>
            <Button
              label="Find exam words"
              isDisabled={isTooLong || passage.trim() === ''}
              onPress={() => setPassageWords(findPassageWords(catalog, passage))}
            />
          </Footer>
        </>
      )}
    </Screen>
  );
}
