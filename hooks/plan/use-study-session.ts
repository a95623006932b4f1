import { useState } from 'react';

import { useAnswerBatching } from '@/hooks/account/use-answer-batching';
import { useLearnerStores } from '@/hooks/use-runtime';
import { CARDS_PER_MINUTE, listPlanWords, planCards } from '@/shared/plan/daily-plan';
import { listStartedWords } from '@/shared/plan/plan-context';
import { listMostMissedWords } from '@/shared/plan/statistics';
import { advanceQueue, createStudyQueue, type StudyQueue } from '@/shared/plan/study-queue';
import { readPlanState } from '@/stores/plan-state';

export const EXTRA_MINUTES = 5;

/** What a session studies: the rest of today's plan, extra minutes of it, or the most missed words. */
export type StudyMode = 'today' | 'extra' | 'missed';

interface StudySession {
  queue: StudyQueue;
  answerCard: (isCorrect: boolean) => void;
  /** `undefined` before the first answer. */
  undoAnswer: (() => void) | undefined;
}

export function useStudySession(mode: StudyMode): StudySession {
  const learner = useLearnerStores();

  function createQueue(): StudyQueue {
    const { context, remainingCardCount } = readPlanState(learner);
    if (mode === 'missed')
      return createStudyQueue(listMostMissedWords(listStartedWords(context)), Infinity);

    const cardCount = mode === 'extra' ? EXTRA_MINUTES * CARDS_PER_MINUTE : remainingCardCount;
    return createStudyQueue(listPlanWords(planCards(context, cardCount)), cardCount);
  }

  const [state, setState] = useState<Omit<StudySession, 'answerCard'>>(() => ({
    queue: createQueue(),
    undoAnswer: undefined,
  }));

  useAnswerBatching(state.queue.cardIndex < state.queue.cards.length);

  function answerCard(isCorrect: boolean): void {
    const card = state.queue.cards[state.queue.cardIndex];
    if (!card) return;
    const queue = advanceQueue(state.queue, isCorrect);
    // The last answer also uses the cards that were reserved for misses, so the day ends with its session.
    const completesDay = mode === 'today' && queue.cardIndex === queue.cards.length;
    const unusedCardCount = completesDay ? Math.max(0, queue.maxCardCount - queue.cardIndex) : 0;
    const undoReview = learner.recordReview(card.word.id, isCorrect, 'plan', 1 + unusedCardCount);
    setState({
      queue,
      undoAnswer() {
        undoReview();
        setState(state);
      },
    });
  }

  return { ...state, answerCard };
}
