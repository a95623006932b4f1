import { useEffect, useEffectEvent, useState } from 'react';

import { useLearnerStores } from '@/hooks/use-runtime';
import { getRemainingMs } from '@/shared/quiz/practice-transitions';
import type { Quiz } from '@/shared/quiz/quiz';
import type { Stopwatch } from '@/shared/time/stopwatch';

/** Shorter than a second, so that the display skips none. */
const TICK_INTERVAL_MS = 250;
/** The most time that a crash can leave uncounted. */
const SAVE_INTERVAL_MS = 5000;

/** Returns the time that remains of a timed set, in whole seconds, and finishes the set at zero. */
export function useCountdown(quiz: Quiz, stopwatch: Stopwatch): number {
  const { quizzes } = useLearnerStores();
  const [secondCount, setSecondCount] = useState(Math.ceil(getRemainingMs(quiz) / 1000));

  const handleTick = useEffectEvent(() => {
    // A flush since the last render has made `quiz` outdated.
    const currentQuiz = quizzes.getState().getQuiz(quiz.id) ?? quiz;
    const remainingMs = getRemainingMs(currentQuiz) - stopwatch.getUnflushedMs();
    const hasExpired = remainingMs <= 0;
    if (hasExpired || stopwatch.getUnflushedMs() >= SAVE_INTERVAL_MS) stopwatch.flushTime();
    if (hasExpired) quizzes.finishTimedSet(quiz.id);
    else setSecondCount(Math.ceil(remainingMs / 1000));
  });

  useEffect(() => {
    const timer = setInterval(() => handleTick(), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return secondCount;
}
