import type { ReactElement, ReactNode } from 'react';

import { Footer } from '@/components/ui/footer';
import { useGapFocus } from '@/hooks/questions/use-gap-focus';
import { getInputType } from '@/shared/questions/edit-answer';
import type { Answer, Question } from '@/shared/questions/question';

import { FeedbackCard } from './feedback-card';
import { FooterButton } from './footer-button';
import { PracticeQuestion, type PracticeQuestionProps } from './practice-question';
import { QuestionBody } from './question-body';
import { QuestionScrollView } from './question-scroll-view';

interface PagedQuestionProps {
  question: Question;
  header?: ReactNode;
  answer: Answer;
  /** The content of the view's `Footer`. */
  footer: ReactNode;
}

interface TimedQuestionProps extends PagedQuestionProps {
  onChange: (answer: Answer) => void;
}

interface ReviewedQuestionProps extends PagedQuestionProps {
  /** True if `question` belongs to a timed set. */
  isTimed?: boolean;
}

type QuestionViewProps =
  | ({ mode: 'practice' } & PracticeQuestionProps)
  | ({ mode: 'timed' } & TimedQuestionProps)
  | ({ mode: 'review' } & ReviewedQuestionProps);

/** Fills a `Screen` below its header. It holds the state of one question, so give it a `key`. */
export function QuestionView(props: QuestionViewProps): ReactElement {
  switch (props.mode) {
    case 'practice':
      return <PracticeQuestion {...props} />;
    case 'timed':
      return <TimedQuestion {...props} />;
    case 'review':
      return <ReviewedQuestion {...props} />;
  }
}

function TimedQuestion({
  question,
  header,
  answer,
  footer,
  onChange,
}: TimedQuestionProps): ReactElement {
  const gapFocus = useGapFocus();
  return (
    <>
      <QuestionScrollView>
        {header}
        <QuestionBody question={question} answer={answer} editor={{ gapFocus, onChange }} />
      </QuestionScrollView>
      <Footer>
        {getInputType(question) === 'gaps' && (
          <FooterButton
            label="Next gap"
            tone="neutral"
            size="small"
            onPress={gapFocus.focusNextGap}
          />
        )}
        {footer}
      </Footer>
    </>
  );
}

function ReviewedQuestion({
  question,
  header,
  answer,
  footer,
  isTimed,
}: ReviewedQuestionProps): ReactElement {
  return (
    <>
      <QuestionScrollView>
        {header}
        <QuestionBody question={question} answer={answer} />
        <FeedbackCard question={question} answer={answer} isTimed={isTimed} />
      </QuestionScrollView>
      <Footer>{footer}</Footer>
    </>
  );
}
