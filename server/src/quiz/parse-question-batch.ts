import { z } from 'zod';

import type { Catalog } from '@/shared/catalog/catalog';
import { findHeadwordRanges } from '@/shared/catalog/headword-match';
import { areCloseInMeaning, hasSynonym } from '@/shared/catalog/synonyms';
import { toWordId } from '@/shared/catalog/word-id';
import type { Word } from '@/shared/catalog/word-schema';
import { questionContentSchema, type QuestionContent } from '@/shared/quiz/quiz-session';
import { parseJsonOrUndefined } from '@/shared/text/parse-json';

type BatchResult = { questions: QuestionContent[] } | { error: string };

const batchSchema = z.array(questionContentSchema, 'The reply must be one complete JSON array');

/** Returns what would make the answer key of `question` wrong or guessable, if anything. */
function findQuestionError(
  catalog: Catalog,
  question: QuestionContent,
  word: Word,
): string | undefined {
  const { stem, options, correctIndex } = question;
  const toOptionId = (option: string): string => catalog.findWord(option)?.id ?? toWordId(option);
  const optionIds = options.map(toOptionId);
  // The ID of a custom word can be a hash.
  const answerId = toOptionId(word.headword);
  const isSynonym = (optionId: string): boolean => {
    const optionWord = catalog.getWord(optionId);
    return (
      hasSynonym(word, optionId) ||
      (optionWord !== undefined && areCloseInMeaning(optionWord, word))
    );
  };
  const spellings = [word.headword, word.id, ...(word.spellingVariants ?? [])];

  if (new Set(optionIds).size < optionIds.length) return 'options must be four different words';
  if (optionIds[correctIndex] !== answerId)
    return `options[correctIndex] must be "${word.headword}"`;
  if (spellings.some((spelling) => findHeadwordRanges(stem, spelling).length > 0)) {
    return `stem must not contain "${word.headword}"`;
  }
  if (!stem.includes('___')) return 'stem must contain the blank _____';
  const synonymId = optionIds.find((optionId) => optionId !== answerId && isSynonym(optionId));
  return synonymId && `the option "${synonymId}" is a synonym of the answer`;
}

/** Parses a model's reply into one valid question for each of `words`, in their order. */
export function parseQuestionBatch(catalog: Catalog, reply: string, words: Word[]): BatchResult {
  // Models often put a code fence, a sentence or an object around the array.
  const arrayText = reply.slice(reply.indexOf('['), reply.lastIndexOf(']') + 1);
  const { data, error } = batchSchema.safeParse(parseJsonOrUndefined(arrayText));
  if (error) return { error: z.prettifyError(error) };
  if (data.length !== words.length)
    return { error: `Expected ${words.length} questions, got ${data.length}` };

  const questions: QuestionContent[] = [];
  const errors: string[] = [];
  for (const word of words) {
    const question = data.find(({ wordId }) => wordId === word.id);
    const questionError = question
      ? findQuestionError(catalog, question, word)
      : 'the question is missing';
    if (questionError) errors.push(`For wordId "${word.id}", ${questionError}.`);
    if (question) questions.push(question);
  }
  return errors.length > 0 ? { error: errors.join(' ') } : { questions };
}
