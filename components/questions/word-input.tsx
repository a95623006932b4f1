import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Card } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { setTypedText } from '@/shared/questions/edit-answer';
import { gradeAnswer } from '@/shared/questions/grade-answer';

import type { AnswerProps } from './answer-props';
import { getSpellingInputProps } from './spelling-input-props';

const MAX_TEXT_LENGTH = 100;

export function WordInput({ question, answer, editor }: AnswerProps): ReactElement | null {
  const typedText = answer[0]?.[0] ?? '';

  if (editor) {
    return (
      <TextField
        {...getSpellingInputProps(question.parts[0]?.correctAnswers[0] ?? '')}
        label="Your answer"
        placeholder="Your answer"
        autoFocus
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
        submitBehavior="submit"
        value={typedText}
        onChangeText={(text) => editor.onChange(setTypedText(question, answer, 0, text))}
        onSubmitEditing={editor.onSubmit}
      />
    );
  }
  if (!typedText) return null;

  const { isCorrect } = gradeAnswer(question, answer);
  return (
    <Card
      alignItems="center"
      backgroundColor={isCorrect ? '$success' : '$danger'}
      flexDirection="row"
      padding="$md"
    >
      <Text
        variant="label"
        aria-label={`${typedText}, your answer, ${isCorrect ? 'correct' : 'incorrect'}`}
        color="$textOnFill"
        flex={1}
      >
        {typedText}
      </Text>
      <Icon name={isCorrect ? 'checkmark' : 'close'} color="textOnFill" />
    </Card>
  );
}
