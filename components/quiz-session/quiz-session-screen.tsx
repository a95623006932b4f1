import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SignedInScreen } from '@/components/account/signed-in-screen';
import { QuizResultsScreen } from '@/components/quiz-results/quiz-results-screen';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { Screen } from '@/components/ui/screen';
import { useAnswerBatching } from '@/hooks/account/use-answer-batching';
import { useQuizSession } from '@/hooks/quiz/use-quiz-sessions';
import { useLearnerStores } from '@/hooks/use-runtime';

import { GenerationStatus } from './generation-status';
import { QuestionScreen } from './question-screen';

/** Shows a session in whichever status it has: the loader, a question or the results. */
export function QuizSessionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { quizzes } = useLearnerStores();
  const { session, isLoaded } = useQuizSession(id);
  /** The question just answered, which stays on screen with its explanation. */
  const [feedbackIndex, setFeedbackIndex] = useState<number>();
  useAnswerBatching(session?.status === 'ready' || session?.status === 'in_progress');

  if (!session) return isLoaded ? <NotFoundScreen subject="quiz" /> : <Screen>{null}</Screen>;
  if (session.status === 'generating' || session.status === 'failed') {
    return (
      <SignedInScreen title="AI quiz">
        {(account) => <GenerationStatus account={account} session={session} />}
      </SignedInScreen>
    );
  }

  const questionIndex =
    feedbackIndex ?? session.questions.findIndex(({ chosenIndex }) => chosenIndex === null);
  const question = session.questions[questionIndex];
  if (!question) return <QuizResultsScreen session={session} />;

  return (
    <QuestionScreen
      key={questionIndex}
      question={question}
      questionCount={session.questions.length}
      onAnswer={(chosenIndex) => {
        setFeedbackIndex(questionIndex);
        quizzes.answerQuestion(id, questionIndex, chosenIndex);
      }}
      onContinue={() => setFeedbackIndex(undefined)}
    />
  );
}
