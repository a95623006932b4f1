import type { ReactElement } from 'react';

import { QuestionView } from '@/components/questions/question-view';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { navigateBack } from '@/hooks/navigation';
import { useQuestionTimer } from '@/hooks/quiz/use-question-timer';
import { useLearnerStores } from '@/hooks/use-runtime';
import type { Answer } from '@/shared/questions/question';
import type { QuizItem } from '@/shared/quiz/practice-session';
import { countAnsweredItems, type Quiz } from '@/shared/quiz/quiz';

interface QuestionScreenProps {
  quiz: Quiz;
  item: QuizItem;
  questionIndex: number;
  onAnswer: () => void;
  onContinue: () => void;
}

/** One question of an untimed quiz, with feedback after its answer. */
export function QuestionScreen({
  quiz,
  item,
  questionIndex,
  onAnswer,
  onContinue,
}: QuestionScreenProps): ReactElement {
  const { quizzes } = useLearnerStores();
  const stopwatch = useQuestionTimer(quiz.id, questionIndex);
  const questionNumber = questionIndex + 1;
  const questionCount = quiz.items.length;

  function submitAnswer(answer: Answer): void {
    onAnswer();
    stopwatch.flushTime();
    quizzes.answerQuestion(quiz.id, questionIndex, answer);
  }

  return (
    <Screen>
      <Header
        title={`Question ${questionNumber} of ${questionCount}`}
        left={<IconButton label="Finish later" icon="close" onPress={navigateBack} />}
      />
      <QuestionView
        // "Can't listen now" replaces the question with one of another format.
        key={item.question.format}
        mode="practice"
        question={item.question}
        header={
          <ProgressBar label="Quiz progress" value={countAnsweredItems(quiz)} max={questionCount} />
        }
        continueLabel={questionNumber < questionCount ? 'Next question' : 'See results'}
        onAnswer={submitAnswer}
        onContinue={onContinue}
        onCannotListen={() => quizzes.replaceDictations(quiz.id)}
      />
    </Screen>
  );
}
