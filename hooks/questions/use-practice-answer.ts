import { useRef, useState } from 'react';

import { useCatalog } from '@/hooks/use-catalog';
import { createEmptyAnswer, getInputType } from '@/shared/questions/edit-answer';
import type { Answer, Question } from '@/shared/questions/question';
import { findRetryReason, type RetryReason } from '@/shared/questions/typed-attempt';

interface PracticeAnswer {
  answer: Answer;
  isFinal: boolean;
  /** True once a misspelled dictation was passed to `onAnswer`, so that later attempts do not count. */
  isMissRecorded: boolean;
  retryReason: RetryReason | undefined;
  changeAnswer: (answer: Answer) => void;
  submitAnswer: (answer: Answer) => void;
  clearRetryReason: () => void;
}

/** Holds the learner's attempts at `question`, and calls `onAnswer` once, with the one that is graded. */
export function usePracticeAnswer(
  question: Question,
  onAnswer: (answer: Answer) => void,
): PracticeAnswer {
  const catalog = useCatalog();
  const [draft, setDraft] = useState(() => createEmptyAnswer(question));
  const [finalAnswer, setFinalAnswer] = useState<Answer>();
  const [isMissRecorded, setIsMissRecorded] = useState(false);
  const [retryReason, setRetryReason] = useState<RetryReason>();
  // Two presses can arrive before the next render.
  const isRecordedRef = useRef(false);

  function recordAnswer(answer: Answer): void {
    if (isRecordedRef.current) return;
    isRecordedRef.current = true;
    onAnswer(answer);
  }

  function submitAnswer(answer: Answer): void {
    const reason = findRetryReason(catalog, question, answer);
    setRetryReason(reason);
    setDraft(createEmptyAnswer(question));
    if (!reason) {
      setFinalAnswer((current) => current ?? answer);
      recordAnswer(answer);
    } else if (question.format === 'dictation') {
      // Dictation tests spelling, so its first attempt is graded. Typing tests recall, so its last is.
      setIsMissRecorded(true);
      recordAnswer(answer);
    }
  }

  return {
    answer: finalAnswer ?? draft,
    isFinal: finalAnswer !== undefined,
    isMissRecorded,
    retryReason,
    changeAnswer: getInputType(question) === 'single-choice' ? submitAnswer : setDraft,
    submitAnswer,
    clearRetryReason: () => setRetryReason(undefined),
  };
}
