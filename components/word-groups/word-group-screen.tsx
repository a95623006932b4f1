import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { Column, Row } from '@/components/ui/layout';
import { RowList } from '@/components/ui/row-list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { WordRow } from '@/components/word-list/word-row';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { openGroupFlashcards, openGroupQuiz } from '@/hooks/navigation';
import { useGroupParams } from '@/hooks/words/use-group-params';
import { useGroupWords } from '@/hooks/words/use-group-words';
import { MIN_SOURCE_WORD_COUNT } from '@/shared/quiz/quiz-limits';
import type { WordGroup } from '@/shared/words/word-group';

import { GroupSummary } from './group-summary';

export function WordGroupScreen(): ReactElement {
  const { group } = useGroupParams();
  return group ? <GroupOverview group={group} /> : <NotFoundScreen subject="group" />;
}

function GroupOverview({ group }: { group: WordGroup }): ReactElement {
  const groupWords = useGroupWords(group);
  const { exam, words, counts } = groupWords;
  const canQuiz = counts.totalCount >= MIN_SOURCE_WORD_COUNT;

  return (
    <Screen>
      <Header title={group.kindLabel} left={<BackButton />} />
      <RowList
        header={<GroupSummary group={group} groupWords={groupWords} />}
        items={words}
        renderRow={(word) => <WordRow word={word} detail={word.definitions[0]} />}
      />
      <Footer>
        {!canQuiz && (
          <Text variant="caption" maxFontSizeMultiplier={LIMITED_FONT_SCALE} textAlign="center">
            A quiz needs at least {MIN_SOURCE_WORD_COUNT} words.
          </Text>
        )}
        <Row>
          <Column flex={1}>
            <Button
              label="Flashcards"
              tone="neutral"
              isFlexible
              maxFontScale={LIMITED_FONT_SCALE}
              onPress={() => openGroupFlashcards(group.key, exam)}
            />
          </Column>
          <Column flex={1}>
            <Button
              label="Quiz"
              isDisabled={!canQuiz}
              isFlexible
              maxFontScale={LIMITED_FONT_SCALE}
              onPress={() => openGroupQuiz(group.key, exam)}
            />
          </Column>
        </Row>
      </Footer>
    </Screen>
  );
}
