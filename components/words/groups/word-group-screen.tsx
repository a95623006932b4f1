import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingGroupScreen } from '@/components/my-words/deleted-screen';
import { EmptyListState } from '@/components/my-words/empty-list-state';
import { ListMenu } from '@/components/my-words/list-menu';
import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { Column, Row } from '@/components/ui/layout';
import { RowList } from '@/components/ui/row-list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { WordRow } from '@/components/words/list/word-row';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { openGroupFlashcards, openGroupQuiz } from '@/hooks/navigation';
import { useGroupParams } from '@/hooks/words/use-group-params';
import { useGroupWords } from '@/hooks/words/use-group-words';
import { MIN_SOURCE_WORD_COUNT } from '@/shared/quiz/quiz-limits';
import type { WordGroup } from '@/shared/words/word-group';

import { GroupSummary } from './group-summary';

export function WordGroupScreen(): ReactElement {
  const { group } = useGroupParams();
  const { id } = useLocalSearchParams<{ id: string }>();
  if (!group) return <MissingGroupScreen groupId={id} />;

  const { list } = group;
  return (
    <Screen>
      <Header
        title={group.kindLabel}
        left={<BackButton />}
        right={list && <ListMenu list={list} />}
      />
      {list && group.words.length === 0 ? (
        <EmptyListState list={list} />
      ) : (
        <GroupOverview group={group} />
      )}
    </Screen>
  );
}

function GroupOverview({ group }: { group: WordGroup }): ReactElement {
  const groupWords = useGroupWords(group);
  const { exam, words, counts } = groupWords;
  const canQuiz = counts.totalCount >= MIN_SOURCE_WORD_COUNT;

  return (
    <>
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
              onPress={() => openGroupFlashcards(group.key, exam)}
            />
          </Column>
          <Column flex={1}>
            <Button
              label="Quiz"
              isDisabled={!canQuiz}
              isFlexible
              onPress={() => openGroupQuiz(group.key, exam)}
            />
          </Column>
        </Row>
      </Footer>
    </>
  );
}
