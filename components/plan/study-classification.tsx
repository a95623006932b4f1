import { xor } from 'es-toolkit/array/xor';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Icon } from '@/components/ui/icon';
import { Card, Column, Row } from '@/components/ui/layout';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useHeadword } from '@/hooks/words/use-headword';
import type { Word } from '@/shared/catalog/word-schema';
import type { StudyStep } from '@/stores/plan/study-session';

import { StudyProgressBar } from './study-progress';

interface StudyClassificationProps {
  step: StudyStep;
  words: Word[];
  onSubmit: (knownWordIds: string[]) => void;
}

function getSubmitLabel(wordCount: number, knownCount: number): string {
  if (knownCount === wordCount) return 'Continue';
  if (wordCount === 1) return 'Learn it';
  return knownCount === 0 ? `Learn all ${wordCount}` : `Learn the other ${wordCount - knownCount}`;
}

export function StudyClassification({
  step,
  words,
  onSubmit,
}: StudyClassificationProps): ReactElement {
  const [knownWordIds, setKnownWordIds] = useState<string[]>([]);
  return (
    <>
      <ScrollContent>
        <StudyProgressBar step={step} />
        <Column>
          <Text variant="title" role="heading">
            {words.length === 1 ? 'Do you know this word?' : 'Which of these do you know?'}
          </Text>
          <Text variant="caption">{"Tap what you know and we'll skip it. We check a few."}</Text>
        </Column>
        <Row alignItems="stretch" flexWrap="wrap" gap={0} margin={-SPACING.xxs}>
          {words.map((word) => (
            <WordToggle
              key={word.id}
              word={word}
              isChecked={knownWordIds.includes(word.id)}
              onToggle={() => setKnownWordIds((wordIds) => xor(wordIds, [word.id]))}
            />
          ))}
        </Row>
      </ScrollContent>
      <Footer>
        <Button
          label={getSubmitLabel(words.length, knownWordIds.length)}
          onPress={() => onSubmit(knownWordIds)}
        />
      </Footer>
    </>
  );
}

interface WordToggleProps {
  word: Word;
  isChecked: boolean;
  onToggle: () => void;
}

function WordToggle({ word, isChecked, onToggle }: WordToggleProps): ReactElement {
  const headword = useHeadword(word);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={headword}
      style={styles.cell}
      onPress={onToggle}
    >
      {(isPressed) => (
        <Card
          alignItems="center"
          backgroundColor={isChecked ? '$primary' : '$surface'}
          flexDirection="row"
          gap="$xxs"
          justifyContent="space-between"
          minHeight={56}
          paddingHorizontal="$md"
          paddingVertical="$xs"
          y={isPressed ? 2 : 0}
        >
          <Text variant="label" color={isChecked ? '$textOnFill' : '$text'} flexShrink={1}>
            {headword}
          </Text>
          {/* The hidden icon keeps its width, so that a tap moves no other word. */}
          <Column opacity={isChecked ? 1 : 0}>
            <Icon name="checkmark" color="textOnFill" size={18} />
          </Column>
        </Card>
      )}
    </Touchable>
  );
}

// Two words share a row unless one is too long for half of it.
const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%', minWidth: '49.9%', padding: SPACING.xxs },
});
