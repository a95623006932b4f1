import { z } from 'zod';

import type { Catalog } from '@/shared/catalog/catalog';
import { wordIdSchema } from '@/shared/catalog/word-id';
import type { Word } from '@/shared/catalog/word-schema';
import { customEntrySchema, toWord } from '@/shared/my-words/custom-word';
import { MAX_QUESTION_COUNT } from '@/shared/quiz/quiz-limits';
import { truncateText } from '@/shared/text/text-schema';

/** Keeps a request with `MAX_QUESTION_COUNT` words, in any script, within the server's 64 kB body limit. */
const MAX_EXCERPT_LENGTH = 220;

const requestWordSchema = customEntrySchema.extend({ id: wordIdSchema });
export type RequestWord = z.infer<typeof requestWordSchema>;

/** The entries for the word IDs of an AI request that the catalog lacks. */
export const requestWordsSchema = z.array(requestWordSchema).max(MAX_QUESTION_COUNT).nullish();

function toExcerpt(text: string): string {
  return truncateText(text.replace(/\p{Cc}/gu, ' '), MAX_EXCERPT_LENGTH);
}

export function toRequestWord({
  id,
  headword,
  meaning,
  partOfSpeech,
  sentence,
}: RequestWord): RequestWord {
  return { id, headword, meaning: toExcerpt(meaning), partOfSpeech, sentence: toExcerpt(sentence) };
}

/** Returns the catalog's entry for `wordId`, or else the request's. */
export function findRequestWord(
  catalog: Catalog,
  customWords: z.infer<typeof requestWordsSchema>,
  wordId: string,
): Word | undefined {
  const customWord = customWords?.find(({ id }) => id === wordId);
  return catalog.getWord(wordId) ?? (customWord && toWord(customWord));
}
