import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { DefinitionRow } from '@/components/words/entry/definition-row';
import { getQuizHref, navigateBack } from '@/hooks/navigation';
import { useEarlierScores } from '@/hooks/quiz/use-earlier-scores';
import { useCatalog } from '@/hooks/use-catalog';
import { useLearnerStores } from '@/hooks/use-runtime';
import type { Quiz } from '@/shared/quiz/quiz';
import { getScorePercentage, listMissedWordIds } from '@/shared/quiz/quiz-results';

import { FormatResults } from './format-results';
import { QuestionList } from './question-list';
import { ScoreChart } from './score-chart';
import { ScoreRing } from './score-ring';

function describeScore(percentage: number, earlierPercentages: number[]): string {
  if (percentage === 100) return 'A perfect score';
  if (earlierPercentages.length > 0 && percentage > Math.max(...earlierPercentages))
    return `Best of your last ${earlierPercentages.length + 1}`;
  return percentage >= 70 ? 'Nicely done' : 'Keep at it';
}

export function QuizResultsScreen({ quiz }: { quiz: Quiz }): ReactElement {
  const catalog = useCatalog();
  const { quizzes } = useLearnerStores();
  const earlierPercentages = useEarlierScores(quiz);

  const percentage = getScorePercentage(quiz);
  const missedWords = listMissedWordIds(quiz.items, quiz.mode).flatMap(
    (id) => catalog.getWord(id) ?? [],
  );

  return (
    <Screen>
      <Header title="Quiz results" />
      <ScrollContent>
        <Row flexWrap="wrap" gap="$xl" justifyContent="center">
          <ScoreRing percentage={percentage} />
          <Column>
            <Text variant="display" aria-label={`${quiz.score} of ${quiz.questionCount} correct`}>
              {quiz.score} / {quiz.questionCount}
            </Text>
            <Text>{describeScore(percentage, earlierPercentages)}</Text>
          </Column>
        </Row>
        <FormatResults items={quiz.items} />
        <Section title="Past scores">
          <ScoreChart percentages={[...earlierPercentages, percentage]} />
        </Section>
        {missedWords.length > 0 && (
          <Section title="Missed words">
            {missedWords.map((word) => (
              <DefinitionRow key={word.id} word={word} />
            ))}
          </Section>
        )}
        <QuestionList quiz={quiz} />
      </ScrollContent>
      <Footer>
        <Row>
          <Button
            label="Retry"
            tone="neutral"
            isFlexible
            isDisabled={quiz.items.length === 0}
            onPress={() => router.replace(getQuizHref(quizzes.createRetry(quiz)))}
          />
          <Button label="Done" isFlexible onPress={navigateBack} />
        </Row>
      </Footer>
    </Screen>
  );
}
