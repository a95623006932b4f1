import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { DefinitionList } from '@/components/word/definition-list';
import { Headword } from '@/components/word/headword';
import { PhoneticLine } from '@/components/word/phonetic-line';
import { LIMITED_FONT_SCALE, SPACING } from '@/constants/theme';
import { useWordProgress } from '@/hooks/use-progress';
import type { Word } from '@/shared/catalog/word-schema';

export function CardFront({ word }: { word: Word }): ReactElement {
  return (
    <View style={styles.frontContent}>
      <Headword word={word} textAlign="center" />
      <PhoneticLine word={word} textAlign="center" />
    </View>
  );
}

/** Shows only the first example, because practice questions use the second. */
export function CardBack({ word }: { word: Word }): ReactElement {
  const { note } = useWordProgress(word);
  return (
    <View testID="card-back" style={styles.backContent}>
      <Column>
        <Text variant="title" role="heading" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {word.headword}
        </Text>
        <PhoneticLine word={word} />
      </Column>
      <DefinitionList word={word} exampleCount={1} />
      {word.synonyms.length > 0 && (
        <Column gap="$xxs">
          <Text variant="overline">Synonyms</Text>
          <Text>{word.synonyms.join(', ')}</Text>
        </Column>
      )}
      {note !== '' && (
        <Column gap="$xxs">
          <Text variant="overline">My note</Text>
          <Text>{note}</Text>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frontContent: {
    flexGrow: 1,
    gap: SPACING.xxs,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xxl,
  },
  backContent: { flexGrow: 1, gap: SPACING.lg, justifyContent: 'center', padding: SPACING.lg },
});
