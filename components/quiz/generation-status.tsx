import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Spinner } from '@/components/ui/spinner';
import { useAiCall } from '@/hooks/assistant/use-ai-call';
import { describeAiFailure, OFFLINE_MESSAGE } from '@/hooks/failure-messages';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Quiz } from '@/shared/quiz/quiz';
import type { Account } from '@/stores/account/account';

interface GenerationStatusProps {
  account: Account;
  quiz: Quiz;
}

export function GenerationStatus({ account, quiz }: GenerationStatusProps): ReactElement {
  const generation = useStore(account.quizGenerator, (state) => state[quiz.id]);
  const isOnline = useIsOnline();
  const runAiCall = useAiCall();

  async function generateQuestions(): Promise<void> {
    const session = account.learner.quizzes.getAiSession(quiz.id);
    if (session) await account.quizGenerator.generateQuestions(session);
  }

  if (generation === 'in_progress') {
    return (
      <EmptyState
        title="Writing your quiz"
        hint={`${quiz.questionCount} questions are on their way.`}
      >
        <Spinner label="Generating questions" size="large" />
      </EmptyState>
    );
  }

  // With no stored error, generation began before a restart or on another device.
  const reason = generation ? describeAiFailure(generation) : "The questions didn't arrive.";
  return (
    <EmptyState title="This quiz isn't ready" hint={isOnline ? reason : OFFLINE_MESSAGE}>
      <Button
        label="Retry"
        isDisabled={!isOnline}
        onPress={() => runAiCall(generateQuestions, generateQuestions)}
      />
    </EmptyState>
  );
}
