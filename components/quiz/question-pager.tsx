import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';

interface QuestionPagerProps {
  questionIndex: number;
  questionCount: number;
  /** Replaces "Next" on the last question. */
  finishLabel: string;
  onChange: (questionIndex: number) => void;
  onFinish: () => void;
}

export function QuestionPager({
  questionIndex,
  questionCount,
  finishLabel,
  onChange,
  onFinish,
}: QuestionPagerProps): ReactElement {
  return (
    <Row>
      <Button
        label="Back"
        tone="neutral"
        isFlexible
        isDisabled={questionIndex === 0}
        onPress={() => onChange(questionIndex - 1)}
      />
      {/* Separate keys make these two controls, so a double tap on Next does not finish. */}
      {questionIndex < questionCount - 1 ? (
        <Button key="next" label="Next" isFlexible onPress={() => onChange(questionIndex + 1)} />
      ) : (
        <Button key="finish" label={finishLabel} isFlexible onPress={onFinish} />
      )}
    </Row>
  );
}
