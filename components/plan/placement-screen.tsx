import { useState, type ReactElement } from 'react';

import { AnswerOption } from '@/components/quiz-session/answer-option';
import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { Headword } from '@/components/word/headword';
import { navigateBack } from '@/hooks/navigation';
import { useChangeAnnouncement } from '@/hooks/use-change-announcement';
import { useServices } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';
import { createPlacementQuestions, scorePlacement } from '@/shared/plan/placement';
import { formatCount } from '@/shared/text/format-count';

export function PlacementScreen(): ReactElement {
  const { catalog, random } = useServices();
  const [knownBandCount, setKnownBandCount] = useSetting('knownBandCount');
  const [questions] = useState(() => createPlacementQuestions(catalog, random));
  const [answerResults, setAnswerResults] = useState<boolean[]>([]);
  const isFinished = scorePlacement(answerResults, questions.length) !== null;
  const question = isFinished ? undefined : questions[answerResults.length];
  const knownWordCount = catalog.frequencyBands.slice(0, knownBandCount).flat().length;
  useChangeAnnouncement(question?.word.headword ?? 'Check finished');

  function recordAnswer(isCorrect: boolean): void {
    const newResults = [...answerResults, isCorrect];
    const bandCount = scorePlacement(newResults, questions.length);
    setAnswerResults(newResults);
    if (bandCount !== null) setKnownBandCount(bandCount);
  }

  return (
    <Screen>
      <Header title="Quick check" left={<BackButton />} />
      {question ? (
        <ScrollContent key={question.word.id}>
          <ProgressBar label="Check progress" value={answerResults.length} max={questions.length} />
          <Text variant="caption">
            Choose the meaning, and please don&apos;t guess. The words get harder.
          </Text>
          <Headword word={question.word} />
          {question.options.map((option) => (
            <AnswerOption
              key={option.id}
              text={option.definitions[0]}
              state="selectable"
              onPress={() => recordAnswer(option === question.word)}
            />
          ))}
          <Button label="I don't know" tone="neutral" onPress={() => recordAnswer(false)} />
        </ScrollContent>
      ) : (
        <EmptyState
          title={knownWordCount > 0 ? 'You have a head start' : "We'll start from the top"}
          hint={
            knownWordCount > 0
              ? `You very likely know ${formatCount(knownWordCount, 'common word')}, so your plan leaves them for last. None is marked as mastered.`
              : 'Your plan begins with the most important words and skips none.'
          }
        >
          <Button label="Done" onPress={navigateBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
