import type { ReactElement, ReactNode } from 'react';

import { Footer } from '@/components/ui/footer';
import { Row } from '@/components/ui/layout';
import { useGapFocus } from '@/hooks/questions/use-gap-focus';
import { usePracticeAnswer } from '@/hooks/questions/use-practice-answer';
import { canCheckAnswer, createEmptyAnswer, getInputType } from '@/shared/questions/edit-answer';
import type { Answer, Question } from '@/shared/questions/question';

import type { AnswerEditor } from './answer-props';
import { FeedbackCard } from './feedback-card';
import { FooterButton } from './footer-button';
import { QuestionBody } from './question-body';
import { QuestionScrollView } from './question-scroll-view';
import { RetryCard } from './retry-card';

export interface PracticeQuestionProps {
  question: Question;
  /** Scrolls with the question, above it. */
  header?: ReactNode;
  continueLabel: string;
  /** Offers "I don't know", which submits an empty answer. A typed question always does. */
  allowsUnknown?: boolean;
  /** Called exactly once. */
  onAnswer: (answer: Answer) => void;
  onContinue: () => void;
  onCannotListen?: () => void;
}

export function PracticeQuestion({
  question,
  header,
  continueLabel,
  allowsUnknown = false,
  onAnswer,
  onContinue,
  onCannotListen,
}: PracticeQuestionProps): ReactElement {
  const {
    answer,
    isFinal,
    isMissRecorded,
    retryReason,
    changeAnswer,
    submitAnswer,
    clearRetryReason,
  } = usePracticeAnswer(question, onAnswer);
  const gapFocus = useGapFocus();
  const inputType = getInputType(question);
  const canCheck = canCheckAnswer(question, answer);
  const isNearMiss = retryReason?.type === 'near-miss';

  function checkAnswer(): void {
    if (canCheck) submitAnswer(answer);
  }

  const editor: AnswerEditor = {
    gapFocus,
    submitsOnTap: inputType === 'single-choice',
    onChange: changeAnswer,
    onSubmit: checkAnswer,
    onCannotListen: isMissRecorded ? undefined : onCannotListen,
  };

  function renderButtons(): ReactElement | null {
    if (isFinal) return <FooterButton label={continueLabel} onPress={onContinue} />;
    if (isNearMiss) return <FooterButton label="Type it again" onPress={clearRetryReason} />;
    if (editor.submitsOnTap && !allowsUnknown) return null;

    const checkButton = <FooterButton label="Check" isDisabled={!canCheck} onPress={checkAnswer} />;
    const unknownButton = (
      <FooterButton
        label="I don't know"
        tone="neutral"
        onPress={() => submitAnswer(createEmptyAnswer(question))}
      />
    );
    return inputType === 'gaps' ? (
      <>
        <FooterButton label="Next gap" tone="neutral" onPress={gapFocus.focusNextGap} />
        {/* Filled gaps earn credit, which an empty answer would discard. */}
        {canCheck ? checkButton : unknownButton}
      </>
    ) : (
      <>
        {(allowsUnknown || inputType === 'word') && unknownButton}
        {!editor.submitsOnTap && checkButton}
      </>
    );
  }

  const buttons = renderButtons();
  const result = isFinal ? (
    <FeedbackCard question={question} answer={answer} isMissRecorded={isMissRecorded} isAnnounced />
  ) : (
    retryReason && <RetryCard question={question} reason={retryReason} />
  );

  return (
    <>
      <QuestionScrollView result={result} resultKey={retryReason?.type}>
        {header}
        <QuestionBody
          question={question}
          answer={answer}
          editor={isFinal || isNearMiss ? undefined : editor}
        />
      </QuestionScrollView>
      {buttons && (
        <Footer>
          <Row flexWrap="wrap">{buttons}</Row>
        </Footer>
      )}
    </>
  );
}
