import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { getInputType } from '@/shared/questions/edit-answer';
import { getQuestionLabel } from '@/shared/questions/format-labels';

import type { AnswerProps } from './answer-props';
import { DictationControls } from './dictation-controls';
import { GapPassage } from './gap-passage';
import { OptionGrid } from './option-grid';
import { QuestionText } from './question-text';
import { WordInput } from './word-input';

/** The label, the text and the inputs of a question. */
export function QuestionBody(props: AnswerProps): ReactElement {
  const { question, answer } = props;
  const inputType = getInputType(question);

  return (
    <>
      <Text variant="overline">{getQuestionLabel(question)}</Text>
      {question.format === 'dictation' && <DictationControls {...props} />}
      {inputType === 'gaps' ? (
        <GapPassage {...props} />
      ) : (
        <>
          <QuestionText question={question} answer={answer} isGraded={!props.editor} />
          {inputType === 'word' ? <WordInput {...props} /> : <OptionGrid {...props} />}
        </>
      )}
    </>
  );
}
