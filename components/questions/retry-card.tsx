import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/layout';
import { Notice, NoticeLine } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { LetterPair } from '@/shared/questions/near-miss';
import type { Question } from '@/shared/questions/question';
import type { RetryReason } from '@/shared/questions/typed-attempt';

interface RetryCardProps {
  question: Question;
  reason: RetryReason;
}

function describeLetter({ typed, expected }: LetterPair): string {
  const getName = (letter: string): string => (letter === ' ' ? 'space' : letter.toUpperCase());
  if (typed === expected) return getName(expected);
  if (!expected) return `remove ${getName(typed)}`;
  return typed ? `${getName(expected)} instead of ${getName(typed)}` : `add ${getName(expected)}`;
}

/** Says why a typed word has to be typed again. */
export function RetryCard({ question, reason }: RetryCardProps): ReactElement {
  if (reason.type !== 'near-miss') {
    const [firstLetter] = question.parts[0]?.correctAnswers[0] ?? '';
    const hint =
      reason.type === 'synonym'
        ? `is close in meaning. Try another word, starting with “${firstLetter}”.`
        : 'is in the right family. Try another form of it.';
    return <Notice message={`“${reason.typedText}” ${hint}`} />;
  }

  return (
    <Card backgroundColor="$tint" padding="$md">
      <NoticeLine message={reason.summary} icon="create-outline" color="dangerText" />
      <Text color="$mutedText">You wrote “{reason.typedText}”.</Text>
      <View
        accessible
        role="img"
        aria-label={reason.letters.map(describeLetter).join(', ')}
        style={styles.letters}
      >
        {reason.letters.map((letter, index) => (
          <LetterTile key={index} {...letter} />
        ))}
      </View>
    </Card>
  );
}

/** A corrected letter is underlined, and an extra one is struck through. */
function LetterTile({ typed, expected }: LetterPair): ReactElement {
  const isDifferent = typed !== expected;
  const highlightColor = expected ? '$primary' : '$danger';
  const decoration = expected ? 'underline' : 'line-through';
  return (
    <Card
      alignItems="center"
      backgroundColor={isDifferent ? highlightColor : '$surface'}
      borderRadius={6}
      borderStyle={expected ? 'solid' : 'dashed'}
      minWidth={22}
      paddingHorizontal={1}
      paddingVertical="$xxs"
    >
      <Text
        variant="heading"
        color={isDifferent ? '$textOnFill' : '$text'}
        textDecorationLine={isDifferent ? decoration : 'none'}
      >
        {expected || typed}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ letters: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 } });
