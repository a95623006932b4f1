import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/use-catalog';
import { useProgressView } from '@/hooks/use-progress';
import { useSetting } from '@/hooks/use-setting';
import { FORMAT_LABELS } from '@/shared/questions/format-labels';
import {
  findBankQuestions,
  listPracticeFormats,
  type PracticeFormat,
} from '@/shared/quiz/practice-questions';
import { MIN_SOURCE_WORD_COUNT } from '@/shared/quiz/quiz-limits';
import { listSourceWords } from '@/shared/quiz/quiz-words';
import { formatCount } from '@/shared/text/format-count';
import type { PracticeSetup } from '@/stores/quiz/quiz-store';

import { MODE_LABELS, TOO_FEW_WORDS_MESSAGE } from './quiz-text';

interface PracticeSheetProps {
  setup: PracticeSetup;
  /** `format` is `undefined` for a mix. */
  onStart: (format: PracticeFormat | undefined) => void;
  onClose: () => void;
}

function describeShortage(bankQuestionCount: number): string {
  return bankQuestionCount === 0
    ? "These words have no such exam questions, so you'll get word drills."
    : `These words have ${formatCount(bankQuestionCount, 'exam question')}. Word drills make up the rest.`;
}

export function PracticeSheet({ setup, onStart, onClose }: PracticeSheetProps): ReactElement {
  const { mode } = setup;
  const [selectedExam] = useSetting('selectedExam');
  const [format, setFormat] = useState<PracticeFormat>();
  const words = listSourceWords(useCatalog(), useProgressView(), setup);
  const formats = listPracticeFormats(mode, selectedExam);
  const hasEnoughWords = words.length >= MIN_SOURCE_WORD_COUNT;
  const questionCount = Math.min(setup.questionCount, words.length);
  const bankQuestionCount = findBankQuestions(words, format ? [format] : formats).length;

  return (
    <Sheet title={MODE_LABELS[mode]} onClose={onClose}>
      {formats.length > 1 && (
        <ChipGroup
          label="Question format"
          options={[undefined, ...formats]}
          value={format}
          getOptionLabel={(option) => (option ? FORMAT_LABELS[option] : 'Mixed')}
          onChange={setFormat}
        />
      )}
      {hasEnoughWords ? (
        <Text>
          {mode === 'timed'
            ? `${questionCount} questions against the clock, which stops when you leave. Answers come at the end.`
            : `${questionCount} questions, each explained as you answer.`}
        </Text>
      ) : (
        <Notice message={TOO_FEW_WORDS_MESSAGE} />
      )}
      {hasEnoughWords && mode !== 'drill' && bankQuestionCount < questionCount && (
        <Notice message={describeShortage(bankQuestionCount)} />
      )}
      <Button label="Start" isDisabled={!hasEnoughWords} onPress={() => onStart(format)} />
    </Sheet>
  );
}
