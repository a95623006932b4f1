import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { getQuizHref } from '@/hooks/navigation';
import { ASSISTANT_NAMES } from '@/shared/assistant/providers';
import { countAnsweredItems, type Quiz } from '@/shared/quiz/quiz';
import { getScorePercentage } from '@/shared/quiz/quiz-results';
import { formatDateTime } from '@/shared/time/format-date';

import { MODE_LABELS } from './quiz-text';

function describeStatus(quiz: Quiz): string {
  switch (quiz.status) {
    case 'generating':
      return 'Waiting for questions';
    case 'failed':
      return "Couldn't be written";
    case 'ready':
      return `${quiz.questionCount} questions, not started`;
    case 'in_progress':
      return `${countAnsweredItems(quiz)} of ${quiz.questionCount} answered`;
    case 'completed':
      return `${quiz.score} / ${quiz.questionCount} · ${getScorePercentage(quiz)}%`;
  }
}

export function QuizRow({ quiz }: { quiz: Quiz }): ReactElement {
  const name = quiz.provider ? ASSISTANT_NAMES[quiz.provider] : MODE_LABELS[quiz.mode];
  return (
    <ListRow
      title={describeStatus(quiz)}
      subtitle={`${name} · ${formatDateTime(quiz.createdAt)}`}
      onPress={() => router.push(getQuizHref(quiz.id))}
    />
  );
}
