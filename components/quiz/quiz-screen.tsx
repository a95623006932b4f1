import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SignedInScreen } from '@/components/account/signed-in-screen';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { Screen } from '@/components/ui/screen';
import { useAnswerBatching } from '@/hooks/account/use-answer-batching';
import { useQuiz } from '@/hooks/quiz/use-quizzes';

import { GenerationStatus } from './generation-status';
import { QuestionScreen } from './question-screen';
import { QuizResultsScreen } from './quiz-results-screen';
import { TimedSetScreen } from './timed-set-screen';

/** Shows a quiz in whichever status it has: the loader, a question or the results. */
export function QuizScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { quiz, isLoaded } = useQuiz(id);
  /** The question just answered, which stays on screen with its explanation. */
  const [feedbackIndex, setFeedbackIndex] = useState<number>();
  useAnswerBatching(quiz?.status === 'ready' || quiz?.status === 'in_progress');

  if (!quiz) return isLoaded ? <NotFoundScreen subject="quiz" /> : <Screen>{null}</Screen>;
  if (quiz.status === 'generating' || quiz.status === 'failed') {
    return (
      <SignedInScreen title="AI quiz">
        {(account) => <GenerationStatus account={account} quiz={quiz} />}
      </SignedInScreen>
    );
  }
  if (quiz.mode === 'timed')
    return quiz.completedAt ? <QuizResultsScreen quiz={quiz} /> : <TimedSetScreen quiz={quiz} />;

  const questionIndex = feedbackIndex ?? quiz.items.findIndex(({ answer }) => answer === null);
  const item = quiz.items[questionIndex];
  if (!item) return <QuizResultsScreen quiz={quiz} />;

  return (
    <QuestionScreen
      key={questionIndex}
      quiz={quiz}
      item={item}
      questionIndex={questionIndex}
      onAnswer={() => setFeedbackIndex(questionIndex)}
      onContinue={() => setFeedbackIndex(undefined)}
    />
  );
}
