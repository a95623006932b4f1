import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LookUpWords } from '@/components/dictionary/look-up-words';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { getGapStatus } from '@/shared/questions/answer-feedback';
import { setTypedText } from '@/shared/questions/edit-answer';
import { gradeAnswer } from '@/shared/questions/grade-answer';
import { parseGapTokens, type Gap } from '@/shared/questions/text-segments';

import type { AnswerProps } from './answer-props';
import { GAP_FONT, GapInput } from './gap-input';
import { STATUS_ICONS } from './term-row';

function describeToken(token: string | Gap): string {
  if (typeof token === 'string') return token;
  return `${token.prefix} (gap ${token.partIndex + 1})${token.suffix}`;
}

/** Lays the passage out word by word, because a `Text` cannot wrap around inputs. */
export function GapPassage({ question, answer, editor }: AnswerProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const tokens = parseGapTokens(question.text);
  const { partResults } = gradeAnswer(question, answer);
  const solvedTokens = tokens.map((token) =>
    typeof token === 'string'
      ? token
      : token.prefix + question.parts[token.partIndex]?.correctAnswers[0] + token.suffix,
  );

  function renderWord(word: string, index: number): ReactNode {
    if (editor) return word;
    const end = solvedTokens.slice(0, index + 1).join(' ').length;
    return <LookUpWords text={solvedTokens.join(' ')} start={end - word.length} end={end} />;
  }

  function renderToken(token: string | Gap, index: number): ReactElement {
    if (typeof token === 'string')
      return <PassageText key={index} text={renderWord(token, index)} />;
    const { partIndex } = token;
    const value = answer[partIndex]?.[0] ?? '';
    return (
      <Row key={index} gap={0} zIndex={1}>
        {editor ? (
          <>
            <PassageText text={token.prefix} />
            <GapInput
              gap={token}
              value={value}
              gapFocus={editor.gapFocus}
              onChange={(text) => editor.onChange(setTypedText(question, answer, partIndex, text))}
            />
          </>
        ) : (
          <GradedGap gap={token} value={value} isCorrect={partResults[partIndex] === true} />
        )}
        <PassageText text={token.suffix} />
      </Row>
    );
  }

  return (
    <Row columnGap={SPACING.xs * fontScale} flexWrap="wrap" rowGap={0} testID="question-stem">
      {/* A screen reader reads the passage as one element, and then each gap. */}
      <View
        accessible
        role="group"
        aria-label={tokens.map(describeToken).join(' ')}
        style={StyleSheet.absoluteFill}
      />
      {tokens.map(renderToken)}
    </Row>
  );
}

function PassageText({ text }: { text: ReactNode }): ReactElement {
  return (
    <Text {...GAP_FONT} aria-hidden>
      {text}
    </Text>
  );
}

interface GradedGapProps {
  gap: Gap;
  value: string;
  isCorrect: boolean;
}

function GradedGap({ gap, value, isCorrect }: GradedGapProps): ReactElement {
  const status = getGapStatus(value, isCorrect);
  const icon = STATUS_ICONS[status];
  return (
    <>
      <Text
        {...GAP_FONT}
        aria-label={`Gap ${gap.partIndex + 1}, ${gap.prefix}${value}, ${status}`}
        color={`$${icon.color}`}
        fontFamily="$bold"
      >
        {gap.prefix + value.padEnd(gap.letterCount, '·')}
      </Text>
      {status !== 'unanswered' && <Icon {...icon} size={16} />}
    </>
  );
}
