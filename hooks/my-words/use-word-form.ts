import { useState } from 'react';

import { useTermResult } from '@/hooks/dictionary/use-term-result';
import { useDraft } from '@/hooks/use-draft';
import type { Word } from '@/shared/catalog/word-schema';
import type { DictionarySense } from '@/shared/dictionary/dictionary-entry';
import { customEntrySchema, toCustomWordId, type CustomEntry } from '@/shared/my-words/custom-word';
import { removeUnstorableCharacters } from '@/shared/text/text-schema';

const EMPTY_ENTRY: CustomEntry = { headword: '', meaning: '', partOfSpeech: null, sentence: '' };

export interface WordFormState {
  values: CustomEntry;
  /** Another word that the typed headword resolves to. */
  matchingWord: Word | undefined;
  /** True if the typed headword has the ID of `matchingWord`, and so cannot be a separate word. */
  isDuplicate: boolean;
  senses: DictionarySense[];
  hasDraft: boolean;
  /** False for every field until `validateEntry` has been called. */
  hasError: (field: keyof CustomEntry) => boolean;
  setText: (field: 'headword' | 'meaning' | 'sentence', text: string) => void;
  changeValues: (changes: Partial<CustomEntry>) => void;
  /** Returns the entry if it is valid, and otherwise shows the errors. */
  validateEntry: () => CustomEntry | undefined;
  clearDraft: () => void;
}

interface WordFormOptions {
  initialValues: Pick<CustomEntry, 'headword'> & Partial<CustomEntry>;
  /** Omitted for a new word. */
  editedWordId?: string;
}

/** The form of a custom word. The fields that the learner changes are kept as a draft. */
export function useWordForm({ initialValues, editedWordId }: WordFormOptions): WordFormState {
  const [draftJson, setDraftJson] = useDraft(
    editedWordId ? `customWord/${editedWordId}` : `newCustomWord/${initialValues.headword}`,
  );
  const [showsErrors, setShowsErrors] = useState(false);
  const draft = JSON.parse(draftJson || '{}') as Partial<CustomEntry>;
  const headword = (draft.headword ?? initialValues.headword).trim();
  const wordId = toCustomWordId(headword);
  const result = useTermResult(headword);
  const matchingWord =
    result.type === 'word' && result.word.id !== editedWordId ? result.word : undefined;
  const senses = result.type === 'dictionary' ? result.entry.senses : [];
  const suggestion = senses[0] && {
    meaning: senses[0].definition,
    partOfSpeech: senses[0].partOfSpeech,
  };

  const values = { ...EMPTY_ENTRY, ...suggestion, ...initialValues, ...draft };
  const { data, error } = customEntrySchema.safeParse(values);
  const changeValues = (changes: Partial<CustomEntry>): void =>
    setDraftJson(JSON.stringify({ ...draft, ...changes }));

  return {
    values,
    matchingWord,
    isDuplicate: matchingWord?.id === wordId,
    senses,
    hasDraft: draftJson !== '',
    hasError: (field) => showsErrors && (error?.issues ?? []).some(({ path }) => path[0] === field),
    setText: (field, text) => changeValues({ [field]: removeUnstorableCharacters(text) }),
    changeValues,
    validateEntry() {
      setShowsErrors(true);
      return data;
    },
    clearDraft() {
      setShowsErrors(false);
      setDraftJson('');
    },
  };
}
