import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { openGroupFlashcards, openGroupQuiz } from '@/hooks/navigation';
import { useCatalog } from '@/hooks/use-catalog';
import { useProgressView } from '@/hooks/use-progress';
import { findLevel } from '@/shared/plan/levels';
import { countStages, getWordStage } from '@/shared/plan/word-stage';
import { MIN_SOURCE_WORD_COUNT } from '@/shared/quiz/quiz-limits';
import type { WordGroupKey } from '@/shared/words/word-selection';

import { StageBar } from './stage-bar';
import { StageLegend } from './stage-legend';
import { WordTile } from './word-tile';

export function LevelScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const level = findLevel(useCatalog(), id);
  const progressView = useProgressView();
  if (!level) return <NotFoundScreen subject="level" />;

  const { levelNumber, exam, words } = level;
  const groupKey: WordGroupKey = { type: 'level', id };
  const counts = countStages(words, progressView);

  return (
    <Screen>
      <Header title={`Level ${levelNumber}`} left={<BackButton />} />
      <ScrollContent>
        <StageBar counts={counts} />
        <StageLegend counts={counts} />
        <Row flexWrap="wrap" gap="$xs">
          {words.map((word) => (
            <WordTile key={word.id} word={word} stage={getWordStage(word, progressView)} />
          ))}
        </Row>
        <Text variant="caption" textAlign="center">
          Tap a word to see its meaning.
        </Text>
      </ScrollContent>
      <Footer>
        <Row alignItems="stretch">
          <Column flex={1}>
            <Button
              label="Flashcards"
              tone="neutral"
              isFlexible
              onPress={() => openGroupFlashcards(groupKey, exam)}
            />
          </Column>
          {words.length >= MIN_SOURCE_WORD_COUNT && (
            <Column flex={1}>
              <Button
                label="Test this level"
                isFlexible
                onPress={() => openGroupQuiz(groupKey, exam)}
              />
            </Column>
          )}
        </Row>
      </Footer>
    </Screen>
  );
}
