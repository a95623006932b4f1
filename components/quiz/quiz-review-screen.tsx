import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { QuestionView } from '@/components/questions/question-view';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { navigateBack } from '@/hooks/navigation';
import { useQuiz } from '@/hooks/quiz/use-quizzes';
import { useChangeAnnouncement } from '@/hooks/use-change-announcement';

import { QuestionPager } from './question-pager';

/** The questions of a completed quiz, each with the learner's answer and its explanation. */
export function QuizReviewScreen(): ReactElement {
  const { id, index = '0' } = useLocalSearchParams<{ id: string; index?: string }>();
  const { quiz, isLoaded } = useQuiz(id);
  const [questionIndex, setQuestionIndex] = useState(Number(index));
  const items = quiz?.status === 'completed' ? quiz.items : [];
  const item = items[questionIndex];
  const title = `Review ${questionIndex + 1} of ${items.length}`;
  useChangeAnnouncement(title);

  if (!item) return isLoaded ? <NotFoundScreen subject="quiz" /> : <Screen>{null}</Screen>;

  return (
    <Screen>
      <Header
        title={title}
        left={<IconButton label="Close review" icon="close" onPress={navigateBack} />}
      />
      <QuestionView
        key={questionIndex}
        mode="review"
        question={item.question}
        answer={item.answer ?? []}
        isTimed={quiz?.mode === 'timed'}
        header={<ProgressBar label="Quiz progress" value={questionIndex + 1} max={items.length} />}
        footer={
          <QuestionPager
            questionIndex={questionIndex}
            questionCount={items.length}
            finishLabel="Results"
            onChange={setQuestionIndex}
            onFinish={navigateBack}
          />
        }
      />
    </Screen>
  );
}
