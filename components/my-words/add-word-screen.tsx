import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LockedWordNotice } from '@/components/bonus/locked-word-notice';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { WordRow } from '@/components/words/list/word-row';
import { useListParam } from '@/hooks/my-words/use-list-param';
import { useSaveWord } from '@/hooks/my-words/use-save-word';
import { useWordForm } from '@/hooks/my-words/use-word-form';
import { navigateBack } from '@/hooks/navigation';
import type { Word } from '@/shared/catalog/word-schema';
import { joinNotes } from '@/shared/progress/note-merge';
import type { WordToSave } from '@/stores/my-words/my-words-actions';

import { FormScreen } from './form-screen';
import { WordFields } from './word-fields';

export function AddWordScreen(): ReactElement {
  const saveWord = useSaveWord(useListParam('listId'));
  const { term = '', sentence = '' } = useLocalSearchParams<{ term?: string; sentence?: string }>();
  const form = useWordForm({ initialValues: { headword: term, sentence } });
  const { matchingWord, values } = form;

  function saveAndClose(input: WordToSave): void {
    saveWord(input);
    form.clearDraft();
    navigateBack();
  }

  function saveExistingWord(word: Word): void {
    saveAndClose({ word, sentence: joinNotes(values.meaning, values.sentence) });
  }

  function submitForm(): void {
    // A form such as "belied" becomes a separate word only with a meaning of its own.
    const isSeparateWord = !form.isDuplicate && values.meaning.trim() !== '';
    if (matchingWord && !isSeparateWord) return saveExistingWord(matchingWord);
    const entry = form.validateEntry();
    if (entry) saveAndClose(entry);
  }

  return (
    <FormScreen title="Add a word" onSave={submitForm}>
      <WordFields form={form}>
        {matchingWord && (
          <Section
            title={matchingWord.isCustom ? 'Already one of your words' : 'Already in Wordlark'}
          >
            <WordRow word={matchingWord} detail={matchingWord.definitions[0]} />
            <LockedWordNotice word={matchingWord} />
            <Button label="Add this entry" onPress={() => saveExistingWord(matchingWord)} />
            <Text variant="caption">Anything you write below joins its note.</Text>
          </Section>
        )}
      </WordFields>
      {form.hasDraft && <TextButton label="Clear the form" onPress={form.clearDraft} />}
    </FormScreen>
  );
}
