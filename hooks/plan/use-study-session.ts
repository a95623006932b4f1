import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useAnswerBatching } from '@/hooks/account/use-answer-batching';
import { useLearnerStores, useServices } from '@/hooks/use-runtime';
import type { Answer } from '@/shared/questions/question';
import { createStopwatch, type Stopwatch } from '@/shared/time/stopwatch';
import { createStudySession, type StudyMode, type StudyStep } from '@/stores/plan/study-session';

export interface StudyControls {
  step: StudyStep;
  completeStep: (correctWordIds: string[]) => void;
  answerQuestion: (answer: Answer) => void;
  leaveQuestion: () => void;
  stopDictation: () => void;
  undoStep: () => void;
}

/** Returns a function that gives the time since its last call, while focused and in the foreground. */
function useActiveTime(): () => number {
  const { getCurrentTime } = useServices();
  const isFocused = useIsFocused();
  const elapsedMsRef = useRef(0);
  const stopwatchRef = useRef<Stopwatch>(null);

  useEffect(() => {
    if (!isFocused) return;
    const stopwatch = createStopwatch(getCurrentTime, (durationMs) => {
      elapsedMsRef.current += durationMs;
    });
    stopwatchRef.current = stopwatch;
    stopwatch.setRunning(true);
    const subscription = AppState.addEventListener('change', (state) =>
      stopwatch.setRunning(state === 'active'),
    );
    return () => {
      subscription.remove();
      stopwatch.setRunning(false);
    };
  }, [getCurrentTime, isFocused]);

  return () => {
    stopwatchRef.current?.flushTime();
    const elapsedMs = elapsedMsRef.current;
    elapsedMsRef.current = 0;
    return elapsedMs;
  };
}

export function useStudySession(mode: StudyMode): StudyControls {
  const learner = useLearnerStores();
  const [session] = useState(() => createStudySession(learner, mode));
  const step = useStore(session);
  const takeElapsedMs = useActiveTime();
  useAnswerBatching(step.exercise !== undefined);

  return {
    step,
    completeStep: (correctWordIds) => session.completeStep(correctWordIds, takeElapsedMs()),
    answerQuestion: (answer) => session.answerQuestion(answer, takeElapsedMs()),
    leaveQuestion: () => session.leaveQuestion(takeElapsedMs()),
    stopDictation: session.stopDictation,
    undoStep: session.undoStep,
  };
}
