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
import { DefinitionRow } from '@/components/word/definition-row';
import { getQuizHref, navigateBack } from '@/hooks/navigation';
import { useEarlierScores } from '@/hooks/quiz/use-earlier-scores';
import { useLearnerStores, useServices } from '@/hooks/use-runtime';
import type { QuizSession } from '@/shared/quiz/quiz-session';
import { getScorePercentage, isAnsweredCorrectly } from '@/shared/quiz/quiz-transitions';

import { ScoreChart } from './score-chart';
import { ScoreRing } from './score-ring';

function describeScore(percentage: number, earlierPercentages: number[]): string {
  if (percentage === 100) return 'A perfect score';
  if (earlierPercentages.length > 0 && percentage > Math.max(...earlierPercentages))
    return `Best of your last ${earlierPercentages.length + 1}`;
  return percentage >= 70 ? 'Nicely done' : 'Keep at it';
}

export function QuizResultsScreen({ session }: { session: QuizSession }): ReactElement {
  const { catalog } = useServices();
  const { quizzes } = useLearnerStores();
  const earlierPercentages = useEarlierScores(session);

  const percentage = getScorePercentage(session);
  const missedWords = session.questions
    .filter((question) => !isAnsweredCorrectly(question))
    .flatMap((question) => catalog.getWord(question.wordId) ?? []);

  return (
    <Screen>
      <Header title="Quiz results" />
      <ScrollContent>
        <Row flexWrap="wrap" gap="$xl" justifyContent="center">
          <ScoreRing percentage={percentage} />
          <Column>
            <Text
              variant="display"
              aria-label={`${session.score} of ${session.questionCount} correct`}
            >
              {session.score} / {session.questionCount}
            </Text>
            <Text>{describeScore(percentage, earlierPercentages)}</Text>
          </Column>
        </Row>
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
      </ScrollContent>
      <Footer>
        <Row>
          <Button
            label="Retry"
            tone="neutral"
            isFlexible
            onPress={() => router.replace(getQuizHref(quizzes.createRetry(session).id))}
          />
          <Button label="Done" isFlexible onPress={navigateBack} />
        </Row>
      </Footer>
    </Screen>
  );
}
