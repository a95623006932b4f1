import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Spinner } from '@/components/ui/spinner';
import { useAiCall } from '@/hooks/assistant/use-ai-call';
import { describeAiFailure, OFFLINE_MESSAGE } from '@/hooks/failure-messages';
import { useIsOnline } from '@/hooks/use-is-online';
import type { QuizSession } from '@/shared/quiz/quiz-session';
import type { Account } from '@/stores/account/account';

interface GenerationStatusProps {
  account: Account;
  session: QuizSession;
}

export function GenerationStatus({ account, session }: GenerationStatusProps): ReactElement {
  const generation = useStore(account.quizGenerator, (state) => state[session.id]);
  const isOnline = useIsOnline();
  const runAiCall = useAiCall();
  const generateQuestions = (): Promise<void> => account.quizGenerator.generateQuestions(session);

  if (generation === 'in_progress') {
    return (
      <EmptyState
        title="Writing your quiz"
        hint={`${session.questionCount} questions are on their way.`}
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
