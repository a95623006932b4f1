import { useState, type ReactElement } from 'react';

import { QuestionView } from '@/components/questions/question-view';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { navigateBack } from '@/hooks/navigation';
import { useQuestionTimer } from '@/hooks/quiz/use-question-timer';
import { useChangeAnnouncement } from '@/hooks/use-change-announcement';
import { useLearnerStores } from '@/hooks/use-runtime';
import { listIncompleteIndexes, type Quiz } from '@/shared/quiz/quiz';
import { formatCount } from '@/shared/text/format-count';

import { Countdown } from './countdown';
import { QuestionPager } from './question-pager';

export function TimedSetScreen({ quiz }: { quiz: Quiz }): ReactElement {
  const { id, items, questionCount } = quiz;
  const { quizzes } = useLearnerStores();
  const incompleteIndexes = listIncompleteIndexes(quiz);
  const [questionIndex, setQuestionIndex] = useState(incompleteIndexes[0] ?? questionCount - 1);
  const [isConfirming, setIsConfirming] = useState(false);
  const stopwatch = useQuestionTimer(id, questionIndex);
  const item = items[questionIndex];
  const position = `${questionIndex + 1} of ${questionCount}`;
  const completedCount = questionCount - incompleteIndexes.length;
  useChangeAnnouncement(`Question ${position}`);

  function showQuestion(index: number): void {
    stopwatch.flushTime();
    setQuestionIndex(index);
  }

  function finishSet(): void {
    stopwatch.flushTime();
    quizzes.finishTimedSet(id);
  }

  return (
    <Screen>
      <Header
        title={position}
        left={<IconButton label="Finish later" icon="close" onPress={navigateBack} />}
        right={<Countdown quiz={quiz} stopwatch={stopwatch} />}
      />
      {item && (
        <QuestionView
          key={questionIndex}
          mode="timed"
          question={item.question}
          answer={item.answer ?? []}
          header={<ProgressBar label="Quiz progress" value={completedCount} max={questionCount} />}
          footer={
            <QuestionPager
              questionIndex={questionIndex}
              questionCount={questionCount}
              finishLabel="Finish"
              onChange={showQuestion}
              onFinish={incompleteIndexes.length > 0 ? () => setIsConfirming(true) : finishSet}
            />
          }
          onChange={(answer) => quizzes.answerQuestion(id, questionIndex, answer)}
        />
      )}
      {isConfirming && (
        <ConfirmationSheet
          title="Finish the set?"
          message={`You have ${formatCount(incompleteIndexes.length, 'question')} left to answer.`}
          confirmLabel="Finish anyway"
          onConfirm={finishSet}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
