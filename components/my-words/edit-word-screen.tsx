import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { LockedWordNotice } from '@/components/bonus/locked-word-notice';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { Notice, NoticeLine } from '@/components/ui/notice';
import { TextButton } from '@/components/ui/text-button';
import { useWordForm } from '@/hooks/my-words/use-word-form';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useLearnerStores } from '@/hooks/use-runtime';
import type { Word } from '@/shared/catalog/word-schema';
import { toEntry } from '@/shared/my-words/custom-word';
import { editCustomWord } from '@/stores/my-words/my-words-actions';

import { FormScreen } from './form-screen';
import { WordFields } from './word-fields';

export function EditWordScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { words } = useLearnerStores();
  // Read once, because saving a new headword deletes this word before the screen closes.
  const [word] = useState(() => words.getState().getWord(id));
  return word?.isCustom ? <EditWordForm word={word} /> : <NotFoundScreen subject="word" />;
}

function EditWordForm({ word }: { word: Word }): ReactElement {
  const learner = useLearnerStores();
  const form = useWordForm({ initialValues: toEntry(word), editedWordId: word.id });
  const duplicate = form.isDuplicate ? form.matchingWord : undefined;

  const { runAction } = useAsyncAction("Couldn't save the word.", async () => {
    const entry = form.validateEntry();
    if (!entry || duplicate?.isCustom) return;
    const id = await editCustomWord(learner, word.id, entry);
    form.clearDraft();
    router.dismissTo({ pathname: '/word/[id]', params: { id } });
  });

  return (
    <FormScreen title="Edit word" onSave={() => runAction()}>
      <WordFields form={form}>
        {duplicate?.isCustom && (
          <NoticeLine
            message="You already have this word."
            icon="alert-circle"
            color="dangerText"
          />
        )}
        {duplicate && !duplicate.isCustom && (
          <Notice message="Wordlark has this word. Your progress will move to its entry, and your meaning to its note." />
        )}
        {duplicate && <LockedWordNotice word={duplicate} />}
      </WordFields>
      {form.hasDraft && <TextButton label="Discard changes" onPress={form.clearDraft} />}
    </FormScreen>
  );
}
