import { capitalize } from 'es-toolkit/string/capitalize';
import type { ReactElement, ReactNode } from 'react';

import { DictionaryCredit } from '@/components/dictionary/dictionary-credit';
import { ChipGroup } from '@/components/ui/chip-group';
import { FormField } from '@/components/ui/form-field';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import type { WordFormState } from '@/hooks/my-words/use-word-form';
import { PARTS_OF_SPEECH } from '@/shared/catalog/word-schema';
import {
  MAX_HEADWORD_LENGTH,
  MAX_MEANING_LENGTH,
  MAX_SENTENCE_LENGTH,
} from '@/shared/my-words/custom-word';

interface WordFieldsProps {
  form: WordFormState;
  /** Shown below the headword. */
  children: ReactNode;
}

export function WordFields({ form, children }: WordFieldsProps): ReactElement {
  const { values, senses, hasError, setText, changeValues } = form;
  const otherSenses = senses.filter((sense) => sense.definition !== values.meaning);

  return (
    <>
      <FormField
        label="Word or phrase"
        value={values.headword}
        error={hasError('headword') ? 'Type a word or phrase.' : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={values.headword === ''}
        maxLength={MAX_HEADWORD_LENGTH}
        onChangeText={(text) => setText('headword', text)}
      />
      {children}
      <FormField
        label="Meaning"
        placeholder="In any language"
        value={values.meaning}
        error={hasError('meaning') ? 'Type what it means.' : undefined}
        maxLength={MAX_MEANING_LENGTH}
        multiline
        onChangeText={(text) => setText('meaning', text)}
      />
      <FormField
        label="Sentence (optional)"
        placeholder="Where you met it"
        value={values.sentence}
        maxLength={MAX_SENTENCE_LENGTH}
        multiline
        onChangeText={(text) => setText('sentence', text)}
      />
      <Section title="Part of speech (optional)">
        <ChipGroup
          label="Part of speech"
          options={[null, ...PARTS_OF_SPEECH]}
          value={values.partOfSpeech}
          getOptionLabel={(partOfSpeech) => capitalize(partOfSpeech ?? 'none')}
          isScrollable
          onChange={(partOfSpeech) => changeValues({ partOfSpeech })}
        />
      </Section>
      {otherSenses.length > 0 && (
        <Section title="Use a dictionary meaning">
          {otherSenses.map(({ definition, partOfSpeech }) => (
            <ListRow
              key={`${partOfSpeech}/${definition}`}
              title={definition}
              subtitle={partOfSpeech}
              accessory={<Icon name="arrow-up" />}
              onPress={() => changeValues({ meaning: definition, partOfSpeech })}
            />
          ))}
        </Section>
      )}
      {senses.length > 0 && <DictionaryCredit />}
    </>
  );
}
