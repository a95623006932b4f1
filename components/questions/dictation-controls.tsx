import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { TextButton } from '@/components/ui/text-button';
import { useDictation } from '@/hooks/questions/use-dictation';

import type { AnswerProps } from './answer-props';

export function DictationControls({ question, editor }: AnswerProps): ReactElement {
  const speakWord = useDictation(question.parts[0]?.correctAnswers[0] ?? '', editor !== undefined);

  return (
    <Column alignItems="center">
      <Row flexWrap="wrap" justifyContent="center">
        <Button
          label="Replay"
          icon="volume-high"
          size="large"
          onPress={() => speakWord('normal')}
        />
        <Button label="Slower" tone="neutral" size="large" onPress={() => speakWord('slow')} />
      </Row>
      {editor?.onCannotListen && (
        <TextButton label="Can't listen now" onPress={editor.onCannotListen} />
      )}
    </Column>
  );
}
