import { router } from 'expo-router';

import { useAiCall } from '@/hooks/assistant/use-ai-call';
import { getQuizHref } from '@/hooks/navigation';
import type { Provider } from '@/shared/assistant/providers';
import { MIN_SOURCE_WORD_COUNT } from '@/shared/quiz/quiz-limits';
import type { QuizSession } from '@/shared/quiz/quiz-session';
import { listSourceWords } from '@/shared/quiz/quiz-words';
import type { Account } from '@/stores/account/account';
import type { QuizSetup } from '@/stores/quiz/quiz-store';

/** Returns `null` if the source has too few words, which Quiz setup then says. */
function openNewQuiz(
  { learner }: Account,
  formSetup: QuizSetup,
  provider: Provider,
): QuizSession | null {
  // Signing in can have changed the exam since `formSetup` was rendered. A group's is set by its route.
  const exam = formSetup.group ? formSetup.exam : learner.settings.getState().selectedExam;
  const setup = { ...formSetup, exam };
  const sourceWords = listSourceWords(learner.words.getState(), learner.progress.getState(), setup);
  if (sourceWords.length < MIN_SOURCE_WORD_COUNT) return null;

  const session = learner.quizzes.createAiQuiz(setup, provider);
  router.push(getQuizHref(session.id));
  return session;
}

export function useStartAiQuiz(): (setup: QuizSetup, provider: Provider) => void {
  const runAiCall = useAiCall();

  return (setup, provider) => {
    let session: QuizSession | null = null;
    async function generateQuiz(account: Account): Promise<void> {
      // A retry continues the session that is already open.
      if (!session) session = openNewQuiz(account, setup, provider);
      if (session) await account.quizGenerator.generateQuestions(session);
    }
    runAiCall(generateQuiz, generateQuiz);
  };
}
