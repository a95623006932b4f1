import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LookUpTerms } from '@/components/dictionary/look-up-words';
import { Text } from '@/components/ui/text';
import { CardSection } from '@/components/words/entry/card-section';
import { Headword } from '@/components/words/entry/headword';
import { NoteSection } from '@/components/words/entry/note-section';
import { PhoneticLine } from '@/components/words/entry/phonetic-line';
import { WordLesson } from '@/components/words/entry/word-lesson';
import { SPACING } from '@/constants/theme';
import { useWordDetails } from '@/hooks/words/use-word-details';
import type { Word } from '@/shared/catalog/word-schema';

export function CardFront({ word }: { word: Word }): ReactElement {
  return (
    <View style={styles.frontContent}>
      <Headword word={word} textAlign="center" />
      <PhoneticLine word={word} textAlign="center" />
    </View>
  );
}

/** Synonyms show only for a word without a mnemonic, so that the card fits a phone. */
export function CardBack({ word }: { word: Word }): ReactElement {
  const { mnemonic } = useWordDetails(word);
  return (
    <View testID="card-back" style={styles.backContent}>
      <WordLesson word={word} headwordVariant="title" />
      {!mnemonic && word.synonyms.length > 0 && (
        <CardSection title="Synonyms">
          <Text>
            <LookUpTerms terms={word.synonyms} />
          </Text>
        </CardSection>
      )}
      <NoteSection word={word} />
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
  backContent: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingBottom: 0 },
});
