import type { GapFocus } from '@/hooks/questions/use-gap-focus';
import type { Answer, Question } from '@/shared/questions/question';

export interface AnswerEditor {
  gapFocus: GapFocus;
  /** True if choosing an option submits it. */
  submitsOnTap?: boolean;
  onChange: (answer: Answer) => void;
  /** Called by the return key of a typed word. */
  onSubmit?: () => void;
  onCannotListen?: () => void;
}

export interface AnswerProps {
  question: Question;
  answer: Answer;
  /** Without it, `answer` is read-only and marked as correct or incorrect. */
  editor?: AnswerEditor;
}
