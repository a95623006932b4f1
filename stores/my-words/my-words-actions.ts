import type { Word } from '@/shared/catalog/word-schema';
import {
  MAX_SENTENCE_LENGTH,
  toCustomWordId,
  type CustomEntry,
} from '@/shared/my-words/custom-word';
import { MY_WORDS_LIST_ID } from '@/shared/my-words/word-list';
import { joinNotes } from '@/shared/progress/note-merge';
import { MAX_STORED_NOTE_LENGTH } from '@/shared/progress/word-progress';
import { truncateText } from '@/shared/text/text-schema';
import type { LearnerStores } from '@/stores/learner-stores';

import { appendToNote, moveWordData } from './move-word-data';

/** A new custom word, or an existing word with the sentence in which the learner met it. */
export type WordToSave = CustomEntry | { word: Word; sentence: string };

/** Saves `entry` as a custom word. A catalog entry would hide it, so that entry's note gets its text. */
function saveEntry(learner: LearnerStores, entry: CustomEntry): void {
  const catalogWord = learner.services.catalog.getWord(toCustomWordId(entry.headword));
  if (catalogWord) appendToNote(learner, catalogWord.id, joinNotes(entry.meaning, entry.sentence));
  else learner.myWords.saveCustomWords([entry]);
}

function getWordId(input: WordToSave): string {
  return 'word' in input ? input.word.id : toCustomWordId(input.headword);
}

/** Saves a new word's entry, or adds the sentence to an existing word's note. */
function saveWordText(learner: LearnerStores, input: WordToSave): void {
  const maxLength = 'word' in input ? MAX_STORED_NOTE_LENGTH : MAX_SENTENCE_LENGTH;
  const sentence = truncateText(input.sentence, maxLength).trim();
  if (!('word' in input)) saveEntry(learner, { ...input, sentence });
  else if (!input.word.examples.includes(sentence)) appendToNote(learner, input.word.id, sentence);
}

/** Adds words to the list `listId` in one transaction. The plan takes them in the order of `inputs`. */
export function saveWords(learner: LearnerStores, inputs: WordToSave[], listId: string): void {
  learner.database.runTransaction(() => {
    for (const input of inputs) saveWordText(learner, input);
    learner.myWords.addToList(listId, inputs.map(getWordId));
  });
}

/** Like `saveWords` for one word, whose ID it returns. */
export function saveWord(
  learner: LearnerStores,
  input: WordToSave,
  listId = MY_WORDS_LIST_ID,
): string {
  saveWords(learner, [input], listId);
  return getWordId(input);
}

/** Replaces the text of the custom word `wordId`, and returns its ID, which follows the headword. */
export async function editCustomWord(
  learner: LearnerStores,
  wordId: string,
  entry: CustomEntry,
): Promise<string> {
  const newWordId = toCustomWordId(entry.headword);
  if (newWordId === wordId) {
    learner.myWords.changeCustomWord(wordId, entry);
    return wordId;
  }
  await learner.reviews.loadLogs([wordId, newWordId]);
  learner.database.runTransaction(() => {
    learner.myWords.replaceCustomWord(wordId, newWordId);
    moveWordData(learner, { sourceId: wordId, targetId: newWordId });
    saveEntry(learner, entry);
  });
  return newWordId;
}
