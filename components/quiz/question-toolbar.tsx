import type { ReactElement } from 'react';

import { ReportButton } from '@/components/feedback/report-button';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { Question } from '@/shared/questions/question';

interface QuestionToolbarProps {
  question: Question;
  isGraded: boolean;
  completedCount: number;
  questionCount: number;
}

/** The report is displayed, so it includes the key only once the question is graded. */
function formatReport({ text, parts, explanation }: Question, isGraded: boolean): string {
  const optionLines = parts.flatMap((part) => part.options ?? []).map((option) => `• ${option}`);
  const answers = parts.flatMap((part) => part.correctAnswers).join(', ');
  const keyLines = isGraded ? [`Answer: ${answers}`, explanation] : [];
  return [text, ...optionLines, ...keyLines].join('\n');
}

/** The quiz's progress, and the button that reports `question`. */
export function QuestionToolbar({
  question,
  isGraded,
  completedCount,
  questionCount,
}: QuestionToolbarProps): ReactElement {
  return (
    <Row>
      <Column flex={1}>
        <ProgressBar label="Quiz progress" value={completedCount} max={questionCount} />
      </Column>
      <ReportButton subject="question" text={formatReport(question, isGraded)} />
    </Row>
  );
}
