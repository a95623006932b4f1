import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { getQuizHref } from '@/hooks/navigation';
import { ASSISTANT_NAMES } from '@/shared/assistant/providers';
import { countAnswers, type QuizSession } from '@/shared/quiz/quiz-session';
import { getScorePercentage } from '@/shared/quiz/quiz-transitions';
import { formatDateTime } from '@/shared/time/format-date';

function describeStatus(session: QuizSession): string {
  switch (session.status) {
    case 'generating':
      return 'Waiting for questions';
    case 'failed':
      return "Couldn't be written";
    case 'ready':
      return `${session.questionCount} questions, not started`;
    case 'in_progress':
      return `${countAnswers(session)} of ${session.questionCount} answered`;
    case 'completed':
      return `${session.score} / ${session.questionCount} · ${getScorePercentage(session)}%`;
  }
}

export function QuizSessionRow({ session }: { session: QuizSession }): ReactElement {
  const author = session.provider ? ASSISTANT_NAMES[session.provider] : 'Practice';
  return (
    <ListRow
      title={describeStatus(session)}
      subtitle={`${author} · ${formatDateTime(session.createdAt)}`}
      onPress={() => router.push(getQuizHref(session.id))}
    />
  );
}
