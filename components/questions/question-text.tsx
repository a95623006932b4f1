import type { ReactElement } from 'react';

import { LookUpWords } from '@/components/dictionary/look-up-words';
import { Text } from '@/components/ui/text';
import { formatBlankNumber } from '@/shared/questions/format-labels';
import { BLANK, type Answer, type Question } from '@/shared/questions/question';
import { parseTextSegments, type TextSegment } from '@/shared/questions/text-segments';

const PASSAGE_FONT = { fontSize: 17, lineHeight: 26 };

interface QuestionTextProps {
  question: Question;
  answer: Answer;
  /** Fills the blanks with the correct options in place of the chosen ones, and enables look-up. */
  isGraded: boolean;
}

export function QuestionText({ question, answer, isGraded }: QuestionTextProps): ReactElement {
  const { format, parts, text } = question;
  // A model or a learner wrote this text, so it has no markup.
  if (format === 'multiple-choice') {
    return (
      <Text variant="heading" testID="question-stem">
        {isGraded ? <LookUpWords text={text} /> : text}
      </Text>
    );
  }

  function getBlankValue(partIndex: number): string | undefined {
    const part = parts[partIndex];
    if (!part?.options) return undefined;
    return (isGraded ? part.correctAnswers : answer[partIndex])?.join(' / ');
  }

  function formatSegment(segment: TextSegment): string {
    if (segment.type !== 'blank') return segment.text;
    const value = getBlankValue(segment.partIndex) || BLANK;
    return parts.length > 1 ? `${formatBlankNumber(segment.partIndex)}\u00a0${value}` : value;
  }

  const segments = parseTextSegments(text);
  const segmentTexts = segments.map(formatSegment);
  const fullText = segmentTexts.join('');
  const spokenText = fullText.replaceAll(BLANK, 'blank');
  const getOffset = (index: number): number => segmentTexts.slice(0, index).join('').length;

  return (
    <Text {...PASSAGE_FONT} aria-label={spokenText} testID="question-stem">
      {segments.map((segment, index) => {
        const isFilledBlank = segment.type === 'blank' && getBlankValue(segment.partIndex);
        const content = isGraded ? (
          <LookUpWords
            key={index}
            text={fullText}
            start={getOffset(index)}
            end={getOffset(index + 1)}
          />
        ) : (
          segmentTexts[index]
        );
        if (!isFilledBlank && segment.type !== 'marked') return content;
        return (
          <Text
            key={index}
            {...PASSAGE_FONT}
            color={isFilledBlank ? '$linkText' : '$text'}
            fontFamily="$heavy"
            textDecorationLine={isFilledBlank ? 'none' : 'underline'}
          >
            {content}
          </Text>
        );
      })}
    </Text>
  );
}
