import { styled } from '@tamagui/core';
import { chunk } from 'es-toolkit/array/chunk';
import type { ReactElement } from 'react';

import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { toggleOption } from '@/shared/questions/edit-answer';
import { formatBlankNumber } from '@/shared/questions/format-labels';
import type { QuestionPart } from '@/shared/questions/question';

import type { AnswerProps } from './answer-props';
import { OptionButton, type OptionState } from './option-button';

/** Two share a row if every option fits half of it on one line. Otherwise they stack. */
const GridColumn = styled(Column, {
  flexGrow: 1,
  gap: '$sm',
  maxWidth: '100%',
  // Under 50, so that rounding never wraps the second column.
  minWidth: '49.9%',
  padding: '$xxs',
});

function getOptionState(isChosen: boolean, isCorrect: boolean, isGraded: boolean): OptionState {
  if (!isGraded) return isChosen ? 'chosen' : 'unchosen';
  if (isCorrect) return isChosen ? 'correct' : 'missed';
  return isChosen ? 'incorrect' : 'unchosen';
}

export function OptionGrid({ question, answer, editor }: AnswerProps): ReactElement {
  function renderOptions(
    { options = [], correctAnswers }: QuestionPart,
    partIndex: number,
  ): ReactElement[] {
    const selectionRole = correctAnswers.length > 1 ? 'checkbox' : 'radio';
    const chosen = answer[partIndex] ?? [];
    return options.map((option, index) => (
      <OptionButton
        key={index}
        text={option}
        role={editor && !editor.submitsOnTap ? selectionRole : 'button'}
        state={getOptionState(chosen.includes(option), correctAnswers.includes(option), !editor)}
        isDisabled={!editor}
        onPress={() => editor?.onChange(toggleOption(question, answer, partIndex, option))}
      />
    ));
  }

  const buttonsByPart = question.parts.map(renderOptions);
  const buttons = buttonsByPart.flat();
  const hasSeveralBlanks = buttonsByPart.length > 1;
  const columnCount = question.format === 'multiple-choice' ? 1 : 2;
  const columns = hasSeveralBlanks
    ? buttonsByPart
    : chunk(buttons, Math.ceil(buttons.length / columnCount));

  return (
    <Row alignItems="flex-start" flexWrap="wrap" gap={0} margin={-SPACING.xxs}>
      {columns.map((column, index) => {
        const label = `Blank ${formatBlankNumber(index)}`;
        return hasSeveralBlanks ? (
          <GridColumn key={index} role="group" aria-label={label}>
            <Text variant="overline">{label}</Text>
            {column}
          </GridColumn>
        ) : (
          <GridColumn key={index}>{column}</GridColumn>
        );
      })}
    </Row>
  );
}
