import { useState } from 'react';

import { useLearnerStores, useServices } from '@/hooks/use-runtime';
import {
  CARDS_PER_MINUTE,
  getDailyCardCount,
  listPlanWords,
  planCards,
} from '@/shared/plan/daily-plan';
import { listStartedWords } from '@/shared/plan/plan-context';
import { listMostMissedWords } from '@/shared/plan/statistics';
import { advanceQueue, createStudyQueue, type StudyQueue } from '@/shared/plan/study-queue';
import { toLocalDate } from '@/shared/time/local-date';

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
  const { catalog, getCurrentTime } = useServices();
  const { progress, settings, studyDays, recordReview } = useLearnerStores();

  function createQueue(): StudyQueue {
    const today = toLocalDate(getCurrentTime());
    const context = { catalog, view: progress.getState(), settings: settings.getState(), today };
    if (mode === 'missed')
      return createStudyQueue(listMostMissedWords(listStartedWords(context)), Infinity);

    const cardCount =
      mode === 'extra'
        ? EXTRA_MINUTES * CARDS_PER_MINUTE
        : getDailyCardCount(context) - studyDays.getState().countUsedPlanCards(today);
    return createStudyQueue(listPlanWords(planCards(context, cardCount)), cardCount);
  }

  const [state, setState] = useState<Omit<StudySession, 'answerCard'>>(() => ({
    queue: createQueue(),
    undoAnswer: undefined,
  }));

  function answerCard(isCorrect: boolean): void {
    const card = state.queue.cards[state.queue.cardIndex];
    if (!card) return;
    const undoReview = recordReview(card.word.id, isCorrect, 'plan');
    setState({
      queue: advanceQueue(state.queue, isCorrect),
      undoAnswer() {
        undoReview();
        setState(state);
      },
    });
  }

  return { ...state, answerCard };
}
